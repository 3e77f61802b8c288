import { DAY_MS, daysBetween, HOUR_MS, shiftDate, utcDate } from "@/ocean/calendar";
import {
  erddapError,
  listFile,
  page,
  sstFile,
  startProvider,
  windFile,
  type Reply,
} from "@tests/support/feedProvider";

const FIRST_DAY = "2027-01-01";
export const STEPS_A_DAY = 8;
/** A round is six hours. */
export const TWO_ROUNDS = 4;

export const timeOf = (step: number) => Date.parse(FIRST_DAY) + (step * DAY_MS) / STEPS_A_DAY;

export const PROVIDER_FAULTS = ["refusal", "hang", "damaged reply"];
const LASTING = [...PROVIDER_FAULTS, "sliver", "stopped model", "full disk", "disk fills"];
const INSTANT = ["blank day", "revised day", "damaged file", "lost grids", "kill"];
const TARGETS = [["main"], ["main"], ["main", "spare"], ["model"], ["main", "spare", "model"]];

/** From step `from` until just before `to`. `luck`, from 0 to 1, settles its details. */
export type Fault = { kind: string; from: number; to: number; targets: string[]; luck: number };

export const pick = <T>(choices: T[], luck: number) => choices[Math.floor(luck * choices.length)];

/** Kinds are dealt like cards, so that a short run meets every one. Faults may overlap. */
export function planFaults(seed: number, steps: number, count: number): Fault[] {
  let state = seed;
  const random = () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
  const kinds = [...LASTING, ...INSTANT];
  return Array.from({ length: count }, (_, index) => {
    const kind = kinds[index % kinds.length];
    // The last two thirds are one process, whose memory is watched.
    const from = 1 + Math.floor(random() * (kind === "kill" ? steps / 3 : steps - 14));
    const longest = kind !== "sliver" && random() < 0.1 ? 6 * STEPS_A_DAY : STEPS_A_DAY;
    const length = INSTANT.includes(kind) ? 1 : Math.ceil(random() * longest);
    const to = Math.min(from + length, steps - TWO_ROUNDS - 1);
    return { kind, from, to, targets: pick(TARGETS, random()), luck: random() };
  });
}

/** Every source, day and revision has a value of its own, so that a wrong cell is seen. */
export function celsiusOf(source: string, date: string, isRevised: boolean) {
  const day = (daysBetween(FIRST_DAY, date) + 50) % 50;
  return 20 + 0.2 * day + (source === "spare" ? 0.1 : 0) + (isRevised ? 0.05 : 0);
}

export const speedOf = (runAt: number) => 1 + ((runAt / DAY_MS) % 30) / 2;

/** Two satellite providers and a weather model, each on a port of its own. */
export async function startWorld(faults: Fault[], hooks: { onHang(): void; onFile(): void }) {
  let step = 0;
  const active = (kind: string, at = step) =>
    faults.filter((fault) => fault.kind === kind && fault.from <= at && at < fault.to);
  const newestDay = (at: number) => shiftDate(utcDate(timeOf(at)), -1);
  const isBlank = (date: string) =>
    faults.some(({ kind, from }) => kind === "blank day" && utcDate(timeOf(from)) === date);
  const isRevised = (date: string, at: number) =>
    faults.some(
      ({ kind, from }) => kind === "revised day" && from <= at && newestDay(from) === date,
    );
  const newestRun = (at: number): number => {
    const [stop] = active("stopped model", at);
    return stop ? newestRun(stop.from - 1) : Date.parse(utcDate(timeOf(at) - 6 * HOUR_MS));
  };

  function satellite(source: string, url: string): Reply {
    const hasSliver = source === "spare" && active("sliver").length > 0;
    const newest = shiftDate(newestDay(step), hasSliver ? 1 : 0);
    if (url.includes(".csv")) return page(200, `${newest} ${isRevised(newest, step)}`);
    const date = /\d{4}-\d\d-\d\d/.exec(url)?.[0] ?? newest;
    const isSeen = (row: number) => {
      if (source === "main" && isBlank(date)) return false;
      return hasSliver && date === newest ? row === 8 : row !== 3 + (Number(date.slice(8)) % 9);
    };
    const celsius = celsiusOf(source, date, isRevised(date, step));
    const cells = source === "main" ? 24 : 30;
    return page(
      200,
      sstFile(date, (row) => (isSeen(row) ? celsius : NaN), cells),
    );
  }

  function model(url: string): Reply {
    const runAt = newestRun(step);
    if (url.includes(".csv")) return page(200, `${utcDate(timeOf(step) - 6 * HOUR_MS)} ${runAt}`);
    return page(200, windFile(runAt, speedOf(runAt), timeOf(step)));
  }

  function reply(source: string, url: string): Reply {
    const [refusal, hang, damage] = PROVIDER_FAULTS.map((kind) =>
      active(kind).find(({ targets }) => targets.includes(source)),
    );
    if (refusal) return erddapError(pick([403, 400, 403, 404, 429, 500, 502, 503], refusal.luck));
    if (source === "main" && active("sliver").length > 0) return erddapError(502);
    if (hang) return (to) => (hang.luck < 0.5 ? hooks.onHang() : to.write("CDF", hooks.onHang));
    if (url.includes(".nc")) {
      const cut = () => sstFile(newestDay(step), 10).subarray(0, -300);
      if (damage) return page(200, pick([cut(), "<html>Maintenance</html>", ""], damage.luck));
      hooks.onFile();
    }
    return source === "model" ? model(url) : satellite(source, url);
  }

  const names = ["main", "spare", "model"];
  const providers = await Promise.all(
    names.map((name) => startProvider((url) => reply(name, url))),
  );
  const [main, spare, wind] = providers.map((provider, index) => ({
    ...provider.source(names[index]),
    checkUrl: provider.checkUrl(names[index]),
    earlierUrl: provider.earlierUrl(names[index]),
  }));
  return {
    list: listFile([
      { layer: "sst", ...main, fallback: spare },
      { layer: "wind", ...wind, updateHours: 24 },
    ]),
    moveTo: (next: number) => (step = next),
    active,
    newestDay,
    newestRun,
    isBlank,
    isRevised,
    stop: () => providers.forEach((provider) => provider.stop()),
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
