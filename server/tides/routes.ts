import { z } from "zod";
import {
  tideEventsSchema,
  tideQuerySchema,
  tideStationsSchema,
  type TideEvent,
} from "@/ocean/api/tides";
import { Refusal } from "@server/http/errors";
import type { Routes } from "@server/http/routes";
import { predictTides } from "./predict";
import { PredictionQueue } from "./queue";
import { readStations } from "./stations";

/** A phone asks about once a week, but a carrier puts thousands of phones behind one address. */
const FORECASTS_A_MINUTE = 3000;
const RETRY_SECONDS = 10;

export const tideRoutes: Routes = async (app) => {
  const stations = await readStations();
  const queue = new PredictionQueue<TideEvent[]>();

  app.get(
    "/tides/stations",
    { schema: { summary: "Tide stations", response: { 200: tideStationsSchema } } },
    async () => stations,
  );

  app.get(
    "/tides/:stationId",
    {
      config: { rateLimit: { max: FORECASTS_A_MINUTE, timeWindow: "1 minute" } },
      schema: {
        summary: "A station's high and low tides, for whole days in its own zone",
        params: z.object({ stationId: z.string() }),
        querystring: tideQuerySchema,
        response: { 200: tideEventsSchema },
      },
    },
    async ({ params: { stationId }, query }, reply) => {
      const station = stations.find(({ id }) => id === stationId);
      if (!station) {
        throw new Refusal(404, `Unknown tide station "${stationId}". /tides/stations lists them.`);
      }
      const events = queue.add(query.days, predictTides(station, query));
      if (events) return events;
      reply.header("retry-after", RETRY_SECONDS);
      throw new Refusal(429, "Too many predictions are waiting. Ask for fewer days, or later.");
    },
  );
};
