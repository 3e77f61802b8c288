import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Position } from "@/ocean/region";
import { useCourse } from "./course";
import { useHomePort } from "./homePort";
import { useBoatPosition, useWhereabouts } from "./position";

export type Origin = Position & ({ kind: "boat" } | { kind: "home"; name: string });

/** Where distances start: the boat while it has a live fix at sea, else the home port, else the phone. */
export function useOrigin(): Origin | null {
  const position = useBoatPosition();
  const whereabouts = useWhereabouts();
  const port = useHomePort();
  const boat = whereabouts === "sea" || (whereabouts === "land" && !port) ? position : null;
  return useMemo(() => {
    if (boat) return { lat: boat.lat, lon: boat.lon, kind: "boat" };
    return port && { lat: port.lat, lon: port.lon, kind: "home", name: port.name };
  }, [boat, port]);
}

/** "12.0 nmi at 214° true from Quepos", or "… from you". Null with neither a fix nor a home port. */
export function useCourseFromOrigin(): (to: Position) => string | null {
  const { t } = useTranslation();
  const origin = useOrigin();
  const course = useCourse();
  return (to) =>
    origin &&
    t(`trip.courseFrom.${origin.kind}`, { name: "", ...origin, course: course(origin, to) });
}
