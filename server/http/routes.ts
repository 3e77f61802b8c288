import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { GridInfo } from "@/ocean/grid/types";
import type { DataFolder } from "@server/dataFolder";

/** What pages may ask of the feeds that this process runs. */
export interface FeedControl {
  fetchNow(series: Pick<GridInfo, "layerId" | "variant">): void;
  isFetching(series: Pick<GridInfo, "layerId" | "variant">): boolean;
  /** How long a round has gone unfinished, once that is too long. */
  stuckMinutes(): number | null;
}

export type ServerOptions = {
  data: DataFolder;
  /** The operator's `OCEAN_*` settings. */
  env: Record<string, string | undefined>;
  /** Absent without a feed list. */
  fetcher?: FeedControl;
};

export type Routes = FastifyPluginAsyncZod<ServerOptions>;

/** For each address and path. A mobile carrier puts thousands of phones behind one address. */
export const PHONE_CALL_RATE = { max: 12_000, timeWindow: "1 minute" };

/**
 * For pages only: on the API these headers would double what a phone pays to hear "nothing new".
 * The admin page sets its own content policy, and HSTS is for the proxy that holds the certificate.
 */
export async function guardPages(app: FastifyInstance): Promise<void> {
  await app.register(helmet, { contentSecurityPolicy: false, strictTransportSecurity: false });
}
