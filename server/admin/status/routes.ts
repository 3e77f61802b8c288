import type { FastifyRequest } from "fastify";
import { readFileSync } from "node:fs";
import { z } from "zod";
import { LAYER_IDS, layerIdSchema, variantSchema, VARIANTS } from "@/ocean/api/layers";
import { DAY_MS } from "@/ocean/calendar";
import { openGrid } from "@/ocean/grid/reader";
import { HISTORY_DAYS } from "@/ocean/layers";
import { feedName } from "@server/feeds/list";
import { dayName, withdrawnDays, type Series } from "@server/grids/days";
import { openStored } from "@server/grids/files";
import { WITHDRAW_JOB } from "@server/grids/jobs";
import { currentGrids, type BuiltGrid } from "@server/grids/published";
import { bundledRelief, RELIEF_PATH } from "@server/grids/relief";
import { coverOf } from "@server/grids/seaShare";
import { checkHealth, isWarning, type Finding, type LayerHealth } from "@server/health/check";
import { Refusal } from "@server/http/errors";
import type { Routes, ServerOptions } from "@server/http/routes";
import { runJob } from "@server/jobs/run";
import { log } from "@server/log";
import { renderPage, wordsFor } from "../pages/render";
import { STATUS_WORDS } from "./words";

const PAGE = "/admin/status";
const FRAME = { kind: "status", stylesheet: "status.css" };

const seriesSchema = z.object({ layerId: layerIdSchema, variant: variantSchema });
const doneSchema = z.object({ done: z.enum(["withdrawn", "gone"]).optional().catch(undefined) });

export const statusRoutes: Routes = async (app, server) => {
  const { data, fetcher } = server;
  const realGrids = (series: Series): BuiltGrid[] =>
    currentGrids(data, series).filter(({ simulated }) => !simulated);

  app.get("/status", async (request, reply) => {
    const { language } = wordsFor(request);
    const text = STATUS_WORDS[language];
    const { done } = doneSchema.parse(request.query);
    const { findings, layers } = checkHealth(server);
    const cards = layers.toSorted(inAppOrder).map((layer) => toCard(layer, server, language));
    return renderPage(reply, "status", {
      ...FRAME,
      text,
      done: done && text.done[done],
      notes: findings.map((finding) => toNote(finding, language)),
      isSimulated: layers.some(({ grid }) => grid?.simulated),
      cards,
    });
  });

  app.get<{ Params: { checksum: string } }>(
    "/status/pictures/:checksum",
    async ({ params }, reply) => {
      const stored = currentGrids(data).find(({ checksum }) => checksum === params.checksum);
      if (!stored && params.checksum !== bundledRelief().checksum) {
        throw new Refusal(404, "There is no such grid.");
      }
      const grid = stored ? openStored(data, stored) : openGrid(readFileSync(RELIEF_PATH));
      const picture = await (await import("./picture")).drawPicture(grid);
      return reply
        .type("image/webp")
        .header("cache-control", "private, max-age=86400")
        .send(picture);
    },
  );

  app.post("/status/:layerId/:variant/fetch", async (request, reply) => {
    const series = seriesOf(request);
    fetcher?.fetchNow(series);
    log("edit", `an editor asked for ${feedName(series)} to be fetched now`);
    return reply.redirect(`${PAGE}#${anchorOf(series)}`, 303);
  });

  app.get("/status/:layerId/:variant/withdraw", async (request, reply) => {
    const { language } = wordsFor(request);
    const series = seriesOf(request);
    const cards = realGrids(series).map((grid) =>
      toCard({ ...series, grid, findings: [] }, server, language),
    );
    if (cards.length === 0) return reply.redirect(PAGE, 303);
    return renderPage(reply, "statusWithdraw", { ...FRAME, text: STATUS_WORDS[language], cards });
  });

  app.post<{ Body?: { checksum?: string } }>(
    "/status/:layerId/:variant/withdraw",
    async (request, reply) => {
      const series = seriesOf(request);
      // By checksum, so that a revision that arrived after the page was shown is not withdrawn unseen.
      const grid = realGrids(series).find(({ checksum }) => checksum === request.body?.checksum);
      if (!grid) return reply.redirect(`${PAGE}?done=gone`, 303);
      await runJob(data, WITHDRAW_JOB, { ...series, dataDate: grid.dataDate });
      log("edit", `an editor withdrew ${dayName(grid)}`);
      // An earlier day or the fallback may take its place, which should not wait for the next round.
      if (realGrids(series).length === 0) fetcher?.fetchNow(series);
      return reply.redirect(`${PAGE}?done=withdrawn`, 303);
    },
  );
};

