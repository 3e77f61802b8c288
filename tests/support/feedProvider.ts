import { once } from "node:events";
import { createServer, STATUS_CODES, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";
import { HOUR_MS, shiftDate, utcDate } from "@/ocean/calendar";
import { netcdfBytes, saveFile, type Attributes } from "./netcdf";

export type Reply = (response: ServerResponse) => unknown;

const TODAY = utcDate(Date.now());
export const daysAgo = (days: number) => shiftDate(TODAY, -days);

export function listFile(feeds: object[], settings = {}) {
  const list = { spacingSeconds: 0, retrySeconds: 0, ...settings, feeds };
  return saveFile(Buffer.from(JSON.stringify(list)), "feeds.json");
}

type Celsius = number | ((row: number) => number);

/** The whole region, at one temperature a row. As in a live reply, no two files have the same bytes. */
export function sstFile(date: string, celsius: Celsius, cells = 24) {
  const axis = (name: string, first: number, units: string) => ({
    dimensions: [name],
    values: Float64Array.from({ length: cells }, (_, i) => first + (24 * i) / cells),
    attributes: { units },
  });
  return netcdfBytes({
    attributes: { history: `made at ${performance.now()}` },
    dimensions: { time: 1, latitude: cells, longitude: cells },
    variables: {
      time: {
        dimensions: ["time"],
        values: Float64Array.of(Date.parse(`${date}T12:00Z`) / 1000),
        attributes: { units: "seconds since 1970-01-01T00:00:00Z" },
      },
      latitude: axis("latitude", -2, "degrees_north"),
      longitude: axis("longitude", -98, "degrees_east"),
      analysed_sst: {
        dimensions: ["time", "latitude", "longitude"],
        values: Float32Array.from({ length: cells * cells }, (_, cell) =>
          typeof celsius === "number" ? celsius : celsius(Math.floor(cell / cells)),
        ),
        attributes: { units: "degree_C" },
      },
    },
  });
}

/** A steady west wind, as a subset service sends the steps of a run from `from` on. */
export function windFile(runAt: number, speed: number, from = runAt) {
  const along = (name: string, values: number[], attributes: Attributes) => ({
    dimensions: [name],
    values: Float64Array.from(values),
    attributes,
  });
  const component = (standard_name: string, value: number) => ({
    dimensions: ["time", "lat", "lon"],
    values: new Float32Array(3 * 12 * 12).fill(value),
    attributes: { standard_name, units: "m/s" },
  });
  const degrees = (first: number) => Array.from({ length: 12 }, (_, i) => first + 2 * i);
  const units = `hours since ${new Date(runAt).toISOString()}`;
  const hours = [0, 3, 6].map((hour) => hour + (from - runAt) / HOUR_MS);
  return netcdfBytes({
    dimensions: { time: 3, lat: 12, lon: 12 },
    variables: {
      time: along("time", hours, { units, standard_name: "time" }),
      reftime: along("time", [0, 0, 0], { units, standard_name: "forecast_reference_time" }),
      lat: along("lat", degrees(-2), { units: "degrees_north" }),
      lon: along("lon", degrees(-98), { units: "degrees_east" }),
      u10: component("eastward_wind", speed),
      v10: component("northward_wind", 0),
    },
  });
}

export function page(status: number, body: string | Buffer, headers = {}): Reply {
  return (response) => response.writeHead(status, headers).end(body);
}

export function erddapError(status: number, detail = "see the log"): Reply {
  return page(
    status,
    `Error {\n    code=${status};\n    message="${STATUS_CODES[status]}: ${detail}";\n}\n`,
  );
}

/** A data server on loopback that behaves as ERDDAP's griddap and THREDDS's subset service do. */
export async function startProvider(ownAnswer?: (url: string) => Reply) {
  /** For each dataset, its files by date. */
  const datasets: Record<string, Record<string, Buffer>> = {};
  /** Replies that take the place of the next ones; null lets one through. */
  const faults: (Reply | null)[] = [];
  const requests: { url: string; agent: string; at: number }[] = [];

  function answer(url: string, agent: string): Reply {
    const [, service, id, format, query] = /^\/(\w+)\/(\w+)\.(\w+)\?(.*)/.exec(url)!;
    if (agent === "node") return page(403, "<html><h1>Forbidden</h1></html>");
    if (service === "griddap" && /[[\]&]/.test(query)) return erddapError(400, "Query error");
    if (service === "ncss" && !query.includes("accept=netcdf")) return page(400, "No such format");
    if (!datasets[id]) return erddapError(404, `Currently unknown datasetID=${id}`);

    const dates = Object.keys(datasets[id]).sort();
    if (format === "csv") return page(200, `time\nUTC\n${dates.at(-1)}T12:00:00Z\n`);
    const asked = /\((\d{4}-\d\d-\d\d)/.exec(query)?.[1] ?? dates.at(-1)!;
    if (asked < dates[0]) return erddapError(404, "Your query produced no matching results.");
    const distance = (date: string) => Math.abs(Date.parse(date) - Date.parse(asked));
    const [nearest] = dates.sort((a, b) => distance(a) - distance(b));
    return page(200, gzipSync(datasets[id][nearest], { level: 1 }), { "content-encoding": "gzip" });
  }

  const server = createServer(({ url = "", headers: { "user-agent": agent = "" } }, response) => {
    requests.push({ url: decodeURIComponent(url), agent, at: performance.now() });
    (faults.shift() ?? ownAnswer?.(url) ?? answer(url, agent))(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    origin,
    datasets,
    faults,
    requests,
    source: (id: string) => ({ credit: id, url: `${origin}/griddap/${id}.nc?v[(last)]` }),
    checkUrl: (id: string) => `${origin}/griddap/${id}.csv?time%5Blast%5D`,
    earlierUrl: (id: string) => `${origin}/griddap/${id}.nc?v%5B({date}T12:00:00Z)%5D`,
    addSst(id: string, age: number, celsius: Celsius, cells?: number) {
      (datasets[id] ??= {})[daysAgo(age)] = sstFile(daysAgo(age), celsius, cells);
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
