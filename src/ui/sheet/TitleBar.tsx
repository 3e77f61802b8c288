import { router, useNavigation } from "expo-router";
import { use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { withTiming } from "react-native-reanimated";
import { IconButton } from "../IconButton";
import { themedStyles, TOUCH_TARGET } from "../styles";
import { Text } from "../Text";
import { resizeSheet, useSheetLayout } from "./layout";
import { closeSheets } from "./navigation";
import { SETTLE, SheetHeightContext } from "./SheetFrame";

export type TitleBarProps = {
  title: string;
  subtitle?: string;
  /** An IconButton for the sheet's second action. */
  action?: ReactNode;
};

const FLING_SECONDS = 0.15;

function useSheetDrag(): ReturnType<typeof Gesture.Pan> {
  const height = use(SheetHeightContext);
  const { size, beside, heights } = useSheetLayout();
  return Gesture.Pan()
    .enabled(!beside)
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onUpdate(({ translationY }) =>
      height?.set(Math.min(heights.full, heights[size] - translationY)),
    )
    .onEnd(({ translationY, velocityY }) => {
      const thrownTo = heights[size] - translationY - velocityY * FLING_SECONDS;
      const [next] = (["low", "half", "full"] as const)
        .slice()
        .sort((a, b) => Math.abs(heights[a] - thrownTo) - Math.abs(heights[b] - thrownTo));
      height?.set(withTiming(heights[next], SETTLE));
      resizeSheet(next);
      if (thrownTo < heights.low / 2) closeSheets();
    });
}

/** For a low sheet: does what a pull does, for those who can't or don't think to pull. */
export function ExpandButton(): ReactNode {
  const { t } = useTranslation();
  const { size, beside } = useSheetLayout();
  if (beside) return null;
  return (
    <IconButton
      icon={size === "full" ? "chevron-down" : "chevron-up"}
      colour="accent"
      label={t("common.expandSheet")}
      onPress={() => resizeSheet(size === "full" ? "low" : "full")}
    />
  );
}

export function TitleBar({ title, subtitle, action }: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const { beside } = useSheetLayout();
  const navigation = useNavigation();
  // The first route is the map, so a third has a sheet to go back to.
  const [nested] = useState(() => (navigation.getState()?.routes.length ?? 0) > 2);
  return (
    <GestureDetector gesture={useSheetDrag()}>
      <View collapsable={false} style={styles.header}>
        {!beside && <View style={styles.grabber} />}
        <View style={styles.bar}>
          <View style={styles.side}>
            {nested ? (
              <IconButton icon="chevron-back" label={t("common.back")} onPress={router.back} />
            ) : (
              action
            )}
          </View>
          <View style={styles.words}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.centred}>
              {title}
            </Text>
            {subtitle && (
              <Text variant="detail" style={styles.centred}>
                {subtitle}
              </Text>
            )}
          </View>
          {nested && action}
          <IconButton icon="close" label={t("common.close")} onPress={closeSheets} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  header: { paddingHorizontal: 4, paddingTop: 5, paddingBottom: 2 },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: 3,
    backgroundColor: theme.track,
  },
  bar: { flexDirection: "row", alignItems: "center" },
  side: { minWidth: TOUCH_TARGET },
  words: { flex: 1 },
  centred: { textAlign: "center" },
}));
