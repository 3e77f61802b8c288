import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColours } from "@/preferences/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = "neutral", icon }: Props): ReactNode {
  const { ink, fill } = TONES[tone];
  const backgroundColor = useColours()[fill];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text variant="label" colour={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
});
