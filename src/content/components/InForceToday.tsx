import { useCallback, type ReactNode } from "react";
import type { Coast } from "@/ocean/api/tides";
import type { Position } from "@/ocean/region";
import { useNotices } from "../notices";
import { isInside, isWithin } from "../outlines";
import type { Published } from "../published";
import { bindsIn } from "../rules";
import { NoticeList } from "./NoticeList";

/** A null reach is the whole region, and a null country or coast is unknown. */
type Props = {
  position: Position;
  country: string | null;
  coast: Coast | null;
  reachKm: number | null;
};

/** The alerts and closed seasons within a port's reach, and any standing rule on the port itself. */
export function InForceToday({
  position: { lat, lon },
  country,
  coast,
  reachKm,
}: Props): ReactNode {
  const concernsPort = useCallback(
    ({ rule, outline }: Published) => {
      const standing = rule && !rule.season && !rule.effectiveTo;
      if (standing) return outline !== null && isInside(outline, { lat, lon });
      if (outline) return reachKm === null || isWithin(outline, { lat, lon }, reachKm);
      if (coast && rule?.coast && rule.coast !== coast) return false;
      return !rule || bindsIn(rule, country);
    },
    [lat, lon, country, coast, reachKm],
  );
  return <NoticeList testID="in-force-today" notices={useNotices(concernsPort)} shownAtFirst={3} />;
}
