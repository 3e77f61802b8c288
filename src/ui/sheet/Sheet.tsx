import { useFocusEffect } from "expo-router";
import { useCallback, useDeferredValue, useState, type ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Divider } from "../Section";
import { GUTTER } from "../styles";
import { fitLowSheet, resizeSheet, type SheetSize } from "./layout";
import { TitleBar, type TitleBarProps } from "./TitleBar";

type Props = TitleBarProps & {
  /** The height at which it opens. */
  size?: Exclude<SheetSize, "closed">;
  /** Off for content that scrolls itself, such as a SheetList. */
  scroll?: boolean;
  /** The first of the scrolling content, which a low sheet grows to show whole. */
  lead?: ReactNode;
  /** Buttons pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({
  size = "full",
  scroll = true,
  lead,
  footer,
  children,
  ...header
}: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(useCallback(() => resizeSheet(size), [size]));
  const [titleHeight, setTitleHeight] = useState(0);
  const [leadHeight, setLeadHeight] = useState(lead ? null : 0);
  useFocusEffect(
    useCallback(() => {
      if (titleHeight && leadHeight !== null) fitLowSheet(titleHeight + leadHeight + LEAD_MARGINS);
    }, [titleHeight, leadHeight]),
  );
  // What follows a lead starts out of sight, so the first frame need not wait for it.
  const showsRest = useDeferredValue(true, !lead);
  return (
    <View testID="sheet" style={[styles.fill, { paddingBottom: bottom }]}>
      <View onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height)}>
        <TitleBar {...header} />
      </View>
      {scroll ? (
        <ScrollView {...SCROLLING} contentContainerStyle={[styles.content, styles.spaced]}>
          {lead && (
            <View
              style={styles.lead}
              onLayout={({ nativeEvent }) => setLeadHeight(nativeEvent.layout.height)}
            >
              {lead}
            </View>
          )}
          {showsRest && children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** A virtualised list of rows, for a Sheet with `scroll={false}`. */
export function SheetList<T>(props: FlatListProps<T>): ReactNode {
  return (
    <FlatList
      {...SCROLLING}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      windowSize={7}
      {...props}
    />
  );
}

const LEAD_MARGINS = 6;
const SCROLLING = { tabIndex: 0, keyboardShouldPersistTaps: "handled" } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: GUTTER },
  lead: { gap: 8 },
  spaced: { gap: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
