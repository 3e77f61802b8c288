import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, themedStyles } from "./styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<T> = {
  label: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
};

export function Segmented<T>({ label, options, value, onChange }: Props<T>): ReactNode {
  const styles = useThemedStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" colour={chosen ? "onAccent" : "text"} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  track: { flexDirection: "row", borderRadius: RADIUS, backgroundColor: theme.card },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    padding: 6,
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: theme.accent },
  label: { textAlign: "center" },
}));
