import { useFocusEffect, useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback, useEffect } from "react";
import { hrefOf } from "@/map/selection";
import { resizeSheet } from "@/ui/sheet/layout";
import { openSheet } from "@/ui/sheet/navigation";

type Params = { at?: string };

/** The map is in the layout, behind every route. This route is the map with no sheet open. */
export default function MapRoute(): null {
  const { at } = useLocalSearchParams<Params>();
  const navigation = useNavigation<{ replaceParams(params: Params): void }>();
  useFocusEffect(useCallback(() => resizeSheet("closed"), []));
  useEffect(() => {
    if (!at) return;
    // The navigator drops a change made while it mounts. The link is then cleared in a step of its
    // own, so that Back leads to the plain map and the same link can be opened again.
    const mounted = setTimeout(() => {
      navigation.replaceParams({});
      setTimeout(() => openSheet(hrefOf({ kind: "water", id: String(at) })));
    });
    return () => clearTimeout(mounted);
  }, [at, navigation]);
  return null;
}
