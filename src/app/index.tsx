import { useFocusEffect, useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback, useEffect } from "react";
import { hrefOf } from "@/map/selection";
import { resizeSheet } from "@/ui/sheet/layout";
import { openSheet } from "@/ui/sheet/navigation";

type Params = { at?: string };

/** The map is in the layout, behind every route. This route is the map with no sheet open. */
export default function MapRoute(): null {
  const { at } = useLocalSearchParams<Params>();
  const navigation = useNavigation<{ setParams(params: Params): void }>();
  useFocusEffect(useCallback(() => resizeSheet("closed"), []));
  useEffect(() => {
    if (!at) return;
    // The link leaves the browser's history first, or Back would open the probe again for ever.
    navigation.setParams({ at: undefined });
    setTimeout(() => openSheet(hrefOf({ kind: "water", id: String(at) })));
  }, [at, navigation]);
  return null;
}
