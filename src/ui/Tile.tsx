import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, themedStyles } from "./styles";
import { Text } from "./Text";

type Props = {
  label: string;
  prefix?: string;
  value: string;
  unit?: string;
  notes?: string[];
  testID?: string;
};

/** A number to be read at arm's length. Without a unit the value is words, and smaller. */
export function Tile({ label, prefix, value, unit, notes = [], testID }: Props): ReactNode {
  return (
    <View accessible testID={testID} style={useThemedStyles().tile}>
      <Text variant="detail">{label}</Text>
      <Text variant={unit ? "value" : "title"}>
        {prefix && <Text variant="label">{prefix} </Text>}
        {value}
        {unit && <Text variant="label"> {unit}</Text>}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="detail">
          {note}
        </Text>
      ))}
    </View>
  );
}

/** Lays tiles out two to a line. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={useThemedStyles().tiles}>{children}</View>;
}

const useThemedStyles = themedStyles((theme) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: "45%",
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
    backgroundColor: theme.card,
  },
}));
