import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = {
  icon: IconName;
  title?: string;
  /** Says what to do next. */
  text: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, text, action }: Props): ReactNode {
  return (
    <View style={styles.box}>
      <Icon name={icon} size={44} colour="textMuted" />
      {title && (
        <Text variant="title" style={styles.centred}>
          {title}
        </Text>
      )}
      <Text colour="textMuted" style={styles.centred}>
        {text}
      </Text>
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", gap: 12, padding: 24 },
  centred: { textAlign: "center", maxWidth: 420 },
});
