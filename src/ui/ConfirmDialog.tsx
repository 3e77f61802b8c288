import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { useStore } from "@/platform/stores";
import { Button } from "./Button";
import { dialog } from "./confirm";
import { themedStyles } from "./styles";
import { Text } from "./Text";

export function ConfirmDialog(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const { open } = useStore(dialog);
  if (!open) return null;
  const decline = (): void => open.answer(false);
  return (
    <Modal transparent statusBarTranslucent aria-label={open.title} onRequestClose={decline}>
      <View style={styles.scrim}>
        <View style={styles.box}>
          <Text variant="title">{open.title}</Text>
          {open.message && <Text colour="textMuted">{open.message}</Text>}
          <Button
            label={open.confirmLabel}
            kind={open.destructive ? "destructive" : "primary"}
            onPress={() => open.answer(true)}
          />
          <Button
            label={open.cancelLabel ?? t("common.cancel")}
            kind="secondary"
            onPress={decline}
          />
        </View>
      </View>
    </Modal>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 24,
    backgroundColor: theme.scrim,
  },
  box: {
    width: "100%",
    maxWidth: 380,
    gap: 12,
    padding: 20,
    borderRadius: 24,
    backgroundColor: theme.sheet,
  },
}));
