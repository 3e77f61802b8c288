import { writeFile } from "node:fs/promises";
import { fetch, type Dispatcher, type Response } from "undici";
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
  { signal, dispatcher }: { signal: AbortSignal; dispatcher: Dispatcher },
): Promise<URL | null> {
  const timeout = AbortSignal.timeout(Math.ceil(timeoutSeconds * 1000));
  // AbortSignal.any would leave a reference on the server's own signal for each request.
  const either = new AbortController();
  for (const cause of [signal, timeout]) {
    cause.addEventListener("abort", () => either.abort(), { signal: either.signal });
  }
  let response: Response | undefined;
  try {
    response = await fetch(url, {
      headers: { "user-agent": contact ? `${PRODUCT} (${contact})` : PRODUCT },
      // A mirror may redirect to another host, which is owed its own spacing.
      redirect: "manual",
      signal: either.signal,
      dispatcher,
    });
    const location = response.headers.get("location");
    if (location && REDIRECT_STATUSES.includes(response.status)) {
      await response.body?.cancel();
      return new URL(location, url);
    }
    const body = (response.body ?? []) as Chunks;
    if (!response.ok) throw new FeedRefusal(url.host, response.status, await opening(body));
    await writeFile(path, limited(body, maxMegabytes));
    return null;
  } catch (error) {
    const isOurDisk = (error as NodeJS.ErrnoException).syscall !== undefined;
    if (error instanceof FeedRefusal || isOurDisk) throw error;
    if (timeout.aborted)
      throw new RequestFailure("down", `${url.host} took more than ${timeoutSeconds} s to reply`);
    const { message, code } = firstCause(error as Error);
    const what = response ? "sent an unusable reply" : "could not be reached";
    throw new RequestFailure(
      response ? "unusable" : "down",
      `${url.host} ${what}: ${message || code}`,
    );
  } finally {
    either.abort();
  }
}

function firstCause(error: Error): NodeJS.ErrnoException {
  return error.cause instanceof Error ? firstCause(error.cause) : error;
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
