import { z } from "zod";

/** What `/layers` lists. */
export const SEA_LAYER_IDS = ["sst", "chl", "currents", "sla", "thermocline", "bathy"] as const;
/** What `/forecasts` lists. */
export const FORECAST_IDS = ["wind", "waves"] as const;
export const LAYER_IDS = [...SEA_LAYER_IDS, ...FORECAST_IDS] as const;
export const VARIANTS = ["standard", "high"] as const;

export const layerIdSchema = z.enum(LAYER_IDS);
export const variantSchema = z.enum(VARIANTS);

export const MAX_GRID_BYTES = 128 * 1024 * 1024;

const gridFileSchema = z.object({
  bytes: z.int().positive().max(MAX_GRID_BYTES),
  checksum: z.string().regex(/^[0-9a-f]{64}$/),
  /** A path on the same server. It holds the checksum, so it never serves two contents. */
  url: z.string().startsWith("/layers/"),
  /** The area that it was cut to, as it was asked for. A whole grid has none. */
  area: z.string().optional(),
});

const earlierGridSchema = gridFileSchema.extend({ dataDate: z.iso.date() });

const publishedGridSchema = gridFileSchema.extend({
  variant: variantSchema,
  /** Null for bathymetry. */
  dataDate: z.iso.date().nullable(),
  resolutionDeg: z.number().positive(),
  updateHours: z.number().nonnegative(),
  source: z.string(),
  simulated: z.boolean(),
  /** When a forecast's model was run. Its `dataDate` is that day. */
  runAt: z.iso.datetime().optional(),
  /** Of a cut, the size of the whole grid. */
  wholeBytes: z.int().positive().optional(),
  /** A high grid's earlier days, newest first. They are listed only for an area. */
  history: z.array(earlierGridSchema).optional(),
});

const layerProductSchema = z.object({
  id: layerIdSchema,
  name: z.string(),
  unit: z.string(),
  min: z.number(),
  max: z.number(),
  palette: z.string(),
  updateHours: z.int().nonnegative(),
});

export const catalogSchema = z.array(
  layerProductSchema.extend({
    grids: z.array(publishedGridSchema),
    history: z.array(earlierGridSchema).optional(),
    /** Days that the operator took back, which phones must drop too. */
    withdrawn: z.array(publishedGridSchema.pick({ variant: true, dataDate: true })).optional(),
  }),
);

/** `grids` changes when `/layers` or `/forecasts` does. The others are their calls' latest cursors. */
export const changesSchema = z.object({
  grids: z.string(),
  alerts: z.string(),
  content: z.string(),
});

export type LayerId = z.infer<typeof layerIdSchema>;
export type SeaLayerId = (typeof SEA_LAYER_IDS)[number];
export type ForecastId = (typeof FORECAST_IDS)[number];
export type Variant = z.infer<typeof variantSchema>;
export type LayerProduct = z.infer<typeof layerProductSchema>;
export type PublishedGrid = z.infer<typeof publishedGridSchema>;
export type Catalog = z.infer<typeof catalogSchema>;
