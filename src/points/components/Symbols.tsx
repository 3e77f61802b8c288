import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { INK } from "@/map/style/marks";
import { RADIUS, themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { SYMBOL_IDS, SYMBOLS, type SymbolId } from "../symbols";

/** In the colours that it has on the map. */
export function SymbolDisc({ symbol }: { symbol: SymbolId }): ReactNode {
  const { icon, colour } = SYMBOLS[symbol];
  return (
    <View style={[useThemedStyles().disc, { backgroundColor: colour }]}>
      <Ionicons aria-hidden name={icon} size={19} color={INK} />
    </View>
  );
}

/** The `symbol` field of the form around it. */
export function SymbolPicker(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const { field } = useController({ name: "symbol" });
  return (
    <View style={styles.field}>
      <Text variant="label">{t("points.symbol")}</Text>
      <View role="radiogroup" aria-label={t("points.symbol")} style={styles.choices}>
        {SYMBOL_IDS.map((symbol) => (
          <Touchable
            key={symbol}
            role="radio"
            aria-checked={symbol === field.value}
            onPress={() => field.onChange(symbol)}
            style={[styles.choice, symbol === field.value && styles.chosen]}
          >
            <SymbolDisc symbol={symbol} />
            <Text variant="detail" colour="text">
              {t(`points.symbols.${symbol}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  disc: {
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: INK,
    alignItems: "center",
    justifyContent: "center",
  },
  field: { gap: 6 },
  choices: { flexDirection: "row", flexWrap: "wrap" },
  choice: {
    flexGrow: 1,
    minWidth: 62,
    alignItems: "center",
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: theme.accent, backgroundColor: theme.accentSoft },
}));
