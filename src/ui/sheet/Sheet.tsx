import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Divider } from "../Section";
import { GUTTER } from "../styles";
import { resizeSheet, type SheetSize } from "./layout";
import { TitleBar, type TitleBarProps } from "./TitleBar";

type Props = TitleBarProps & {
  /** The height at which it opens. */
  size?: Exclude<SheetSize, "closed">;
  /** Off for content that scrolls itself, such as a SheetList. */
  scroll?: boolean;
  /** Buttons pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({
  size = "full",
  scroll = true,
  footer,
  children,
  ...header
}: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(useCallback(() => resizeSheet(size), [size]));
  return (
    <View testID="sheet" style={[styles.fill, { paddingBottom: bottom }]}>
      <TitleBar {...header} />
      {scroll ? (
        <ScrollView {...SCROLLING} contentContainerStyle={[styles.content, styles.spaced]}>
          {children}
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

const SCROLLING = { tabIndex: 0, keyboardShouldPersistTaps: "handled" } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: GUTTER },
  spaced: { gap: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
