import { contains, REGION } from "@/ocean/region";
import { runInSlices, type Work } from "@/ocean/work";
import { save } from "@/platform/repository/tables";
import { foldName } from "@/preferences/names";
import {
  automaticNames,
  MAX_NAME_LENGTH,
  plotterName,
  pointTable,
  removePoints,
  type PointDraft,
  type SavedPoint,
} from "../points";
import { SYMBOL_IDS, SYMBOLS } from "../symbols";
import { readGpx, type Waypoint } from "./read";
import { GpxError } from "./xml";

export const MAX_GPX_MEGABYTES = 20;
/** An import that would leave more on the phone is refused. */
export const MAX_POINTS = 20_000;

export type Imported = { added: SavedPoint[]; known: number; outside: number };

type Entry = Omit<PointDraft, "id">;

/** Cells of two metres, which absorb a plotter's rounding to thousandths of a minute. */
const CELLS_PER_DEGREE = 50_000;

/** A point is known if one at its place has all its text, which a plotter may have cut or dropped. */
function createPointIndex(): { add(point: Entry): void; knows(point: Entry): boolean } {
  const notes = new Map<string, string[]>();
  return {
    add({ lat, lon, name, note }) {
      const cell = `${Math.round(lat * CELLS_PER_DEGREE)} ${Math.round(lon * CELLS_PER_DEGREE)}`;
      const folded = foldName(note);
      for (const spelling of [foldName(name), plotterName(name), ""]) {
        const held = notes.get(`${cell} ${spelling}`);
        if (held) held.push(folded);
        else notes.set(`${cell} ${spelling}`, [folded]);
      }
    },
    knows({ lat, lon, name, note }) {
      const y = Math.floor(lat * CELLS_PER_DEGREE);
      const x = Math.floor(lon * CELLS_PER_DEGREE);
      const [spelling, folded] = [foldName(name), foldName(note)];
      return [`${y} ${x}`, `${y} ${x + 1}`, `${y + 1} ${x}`, `${y + 1} ${x + 1}`].some((cell) =>
        notes.get(`${cell} ${spelling}`)?.some((held) => held.includes(folded)),
      );
    },
  };
}

const joinLines = (...lines: string[]): string => lines.filter(Boolean).join("\n");

/** A name that is too long is cut, and stands whole at the head of the note. */
function toEntry({ lat, lon, name: written, note, sym, water }: Waypoint): Entry {
  const whole = written.replace(/[\t\n]/g, " ");
  const name = cutName(whole);
  const entry: Entry = { lat, lon, name, note: name === whole ? note : joinLines(whole, note) };
  entry.symbol = SYMBOL_IDS.find((id) => SYMBOLS[id].gpxNames.test(sym)) ?? "spot";
  if (water.length > 0) entry.water = water;
  return entry;
}

function cutName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  return [...name.slice(0, 2 * MAX_NAME_LENGTH)].slice(0, MAX_NAME_LENGTH).join("").trimEnd();
}

function* findNew(bytes: Uint8Array, saved: SavedPoint[], newId: () => string): Work<Imported> {
  const { waypoints, routePoints, trackPoints } = yield* readGpx(bytes);
  const all = waypoints.concat(routePoints);
  if (all.length === 0) throw new GpxError(trackPoints > 0 ? "onlyTracks" : "empty");
  const inside = all.filter((waypoint) => contains(REGION, waypoint));

  const index = createPointIndex();
  for (const point of saved) yield index.add(point);
  const names = automaticNames("GPX", [...saved, ...inside]);
  const now = new Date().toISOString();
  const added: SavedPoint[] = [];
  let lastRoute = null;
  for (const waypoint of inside) {
    yield;
    const entry = toEntry(waypoint);
    if (index.knows(entry)) continue;
    if (saved.length + added.length >= MAX_POINTS) throw new GpxError("tooMany", MAX_POINTS);

    // A route's first point takes all of its text, and the rest its name, to be found together.
    const { route, time } = waypoint;
    if (route) {
      const said = route === lastRoute ? [cutName(route.name)] : [route.name, route.note];
      entry.note = joinLines(entry.note, ...said);
      lastRoute = route;
    }
    entry.name ||= names.next().value;
    index.add(entry);
    added.push({ ...entry, id: newId(), createdAt: time ?? now, updatedAt: now });
  }
  return { added, known: inside.length - added.length, outside: all.length - inside.length };
}

/** Saves all of a file's new waypoints and route points, or throws and saves none. */
export async function importGpx(bytes: Uint8Array, newId: () => string): Promise<Imported> {
  const imported = await runInSlices(findNew(bytes, await pointTable.all(), newId));
  await save(pointTable.put(imported.added));
  return imported;
}

/** Takes the added points away again, but for any that the user has edited since. */
export async function undoImport({ added }: Imported): Promise<void> {
  const importedAt = new Map(added.map(({ id, updatedAt }) => [id, updatedAt]));
  const points = await pointTable.all();
  await removePoints(points.filter(({ id, updatedAt }) => importedAt.get(id) === updatedAt));
}
