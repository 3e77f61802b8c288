import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { useColours } from "@/preferences/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";
import { Touchable } from "./Touchable";

type Props = AccessibilityProps & {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  muted?: boolean;
  /** A picture in the icon's place. */
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
};

export function Row({
  title,
  subtitle,
  icon,
  tone = "accent",
  muted = false,
  leading,
  trailing,
  ...props
}: Props): ReactNode {
  const { ink, fill } = TONES[tone];
  const backgroundColor = useColours()[fill];
  const Frame = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} colour="textMuted" />;
  return (
    <Frame {...props} style={styles.row}>
      {leading}
      {icon && (
        <View style={[styles.disc, { backgroundColor }]}>
          <Icon name={icon} size={19} colour={ink} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="heading" colour={muted ? "textMuted" : "text"}>
          {title}
        </Text>
        {typeof subtitle === "string" ? <Text variant="detail">{subtitle}</Text> : subtitle}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 52, paddingVertical: 10 },
  disc: { width: 34, height: 34, borderRadius: 17, alignItems: "center", justifyContent: "center" },
  words: { flex: 1, gap: 1 },
});
