import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColours } from "@/preferences/theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { RADIUS } from "./styles";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

type Props = {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Notice({
  text,
  tone = "neutral",
  icon = "information-circle",
  action,
}: Props): ReactNode {
  const { ink, fill } = TONES[tone];
  const backgroundColor = useColours()[fill];
  return (
    <View role={tone === "danger" ? "alert" : undefined} style={[styles.box, { backgroundColor }]}>
      <View style={styles.line}>
        <Icon name={icon} size={20} colour={ink} />
        <Text variant="label" colour={ink} style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 10, padding: 12, borderRadius: RADIUS },
  line: { flexDirection: "row", gap: 8 },
  text: { flex: 1 },
});
