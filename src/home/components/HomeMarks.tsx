import { computeDestinationPoint } from "geolib";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { METRES_PER_NMI, useHomePort } from "@/boat/homePort";
import { collectionOf, lineThrough, NO_SHAPES, pointAt, showShapes } from "@/map/shapes";
import type { Position } from "@/ocean/region";
import { REACHES } from "../reaches";

const RING_STEP_DEG = 4;

function ringAround(centre: Position, nmi: number): number[][] {
  return Array.from({ length: 360 / RING_STEP_DEG + 1 }, (_, step) => {
    const point = computeDestinationPoint(centre, nmi * METRES_PER_NMI, step * RING_STEP_DEG);
    return [point.longitude, point.latitude];
  });
}

/** The home port, and a ring at each reach up to the chosen one. */
export function HomeMarks(): null {
  const { t } = useTranslation();
  const port = useHomePort();
  useEffect(() => {
    if (!port) return showShapes("rings", NO_SHAPES);
    const rings = REACHES.filter((nmi) => nmi !== null)
      .filter((nmi) => nmi <= (port.reachNmi ?? Infinity))
      .map((nmi) => ({
        geometry: lineThrough(ringAround(port, nmi)),
        properties: { label: `${nmi} ${t("common.nauticalMiles")}` },
      }));
    showShapes("rings", collectionOf({ geometry: pointAt(port) }, ...rings));
  }, [port, t]);
  return null;
}
