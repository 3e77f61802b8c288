import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColours } from "@/preferences/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";
import { Touchable } from "./Touchable";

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

type ChipProps = Props & {
  /** What a tap does, where the label does not say it. */
  undo?: string;
  onPress: () => void;
};

/** Names a state on the map, and ends it at a tap. */
export function UndoChip({
  label,
  undo,
  tone = "accent",
  icon = "close",
  onPress,
}: ChipProps): ReactNode {
  const { ink, fill } = TONES[tone];
  const backgroundColor = useColours()[fill];
  return (
    <Touchable aria-label={undo && `${label}. ${undo}`} onPress={onPress} style={styles.target}>
      <View style={[styles.badge, styles.chip, { backgroundColor }]}>
        <Text variant="label" colour={ink} style={styles.label}>
          {label}
        </Text>
        <Icon name={icon} size={18} colour={ink} />
      </View>
    </Touchable>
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
  target: { maxWidth: "100%", justifyContent: "center" },
  chip: {
    paddingLeft: 12,
    paddingVertical: 6,
    borderRadius: 16,
    boxShadow: "0 1px 4px rgba(0, 0, 0, 0.3)",
  },
  label: { flexShrink: 1 },
});
