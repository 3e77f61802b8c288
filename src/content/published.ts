import type { Regulation } from "@/ocean/api/content";
import { runInSlices, type Work } from "@/ocean/work";
import { alertsTable, readHeadlines, type Headline } from "./alerts";
import { openOutline, type Outline } from "./outlines";
import { alertPhase, rulePeriod, type Phase } from "./periods";
import { regulationsTable } from "./tables";

export type AlertOrRule = { alert: Headline; rule?: never } | { alert?: never; rule: Regulation };

/** An alert or a rule, with its area opened. */
export type Published = AlertOrRule & { id: string; updatedAt: string; outline: Outline | null };

export function phaseOf({ alert, rule }: AlertOrRule, now: number): Phase {
  return alert ? alertPhase(alert, now) : rulePeriod(rule, now).phase;
}

// Past this, one read of the whole table is quicker than a read for each.
const MOST_SINGLE_READS = 20;
// While the map is being drawn, each pause waits a whole turn, so small outlines go together.
const CHARACTERS_PER_STEP = 16_000;

async function readAreas(
  ids: string[],
): Promise<Map<string | undefined, string | null | undefined>> {
  const alerts = await (ids.length > MOST_SINGLE_READS
    ? alertsTable.all()
    : Promise.all(ids.map(alertsTable.get)));
  return new Map(alerts.map((alert) => [alert?.id, alert?.areaGeoJson]));
}

/**
 * All that has not ended, and `alsoId` even if it has. What is unchanged since `earlier` is reused,
 * and the rest is opened in slices, so that hundreds of outlines never hold up the map.
 */
export async function readPublished(
  earlier: Published[],
  alsoId: string | null,
): Promise<Published[]> {
  const now = Date.now();
  const opened = new Map(earlier.map((one) => [one.id + one.updatedAt, one]));
  const stored: AlertOrRule[] = [
    ...(await readHeadlines()).map((alert) => ({ alert })),
    ...(await regulationsTable.all()).map((rule) => ({ rule })),
  ];
  const wanted = stored
    .map((one) => {
      const { id, updatedAt } = one.alert ?? one.rule;
      return { ...one, id, updatedAt, outline: opened.get(id + updatedAt)?.outline ?? null };
    })
    .filter((one) => one.id === alsoId || phaseOf(one, now) !== "ended");
  const unopened = wanted.filter(({ outline }) => !outline);
  const alertAreas = await readAreas(
    unopened.filter(({ alert }) => alert?.hasArea).map(({ id }) => id),
  );

  function* openEach(): Work<void> {
    let characters = 0;
    for (const one of unopened) {
      const area = one.rule?.areaGeoJson ?? alertAreas.get(one.id);
      if (!area) continue;
      one.outline = openOutline(area);
      characters += area.length;
      if (characters < CHARACTERS_PER_STEP) continue;
      characters = 0;
      yield;
    }
  }
  await runInSlices(openEach());
  return wanted;
}
