import type { ReactNode } from "react";
import { View } from "react-native";
import { Floating } from "./Floating";
import { IconButton, type IconButtonProps } from "./IconButton";
import { themedStyles } from "./styles";
import { Text } from "./Text";

const MAX_COUNT = 99;

/** A control that floats on the map, with an optional count on its shoulder. */
export function RoundButton({
  count = 0,
  ...props
}: IconButtonProps & { count?: number }): ReactNode {
  const styles = useThemedStyles();
  return (
    <View>
      <Floating>
        <IconButton {...props} />
      </Floating>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="label" colour="sheet" numberOfLines={1} allowFontScaling={false}>
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  count: {
    position: "absolute",
    top: -6,
    right: -6,
    minWidth: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    alignItems: "center",
    backgroundColor: theme.danger,
    pointerEvents: "none",
  },
}));
