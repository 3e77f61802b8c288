import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { useColours } from "@/preferences/theme";
import type { IconName } from "./Icon";
import { Row } from "./Row";
import type { Tone } from "./tones";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
};

// The browser's switch takes the colour of its thumb, when on, from a prop of its own.
const WHITE_THUMB = { thumbColor: "#FFFFFF", activeThumbColor: "#FFFFFF" };

/** The whole row takes the touch; screen readers and keyboards reach the switch itself. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const theme = useColours();
  const toggle = (
    <View style={{ pointerEvents: "none" }}>
      <Switch
        aria-label={row.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: theme.track, true: theme.accent }}
        {...WHITE_THUMB}
      />
    </View>
  );
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <Row {...row} trailing={toggle} />
    </Touchable>
  );
}
