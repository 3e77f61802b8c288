import type { Database } from "better-sqlite3";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { createHash } from "node:crypto";
import { z } from "zod";
import { DAY_MS } from "@/ocean/calendar";
import { Refusal } from "@server/http/errors";
import { PHONE_CALL_RATE } from "@server/http/routes";
import { UnusableInput, UPLOAD_LIMITS } from "./inputs/problems";

export const PHOTO_BYTES = 30_000;

const FORMATS = ["jpeg", "png", "webp"];
const UNUSED_KEPT_MS = 30 * DAY_MS;

/** Longest side and WebP quality, tried in turn until the photo fits. Even noise fits the last. */
const SHRINK_STEPS = [
  [800, 75],
  [800, 55],
  [640, 55],
  [640, 40],
  [480, 45],
  [400, 35],
  [240, 30],
];

/** Upright, small, and with none of the original's metadata, such as where it was taken. */
export async function shrinkPhoto(original: Buffer): Promise<Buffer> {
  // Imported here: it takes memory, and most runs of the server never get a photo.
  const { default: sharp } = await import("sharp");
  const unreadable = (): never => {
    throw new UnusableInput("notPhoto");
  };
  const within = (side: number): object => ({
    width: side,
    height: side,
    fit: "inside",
    withoutEnlargement: true,
  });

  const image = sharp(original, { autoOrient: true, limitInputPixels: false, failOn: "truncated" });
  const { format, width, height } = await image.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > UPLOAD_LIMITS.megapixels * 1e6) throw new UnusableInput("tooManyPixels");

  const reduced = await image
    .resize(within(SHRINK_STEPS[0][0]))
    .png({ compressionLevel: 0 })
    .toBuffer()
    .catch(unreadable);
  let photo = reduced;
  for (const [side, quality] of SHRINK_STEPS) {
    photo = await sharp(reduced)
      .resize(within(side))
      .flatten({ background: "white" })
      .webp({ quality })
      .toBuffer();
    if (photo.length <= PHOTO_BYTES) break;
  }
  return photo;
}

/** Returns the photo's path on this server. Uploads that no species came to use are cleared. */
export function storePhoto(database: Database, photo: Buffer): string {
  const path = `/content/photos/${createHash("sha256").update(photo).digest("hex").slice(0, 24)}.webp`;
  database
    .prepare(
      `DELETE FROM photos WHERE uploadedAt < ? AND path NOT IN (
         SELECT document ->> 'imageUrl' FROM contentVersions WHERE kind = 'species' UNION
         SELECT document ->> 'imageUrl' FROM contentRecords WHERE kind = 'species' AND document NOTNULL)`,
    )
    .run(Date.now() - UNUSED_KEPT_MS);
  database.prepare("REPLACE INTO photos VALUES (?, ?, ?)").run(path, Date.now(), photo);
  return path;
}

export const photoRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (
  app,
  { database },
) => {
  const stored = database
    .prepare<[string], Buffer>("SELECT bytes FROM photos WHERE path = ?")
    .pluck();
  app.get(
    "/content/photos/:name",
    {
      config: { rateLimit: PHONE_CALL_RATE },
      schema: { summary: "A species' photo", params: z.object({ name: z.string() }) },
    },
    async ({ params }, reply) => {
      const photo = stored.get(`/content/photos/${params.name}`);
      if (!photo) throw new Refusal(404, "There is no such photo");
      return reply
        .type("image/webp")
        .header("cache-control", "public, max-age=31536000, immutable")
        .send(photo);
    },
  );
};
