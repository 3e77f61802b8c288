import { z } from "zod";
import { layerIdSchema, variantSchema } from "../api/layers";

const MAX_SIDE = 16_384;
const MAX_CELLS = 100_000_000;
const MAX_MODELS = 64;
/** Web Mercator ends here. */
const MAX_LATITUDE = 85;

const side = z.int().min(1).max(MAX_SIDE);
const cellSize = z.number().min(0.0001).max(45);

const geometrySchema = z
  .object({
    west: z.number().min(-180).max(180),
    north: z.number().max(MAX_LATITUDE),
    cellWidth: cellSize,
    cellHeight: cellSize,
    width: side,
    height: side,
  })
  .refine(({ width, height }) => width * height <= MAX_CELLS, `more than ${MAX_CELLS} cells`)
  .refine(
    ({ west, north, cellWidth, cellHeight, width, height }) =>
      north - height * cellHeight >= -MAX_LATITUDE && west + width * cellWidth <= 360,
    "reaches beyond the map",
  );

export const headerSchema = z.object({
  info: z.object({
    layerId: layerIdSchema,
    variant: variantSchema,
    dataDate: z.iso.date().nullable(),
    source: z.string().max(10_000),
    updateHours: z.number().nonnegative(),
    simulated: z.boolean(),
  }),
  geometry: geometrySchema,
  coding: z.object({
    step: z.number().min(0.0001).max(100),
    offset: z.int().min(-65_536).max(65_536),
    log: z.boolean(),
  }),
  /** In days before the grid's date. */
  oldestAge: z.int().min(0).max(255),
  modelCount: z.int().min(0).max(MAX_MODELS),
});

export type Header = z.infer<typeof headerSchema>;

export function describeFault({ issues: [issue] }: z.ZodError): string {
  return `${issue.path.join(".")}: ${issue.message}`;
}
