import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { downloader, useDownload } from "@/downloads/appDownloader";
import { FORECAST_IDS } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import { Floating } from "@/ui/Floating";
import { WordButton } from "@/ui/MapButton";
import { Divider } from "@/ui/Section";
import { openSheet } from "@/ui/sheet/navigation";
import { showAlone } from "../choices";
import { useShown } from "../hooks/useShown";

const ICONS = { sst: "thermometer", chl: "water", wind: "flag" } as const;

function QuickLayer({ id }: { id: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  const { usable, offline } = useDownload(id);
  return (
    <WordButton
      icon={ICONS[id]}
      word={t(`layers.quick.${id}.word`)}
      label={t(`layers.quick.${id}.label`)}
      chosen={useShown().top.layerId === id}
      onPress={() => {
        showAlone(id);
        if (!usable && !offline) void downloader.request(LAYERS[id].forecast ? FORECAST_IDS : [id]);
      }}
    />
  );
}

/** One tap for each of the three variables that decide a trip, and the way to all the others. */
export function QuickLayers(): ReactNode {
  const { t } = useTranslation();
  return (
    <Floating style={styles.capsule}>
      <View role="radiogroup" aria-label={t("layers.quickTitle")}>
        {(["sst", "chl", "wind"] as const).map((id) => (
          <QuickLayer key={id} id={id} />
        ))}
      </View>
      <Divider />
      <WordButton icon="layers" label={t("layers.title")} onPress={() => openSheet("/picker")} />
    </Floating>
  );
}

const styles = StyleSheet.create({ capsule: { padding: 2, gap: 2, borderRadius: 14 } });
