import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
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
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, kind = "primary", icon, style, ...props }: Props): ReactNode {
  const { fill, ink } = KINDS[kind];
  const backgroundColor = useColours()[fill];
  return (
    <Touchable {...props} style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={20} colour={ink} />}
      <Text variant="heading" colour={ink} style={styles.label}>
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
  label: { flexShrink: 1, textAlign: "center" },
});
