import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useColours } from "@/preferences/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const KINDS = {
  primary: { fill: "accent", ink: "onAccent" },
  secondary: { fill: "accentSoft", ink: "accent" },
  destructive: { fill: "dangerSoft", ink: "danger" },
} as const;

type Props = {
  label: string;
  /** What is spoken, where the label is cut short. */
  "aria-label"?: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const InRow = createContext(false);

/** Smaller buttons that share one line, as far as they fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <InRow value>{children}</InRow>
    </View>
  );
}

export function Button({ label, kind = "primary", icon, style, ...props }: Props): ReactNode {
  const { fill, ink } = KINDS[kind];
  const backgroundColor = useColours()[fill];
  const inRow = use(InRow);
  return (
    <Touchable {...props} style={[styles.pill, inRow && styles.small, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={inRow ? 17 : 20} colour={ink} />}
      <Text tight={inRow} variant={inRow ? "label" : "heading"} colour={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 13,
    borderRadius: 24,
  },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  small: { flexGrow: 1, gap: 4, paddingHorizontal: 8, paddingVertical: 0 },
  label: { flexShrink: 1, textAlign: "center" },
});
