import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColours } from "@/preferences/theme";
import { Text } from "./Text";

export function Divider(): ReactNode {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColours().line }} />;
}

type Props = {
  title?: string;
  /** Rows are ruled off from each other; other content is spaced. */
  rows?: boolean;
  children: ReactNode;
};

export function Section({ title, rows = false, children }: Props): ReactNode {
  return (
    <View style={{ gap: rows ? 0 : 8 }}>
      {title && (
        <Text role="heading" aria-level={2} variant="label" colour="textMuted">
          {title}
        </Text>
      )}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {rows && index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