function seriesOf({ params }: FastifyRequest): Series {
  const { data } = seriesSchema.safeParse(params);
  if (!data) throw new Refusal(404, "There is no such layer.");
  return data;
}

function anchorOf({ layerId, variant }: Series): string {
  return `${layerId}-${variant}`;
}

function inAppOrder(a: Series, b: Series): number {
  return (
    LAYER_IDS.indexOf(a.layerId) - LAYER_IDS.indexOf(b.layerId) ||
    VARIANTS.indexOf(a.variant) - VARIANTS.indexOf(b.variant)
  );
}

function toNote(finding: Finding, language: string): { text: string; isProblem: boolean } {
  return { text: STATUS_WORDS[language].findings[finding.kind], isProblem: !isWarning(finding) };
}

/** What `statusCard.eta` shows of a layer. */
function toCard(layer: LayerHealth, { data, fetcher }: ServerOptions, language: string): object {
  const text = STATUS_WORDS[language];
  const { layerId, variant, grid, feed } = layer;
  const shown = grid ?? (feedName(layer) === feedName(bundledRelief()) ? bundledRelief() : null);
  const dates = new Intl.DateTimeFormat(language, { dateStyle: "medium", timeZone: "UTC" });
  const day = (date: string): string => dates.format(Date.parse(date));
  const moment = (at: Date): string => `${dates.format(at)}, ${at.toISOString().slice(11, 16)} UTC`;
  const amount = (value: number, unit: string): string =>
    value.toLocaleString(language, { style: "unit", unit, maximumFractionDigits: 1 });
  const size = (bytes: number): string =>
    bytes < 1e6 ? amount(Math.ceil(bytes / 1e3), "kilobyte") : amount(bytes / 1e6, "megabyte");
  const withdrawn = withdrawnDays(data)
    .filter((other) => feedName(other) === feedName(layer))
    .filter(({ withdrawnAt }) => Date.now() - withdrawnAt < HISTORY_DAYS * DAY_MS)
    .flatMap(({ dataDate }) => (dataDate ? day(dataDate) : []));

  return {
    anchor: anchorOf(layer),
    path: `${PAGE}/${layerId}/${variant}`,
    name: `${text.layers[layerId]}${variant === "high" ? " HD" : ""}`,
    checksum: shown?.checksum,
    day: shown?.dataDate ? day(shown.dataDate) : "",
    facts: [
      shown?.forecast
        ? [text.run, moment(new Date(shown.forecast.runAt))]
        : [text.date, shown?.dataDate && day(shown.dataDate)],
      [text.source, shown?.source],
      [text.coverage, grid && amount(100 * coverOf(data, grid), "percent")],
      [text.size, shown && size(shown.bytes)],
    ].filter(([, value]) => value),
    checked: feed?.checkedAt && moment(new Date(feed.checkedAt)),
    withdrawn: withdrawn.join("; "),
    notes: layer.findings.map((finding) => toNote(finding, language)),
    cause: feed?.errorKind && text.errors[feed.errorKind],
    lastError: feed?.lastError,
    isUsed: Boolean(shown ?? feed),
    canFetch: Boolean(feed && fetcher),
    isFetching: feed && fetcher?.isFetching(layer),
    canWithdraw: grid && !grid.simulated,
  };
}
