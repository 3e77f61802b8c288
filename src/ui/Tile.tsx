import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, themedStyles } from "./styles";
import { Text } from "./Text";

export type TileProps = {
  label: string;
  value: string;
  unit?: string;
  notes?: string[];
  testID?: string;
};

/** A number to be read at arm's length. Without a unit the value is words, and smaller. */
export function Tile({
  label,
  value,
  unit,
  notes = [],
  testID,
  narrow = false,
}: TileProps & { narrow?: boolean }): ReactNode {
  const styles = useThemedStyles();
  const [figures, words] = narrow ? (["title", "heading"] as const) : (["value", "title"] as const);
  return (
    <View accessible testID={testID} style={narrow ? styles.column : [styles.card, styles.tile]}>
      <Text tight={narrow} variant="detail">
        {label}
      </Text>
      <Text variant={unit ? figures : words} style={narrow && styles.narrowValue}>
        {value}
        {unit && (
          <Text tight={narrow} variant={narrow ? "detail" : "label"} colour="text">
            {" "}
            {unit}
          </Text>
        )}
      </Text>
      {notes.map((note) => (
        <Text key={note} tight={narrow} variant="detail">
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

/** Up to three values on one card, low enough for a low sheet. */
export function TileRow({ tiles }: { tiles: TileProps[] }): ReactNode {
  const styles = useThemedStyles();
  return (
    <View style={[styles.card, styles.row]}>
      {tiles.map((tile) => (
        <Tile key={tile.label} narrow {...tile} />
      ))}
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  card: { borderRadius: RADIUS, backgroundColor: theme.card },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: { flexGrow: 1, flexBasis: "45%", paddingHorizontal: 12, paddingVertical: 8 },
  row: { flexDirection: "row", gap: 6, paddingLeft: 10, paddingRight: 4, paddingVertical: 5 },
  column: { flex: 1 },
  narrowValue: { lineHeight: 24, letterSpacing: -0.4 },
}));
