import type { ReactNode } from "react";
import { View } from "react-native";
import { Floating } from "./Floating";
import { Icon } from "./Icon";
import type { IconButtonProps } from "./IconButton";
import { themedStyles } from "./styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MAX_COUNT = 99;

type Props = IconButtonProps & {
  /** What is written, where that is shorter than what is spoken. */
  word?: string;
  count?: number;
};

/** An icon over its word, with an optional count on its shoulder. */
export function WordButton({
  icon,
  label,
  word = label,
  colour,
  count = 0,
  ...props
}: Props): ReactNode {
  const styles = useThemedStyles();
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <View>
        <Icon name={icon} size={20} colour={colour} />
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
        colour="text"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        style={styles.word}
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
  button: { flexGrow: 1, flexShrink: 1, alignItems: "center", paddingTop: 4, paddingBottom: 3 },
  word: { lineHeight: 18, letterSpacing: -0.3 },
  alone: { borderRadius: 14, paddingHorizontal: 6 },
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
