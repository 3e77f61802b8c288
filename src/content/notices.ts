import type { Href } from "expo-router";
import { useCallback, useEffect, useMemo } from "react";
import { proxy, ref } from "valtio/vanilla";
import type { AlertType } from "@/ocean/api/alerts";
import type { RuleEffect } from "@/ocean/api/content";
import { inLanguage, type ContentLanguage } from "@/ocean/api/records";
import type { Position } from "@/ocean/region";
import { useNow } from "@/platform/clock";
import { log } from "@/platform/logger";
import { createMutex } from "@/platform/mutex";
import { watchTable } from "@/platform/repository/tables";
import { useStore } from "@/platform/stores";
import { useFormat } from "@/preferences/format";
import type { IconName } from "@/ui/Icon";
import type { Tone } from "@/ui/tones";
import { alertsTable } from "./alerts";
import { isCrossed, isInside } from "./outlines";
import { phaseOf, readPublished, type Published } from "./published";
import { regulationsTable } from "./tables";

export type Look = { icon: IconName; tone: Tone };

/** An alert or a rule, as the map, the probe and Today name it. */
export type Notice = Published &
  Look & {
    title: string;
    /** Blank if the editor gave its area no name. */
    placeName: string;
    href: Href;
    /** The outline shows roughly where, and is no boundary. */
    rough: boolean;
  };

export const ALERT_LOOKS: Record<AlertType, Look> = {
  weather: { icon: "thunderstorm", tone: "warning" },
  red_tide: { icon: "water", tone: "danger" },
  ban: { icon: "ban", tone: "danger" },
  tournament: { icon: "trophy", tone: "success" },
  other: { icon: "megaphone", tone: "accent" },
};

export const RULE_LOOKS: Record<RuleEffect | "other", Look> = {
  closed: ALERT_LOOKS.ban,
  noCommercial: { icon: "ban", tone: "warning" },
  release: { icon: "return-down-back", tone: "warning" },
  other: { icon: "document-text", tone: "warning" },
};

const GRAVEST_FIRST: Tone[] = ["danger", "warning", "accent", "success"];

function noticeOf(published: Published, language: ContentLanguage): Notice {
  const { id, alert, rule } = published;
  const { title, placeName = "" } = inLanguage(alert ?? rule, language);
  return {
    ...published,
    ...(alert ? ALERT_LOOKS[alert.type] : RULE_LOOKS[rule.effect ?? "other"]),
    // A boat that is only near a closed area has done nothing wrong.
    ...(rule?.areaRough && { tone: "warning" }),
    title,
    placeName,
    href: alert ? `/inbox/${id}` : `/regulations/${id}`,
    rough: rule?.areaRough ?? false,
  };
}

function byGravity(a: Notice, b: Notice): number {
  return (
    GRAVEST_FIRST.indexOf(a.tone) - GRAVEST_FIRST.indexOf(b.tone) ||
    Number(a.rough) - Number(b.rough) ||
    Number(!a.rule?.effect) - Number(!b.rule?.effect)
  );
}

type Status = "reading" | "read" | "failed";

// One copy for every reader, so that a probe finds the outlines already open.
const store = proxy({
  published: ref<Published[]>([]),
  previewedId: null as string | null,
  status: "reading" as Status,
});
const withLock = createMutex();
let reloadWaits = false;
let readers = 0;
let watchers: (() => void)[] = [];

function reload(): void {
  if (reloadWaits) return;
  reloadWaits = true;
  withLock(async () => {
    reloadWaits = false;
    store.published = ref(await readPublished(store.published, store.previewedId));
    store.status = "read";
  }).catch((error) => {
    log.error("Reading alerts and rules failed", error);
    store.status = "failed";
  });
}

function addReader(): () => void {
  if (readers++ === 0) {
    watchers = [alertsTable, regulationsTable].map(({ name }) => watchTable(name, reload));
    reload();
  }
  return () => {
    if (--readers === 0) watchers.forEach((stop) => stop());
  };
}

/** Every alert and rule that had not ended when they were last read. */
export function usePublished(): Published[] {
  useEffect(() => addReader(), []);
  return useStore(store).published;
}

export function useNoticesStatus(): Status {
  return useStore(store).status;
}

/** Those in force now that `keep` accepts, gravest first. `keep` must not be new at each render. */
export function useNotices(keep: (one: Published) => boolean): Notice[] {
  const published = usePublished();
  const { language } = useFormat();
  const now = useNow();
  const kept = useMemo(() => published.filter(keep), [published, keep]);
  // As text, so that a minute in which nothing starts or ends redraws nothing.
  const inForce = useMemo(
    () => kept.map((one) => Number(phaseOf(one, now) === "inForce")).join(""),
    [kept, now],
  );
  return useMemo(
    () =>
      kept
        .filter((_, index) => inForce[index] === "1")
        .map((one) => noticeOf(one, language))
        .sort(byGravity),
    [kept, inForce, language],
  );
}

/** Puts an area that is not in force on the map, or with null takes it off. */
export function setPreviewed(id: string | null): void {
  store.previewedId = id;
  reload();
}

export function usePreviewed(): Notice | undefined {
  const { published, previewedId } = useStore(store);
  const { language } = useFormat();
  const previewed = published.find(({ id }) => id === previewedId);
  return useMemo(() => previewed && noticeOf(previewed, language), [previewed, language]);
}

/** Everything in force whose area holds the position. */
export function useNoticesAt(position: Position | null): Notice[] {
  const { lat = NaN, lon = NaN } = position ?? {};
  return useNotices(
    useCallback(({ outline }) => outline !== null && isInside(outline, { lat, lon }), [lat, lon]),
  );
}

const concernsCourse = ({ alert }: Notice): boolean => alert?.type !== "tournament";

/** The areas that a boat is in and should be told of. A `rough` one means only that it is near. */
export function useAreasAt(position: Position | null): Notice[] {
  return useNoticesAt(position).filter(concernsCourse);
}

/** The areas that a boat would enter on the straight line to its target. */
export function useAreasCrossed(from: Position | null, to: Position | null): Notice[] {
  const { lat = NaN, lon = NaN } = from ?? {};
  const { lat: toLat = NaN, lon: toLon = NaN } = to ?? {};
  const isEntered = useCallback(
    ({ outline }: Published) =>
      outline !== null &&
      !Number.isNaN(lat + toLat) &&
      isCrossed(outline, { lat, lon }, { lat: toLat, lon: toLon }) &&
      !isInside(outline, { lat, lon }),
    [lat, lon, toLat, toLon],
  );
  return useNotices(isEntered).filter(concernsCourse);
}
