import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { resizeSheet } from "@/ui/sheet/layout";

/** The map is in the layout, behind every route. This route is the map with no sheet open. */
export default function MapRoute(): null {
  useFocusEffect(useCallback(() => resizeSheet("closed"), []));
  return null;
}
