import { router, useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { askForFix } from "@/boat/ask";
import { PORTS, type Port } from "@/boat/ports";
import { contains, REGION, type Position } from "@/ocean/region";
import { foldName } from "@/preferences/names";
import { EmptyState } from "@/ui/EmptyState";
import { Field } from "@/ui/Field";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Sheet, SheetList } from "@/ui/sheet/Sheet";
import { GUTTER } from "@/ui/styles";

/** Goes on to the reach. A place that is no listed port is named there. */
export function choosePlace({ lat, lon, name }: Position & { name?: string }): void {
  Keyboard.dismiss();
  const params = { lat: lat.toFixed(4), lon: lon.toFixed(4), ...(name && { name }) };
  router.push({ pathname: "/home", params });
}

export function PortSearch(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const countries: Record<string, string> = t("tides.countries", { returnObjects: true });
  const words = foldName(search).split(/\W+/);
  const matches = ({ name, country }: Port): boolean => {
    const text = foldName(`${name} ${countries[country]}`);
    return words.every((word) => text.includes(word));
  };
  const found = search ? PORTS.filter(matches) : PORTS;

  return (
    <Sheet title={t("home.question")} scroll={false}>
      <View style={styles.search}>
        <Field
          search
          autoFocus
          label={t("home.search")}
          value={search}
          onChangeText={setSearch}
          maxLength={80}
          onSubmitEditing={() => search && found[0] && choosePlace(found[0])}
        />
      </View>
      <SheetList
        data={found}
        keyExtractor={({ name, lat }) => `${name} ${lat}`}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={countries[item.country]}
            onPress={() => choosePlace(item)}
          />
        )}
        ListHeaderComponent={search && found.length > 0 ? null : <OtherWays />}
        ListEmptyComponent={<EmptyState icon="search" text={t("home.noMatch", { search })} />}
      />
    </Sheet>
  );
}

function OtherWays(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<"idle" | "locating" | "outside">("idle");

  async function locate(): Promise<void> {
    setState("locating");
    const fix = await askForFix();
    const inside = fix !== null && contains(REGION, fix);
    setState(fix && !inside ? "outside" : "idle");
    // A fix may take a minute, in which the user may have gone elsewhere.
    if (inside && navigation.isFocused()) choosePlace(fix);
  }

  return (
    <>
      <Row
        icon="locate"
        title={t(state === "locating" ? "home.locating" : "home.usePosition")}
        disabled={state === "locating"}
        onPress={locate}
      />
      {state === "outside" && <Notice tone="warning" text={t("home.outside")} />}
      <Row
        icon="map"
        title={t("home.pickOnMap")}
        onPress={() => {
          Keyboard.dismiss();
          router.push("/home/map");
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingVertical: 4 } });
