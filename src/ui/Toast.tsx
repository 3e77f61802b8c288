import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { proxy, ref } from "valtio/vanilla";
import { useStore } from "@/platform/stores";
import { IconButton } from "./IconButton";
import { useSheetLayout } from "./sheet/layout";
import { GUTTER, RADIUS, themedStyles } from "./styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Message = { text: string; action?: { label: string; onPress: () => void } };

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;
const MARGIN = 10;
const SHEET_FOOTER_HEIGHT = 64;

const toast = proxy<{ message: Message | null }>({ message: null });

/** Says what was just done, in place of any earlier message. */
export function showToast(message: Message): void {
  // The keyboard would cover an Undo until its time had run out.
  if (message.action) Keyboard.dismiss();
  toast.message = ref(message);
  AccessibilityInfo.announceForAccessibility(message.text);
}

function hideToast(): void {
  toast.message = null;
}

export function Toast(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const { size } = useSheetLayout();
  const { message } = useStore(toast);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(hideToast, message.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);
  if (!message) return null;

  const { text, action } = message;
  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  // Over the map it keeps away from the thumb, so that a second tap on Mark cannot land on Undo.
  const place =
    size === "full"
      ? { bottom: insets.bottom + SHEET_FOOTER_HEIGHT + MARGIN }
      : { top: insets.top + MARGIN };
  return (
    <View style={[styles.line, place]}>
      <View testID="toast" role="status" style={styles.box}>
        <Text variant="heading" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text variant="label" colour="onAccent">
              {action.label}
            </Text>
          </Touchable>
        )}
        <IconButton icon="close" label={t("points.dismiss")} onPress={hideToast} />
      </View>
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  line: {
    position: "absolute",
    left: MARGIN,
    right: MARGIN,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  box: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: 420,
    paddingLeft: GUTTER,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: theme.accent,
    backgroundColor: theme.card,
    boxShadow: "0 2px 10px rgba(0, 0, 0, 0.35)",
  },
  text: { flex: 1, marginRight: 8 },
  action: {
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: theme.accent,
  },
}));
