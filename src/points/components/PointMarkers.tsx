import { useEffect } from "react";
import { collectionOf, pointAt, showShapes } from "@/map/shapes";
import { useRows } from "@/platform/repository/hooks";
import { pointTable } from "../points";

/** Keeps the map's one layer of markers in step with the saved points. */
export function PointMarkers(): null {
  const { data: points } = useRows(pointTable);
  useEffect(() => {
    if (!points) return;
    const markers = points.map((point) => ({
      geometry: pointAt(point),
      properties: { id: point.id, name: point.name },
    }));
    showShapes("points", collectionOf(...markers));
  }, [points]);
  return null;
}
