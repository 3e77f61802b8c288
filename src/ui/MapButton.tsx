import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Floating } from "./Floating";
import { Icon } from "./Icon";
import type { IconButtonProps } from "./IconButton";
import { RADIUS, themedStyles } from "./styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MAX_COUNT = 99;

// A set line height never shrinks, so when rounding leaves it a hair too tall, iOS takes the letters
// down to 4 points in trying to fit it (react/react-native#52642).
const SHRINKABLE = Platform.select({ ios: { lineHeight: undefined } });

type Props = IconButtonProps & {
  /** What is written, where that is shorter than what is spoken. */
  word?: string;
  count?: number;
  /** Given for one of a set of choices. */
  chosen?: boolean;
};

/** An icon over its word, with an optional count on its shoulder. */
export function WordButton({
  icon,
  label,
  word = label,
  colour,
  count = 0,
  chosen,
  ...props
}: Props): ReactNode {
  const styles = useThemedStyles();
  return (
    <Touchable
      role={chosen === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={chosen}
      style={[styles.button, chosen && styles.chosen]}
      {...props}
    >
      <View>
        <Icon name={icon} size={20} colour={chosen ? "onAccent" : colour} />
        {count > 0 && (
          <View style={styles.shoulder}>
            <Text variant="label" colour="sheet" allowFontScaling={false} style={styles.count}>
              {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="detail"
        tight
        colour={chosen ? "onAccent" : "text"}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={SHRINKABLE}
        maxFontSizeMultiplier={1.15}
      >
        {word}
      </Text>
    </Touchable>
  );
}

/** A worded button that floats on the map by itself. */
export function MapButton(props: Props): ReactNode {
  return (
    <Floating style={useThemedStyles().alone}>
      <WordButton {...props} />
    </Floating>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 3,
  },
  chosen: { borderRadius: RADIUS, backgroundColor: theme.accent },
  alone: { borderRadius: 14, paddingHorizontal: 2, paddingVertical: 2 },
  shoulder: { position: "absolute", top: -6, left: 14, width: 48, alignItems: "flex-start" },
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    overflow: "hidden",
    textAlign: "center",
    backgroundColor: theme.danger,
  },
}));
