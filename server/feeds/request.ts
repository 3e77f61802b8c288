import { rm, writeFile } from "node:fs/promises";
import type { FeedList } from "./list";
import { FeedRefusal, RequestFailure } from "./refusals";

const PRODUCT = "ocean-fishing";
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_ERROR_BYTES = 8192;

type Chunks = AsyncIterable<Uint8Array>;

/** One GET within the list's limits. Saves the reply at `path`, or returns where it redirects. */
export async function request(
  url: URL,
  path: string,
  { contact, timeoutSeconds, maxMegabytes }: FeedList,
  signal: AbortSignal,
): Promise<URL | null> {
  const timeout = AbortSignal.timeout(Math.ceil(timeoutSeconds * 1000));
  let response: Response | undefined;
  try {
    response = await fetch(url, {
      headers: { "user-agent": contact ? `${PRODUCT} (${contact})` : PRODUCT },
      // A mirror may redirect to another host, which is owed its own spacing.
      redirect: "manual",
      signal: AbortSignal.any([signal, timeout]),
    });
    const location = response.headers.get("location");
    if (location && REDIRECT_STATUSES.includes(response.status)) {
      await response.body?.cancel();
      return new URL(location, url);
    }
    const body = (response.body ?? []) as Chunks;
    if (!response.ok) throw new FeedRefusal(url.host, response.status, await opening(body));
    // The ingest of a server that was killed may still be reading the old file.
    await rm(path, { force: true });
    await writeFile(path, limited(body, maxMegabytes));
    return null;
  } catch (error) {
    if (error instanceof FeedRefusal) throw error;
    if (timeout.aborted)
      throw new RequestFailure(`${url.host} took more than ${timeoutSeconds} s to reply`);
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    const what = response ? "sent an unusable reply" : "could not be reached";
    throw new RequestFailure(`${url.host} ${what}: ${message || code}`);
  }
}

/** Counts bytes after decompression, so a small reply cannot unpack without end either. */
async function* limited(body: Chunks, maxMegabytes: number): Chunks {
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    if (bytes > maxMegabytes * 1e6) throw new Error(`it is over the limit of ${maxMegabytes} MB`);
    yield chunk;
  }
}

async function opening(body: Chunks): Promise<string> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of body) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length >= MAX_ERROR_BYTES) break;
  }
  return bytes.toString("utf8", 0, MAX_ERROR_BYTES);
}
