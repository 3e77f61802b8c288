import { useMemo, type ReactNode } from "react";
import type { Position } from "@/ocean/region";
import { useNotices } from "../notices";
import { isInside, isWithin } from "../outlines";
import { bindsIn } from "../rules";
import { NoticeList } from "./NoticeList";

/** A null reach is the whole region. */
type Props = { position: Position; country: string | null; reachKm: number | null };

/** The alerts and closed seasons within a port's reach, and any standing rule on the port itself. */
export function InForceToday({ position: { lat, lon }, country, reachKm }: Props): ReactNode {
  const notices = useNotices();
  const concerning = useMemo(
    () =>
      notices.filter(({ rule, outline }) => {
        const standing = rule && !rule.season && !rule.effectiveTo;
        if (standing) return outline && isInside(outline, { lat, lon });
        if (outline) return reachKm === null || isWithin(outline, { lat, lon }, reachKm);
        return !rule || bindsIn(rule, country);
      }),
    [notices, lat, lon, country, reachKm],
  );
  return <NoticeList testID="in-force-today" notices={concerning} shownAtFirst={3} />;
}
