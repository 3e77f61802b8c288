import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import type { PublishedGrid } from "@/ocean/api/layers";
import { HOUR_MS, shiftDate } from "@/ocean/calendar";
import { decodeField, openGrid } from "@/ocean/grid/reader";
import {
  celsiusOf,
  PROVIDER_FAULTS,
  speedOf,
  timeOf,
  TWO_ROUNDS,
  type Fault,
  type World,
} from "./world";

type Finding = { kind: string; message: string };
type Health = { ok: boolean; problems?: Finding[]; warnings?: Finding[] };
export type Served = Awaited<ReturnType<typeof downloadAll>>;

const isNear = (a: number, b: number) => Math.abs(a - b) < 0.011;

/** Downloads every listed grid, newest first, and checks each byte and cell against its provider. */
export async function downloadAll(url: string) {
  const lists = await Promise.all(
    ["/layers", "/forecasts"].map(async (path) => (await fetch(url + path)).json()),
  );
  async function download(listing: PublishedGrid) {
    const reply = await fetch(url + listing.url);
    assert.equal(reply.status, 200, "a listed grid is not served");
    const bytes = new Uint8Array(await reply.arrayBuffer());
    assert.equal(createHash("sha256").update(bytes).digest("hex"), listing.checksum);
    const grid = openGrid(bytes);
    const { source, forecast } = grid.info;
    const dataDate = listing.dataDate!;
    assert.equal(grid.info.dataDate, dataDate);
    const {
      bands: [values],
      ages,
    } = decodeField(grid);
    const rightByAge = [0, 1, 2, 3].map((age) =>
      forecast
        ? [speedOf(forecast.runAt)]
        : [false, true].map((isRevised) => celsiusOf(source, shiftDate(dataDate, -age), isRevised)),
    );
    const isRight = (value: number, cell: number) =>
      Number.isNaN(value) || rightByAge[ages?.[cell] ?? 0].some((right) => isNear(right, value));
    assert(values.every(isRight), `a wrong cell on ${dataDate}`);
    const seen = values.find((value, cell) => !Number.isNaN(value) && !ages?.[cell]);
    return {
      ...grid.info,
      dataDate,
      url: listing.url,
      value: seen ?? NaN,
      cover: values.filter(Number.isFinite).length / values.length,
    };
  }
  const [sst, wind] = await Promise.all(
    ["sst", "wind"].map((layerId) => {
      const { grids, history = [] } = lists.flat().find(({ id }) => id === layerId);
      return Promise.all([...grids, ...history].map(download));
    }),
  );
  return { sst, wind };
}

/** Each finding is there when its fact holds, and absent when it does not. */
export function checkHealth(health: Health, { sst, wind }: Served, faults: Fault[], step: number) {
  const { ok, problems = [], warnings = [] } = health;
  const says = (kind: string, layer = "") =>
    [...problems, ...warnings].some(
      (found) => found.kind === kind && found.message.startsWith(layer),
    );
  const recent = faults.filter(({ from, to }) => from <= step && step < to + TWO_ROUNDS);
  const now = recent.filter(({ to }) => step < to);
  const isDiskFull = ({ kind }: Fault) => kind === "full disk";
  const isDown = (source: string) =>
    now.some(
      ({ kind, from, targets }) =>
        ["refusal", "hang"].includes(kind) && targets.includes(source) && step - from >= 2,
    );

  assert.equal(ok, problems.length === 0);
  assert.equal(says("diskFull"), now.some(isDiskFull), "diskFull");
  for (const [layer, [grid]] of Object.entries({ sst, wind })) {
    const age = grid && timeOf(step) - (grid.forecast?.runAt ?? Date.parse(grid.dataDate));
    assert.equal(says("stale", layer), age > 2 * grid?.updateHours * HOUR_MS, `${layer} stale`);
    if (grid) assert(!says("noGrid", layer), `${layer} has a grid`);
    else assert(says("noGrid", layer) || says("gridDamaged", layer), `${layer} has no grid`);
  }
  if (recent.some(isDiskFull)) return;
  assert(!says("roundStuck"), "no round is stuck");
  if (isDown("model")) assert(says("sourcesFailing", "wind"), "the model is down");
  if (isDown("main") && isDown("spare")) assert(says("sourcesFailing", "sst"), "both are down");
  const isMainAlone = ({ kind, targets }: Fault) =>
    PROVIDER_FAULTS.includes(kind) && targets.join() === "main";
  if (recent.every(isMainAlone)) assert(ok, "nothing is wrong, or only the first source");
  if (recent.every(isMainAlone) && isDown("main")) assert(says("onFallback", "sst"), "onFallback");
  if (recent.length === 0) assert(!says("onFallback") && !says("partlyFailing"), "no warning");
}

/** With no fault for two rounds, all that the providers had a round ago is served. */
export function checkRecovered({ sst, wind }: Served, world: World, step: number) {
  const aRoundAgo = step - TWO_ROUNDS / 2;
  assert(wind[0].forecast!.runAt >= world.newestRun(aRoundAgo), "the newest run is missing");
  const newest = world.newestDay(aRoundAgo);
  for (let date = shiftDate(sst[0].dataDate, -6); date <= newest; date = shiftDate(date, 1)) {
    assert(
      world.isBlank(date) || sst.some(({ dataDate }) => dataDate === date),
      `${date} is missing`,
    );
  }
  if (newest !== world.newestDay(step) || sst[0].dataDate !== newest || world.isBlank(newest))
    return;
  const celsius = celsiusOf("main", newest, world.isRevised(newest, step));
  assert(isNear(sst[0].value, celsius), "the newest day is not the first source's last word");
}
