import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Palette } from "@/layers/components/ColourBar";
import { LAYER_IDS } from "@/ocean/api/layers";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";

type TopicProps = { title: string; text: string; children?: ReactNode };

function Topic({ title, text, children }: TopicProps): ReactNode {
  return (
    <View style={styles.topic}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
      <Text>{text}</Text>
    </View>
  );
}

export function Guide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("edges.guide.title")}>
      <Text>{t("edges.guide.intro")}</Text>
      <Topic title={t("edges.guide.edgesTitle")} text={t("edges.guide.edges")} />
      {LAYER_IDS.map((id) => (
        <Topic key={id} title={t(`grids.${id}`)} text={t(`edges.guide.topics.${id}`)}>
          <Palette layerId={id} width="100%" height={10} />
        </Topic>
      ))}
      <Topic title={t("edges.guide.datesTitle")} text={t("edges.guide.dates")} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ topic: { gap: 6 } });
