import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { dismissHomePortCard, useAsksForHomePort } from "@/boat/homePort";
import { Button } from "@/ui/Button";
import { Floating } from "@/ui/Floating";
import { IconButton } from "@/ui/IconButton";
import { openSheet } from "@/ui/sheet/navigation";
import { Text } from "@/ui/Text";

export function HomePortCard(): ReactNode {
  const { t } = useTranslation();
  if (!useAsksForHomePort()) return null;
  return (
    <Floating testID="home-port-card" style={styles.card}>
      <View style={styles.line}>
        <Button
          icon="boat"
          label={t("home.question")}
          onPress={() => openSheet("/home")}
          style={styles.question}
        />
        <IconButton icon="close" label={t("home.notNow")} onPress={dismissHomePortCard} />
      </View>
      <Text variant="detail" colour="text" style={styles.words}>
        {t("home.offer")}
      </Text>
    </Floating>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: 420, gap: 6, padding: 8 },
  line: { flexDirection: "row", alignItems: "center", gap: 4 },
  question: { flex: 1, paddingVertical: 11, paddingHorizontal: 10 },
  words: { paddingHorizontal: 8 },
});
