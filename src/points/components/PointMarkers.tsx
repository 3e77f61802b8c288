import { useEffect } from "react";
import { collectionOf, pointAt, showShapes } from "@/map/shapes";
import { useRows } from "@/platform/repository/hooks";
import { pointTable } from "../points";
import { symbolOf, SYMBOLS } from "../symbols";

/** Keeps the map's one layer of markers in step with the saved points. */
export function PointMarkers(): null {
  const { data: points } = useRows(pointTable);
  useEffect(() => {
    if (!points) return;
    const markers = points.map((point) => {
      const { colour, icon } = SYMBOLS[symbolOf(point)];
      return {
        geometry: pointAt(point),
        properties: { id: point.id, name: point.name, colour, icon },
      };
    });
    showShapes("points", collectionOf(...markers));
  }, [points]);
  return null;
}
