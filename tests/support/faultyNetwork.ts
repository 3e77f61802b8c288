export type Fault = {
  /** No connection at all. */
  gone?: boolean;
  status?: number;
  loginPage?: boolean;
  /** The connection breaks, or goes silent, at this share of the whole file. */
  cutAt?: number;
  stallAt?: number;
  /** The reply states no length, so a cut ends it with no error. */
  unmeasured?: boolean;
  /** One byte is changed at this share of the whole file. */
  flipAt?: number;
  ignoreRange?: boolean;
  /** A 206 that starts this many bytes from where it was asked to. */
  rangeShift?: number;
  endless?: boolean;
  chunkMs?: number;
};

type Request = { path: string; range?: string; sent: number };

const CHUNK_BYTES = 64 * 1024;
const LOGIN_PAGE = new TextEncoder().encode("<html>Welcome to the marina's Wi-Fi</html>");

/** A `fetch` that serves `files` with ranges on the fake clock, and misbehaves as `fault` says. */
export const network = {
  files: new Map<string, Uint8Array>(),
  requests: [] as Request[],
  fault: (_request: Request): Fault | false => false,

  reset() {
    Object.assign(network, { files: new Map(), requests: [], fault: () => false });
    Object.assign(globalThis, { fetch: serve });
  },
};

function wait(ms, signal) {
  return new Promise((resolve, reject) => {
    const abort = () => reject(Object.assign(new Error("Aborted"), { name: "AbortError" }));
    if (signal?.aborted) return abort();
    if (ms === 0) return resolve(undefined);
    signal?.addEventListener("abort", abort);
    if (ms < Infinity) setTimeout(() => resolve(signal?.removeEventListener("abort", abort)), ms);
  });
}

function replyTo({ path, range }: Request, fault: Fault) {
  let file = network.files.get(path);
  if (fault.status || fault.loginPage || !file) {
    return { status: fault.status ?? (fault.loginPage ? 200 : 404), file: LOGIN_PAGE };
  }
  if (fault.flipAt !== undefined) {
    file = file.slice();
    file[Math.floor(fault.flipAt * file.length)] ^= 1;
  }
  if (!range || fault.ignoreRange) return { status: 200, file };
  const [first, last] = range.match(/\d+/g).map((at) => Number(at) + (fault.rangeShift ?? 0));
  if (first >= file.length) return { status: 416, file: LOGIN_PAGE };
  return { status: 206, file, start: Math.max(0, first), end: Math.min(last + 1, file.length) };
}

async function serve(url, { headers = {} as { Range?: string }, signal = undefined } = {}) {
  const request = { path: url.replace(/^http:\/\/[^/]+/, ""), range: headers.Range, sent: 0 };
  if (!signal?.aborted) network.requests.push(request);
  const fault = network.fault(request) || {};
  await wait(fault.stallAt === 0 ? Infinity : 10, signal);
  if (fault.gone) throw new TypeError("Network request failed");

  const { status, file, start = 0, end = file.length } = replyTo(request, fault);
  const breakAt = Math.floor((fault.cutAt ?? fault.stallAt ?? Infinity) * file.length);
  async function read() {
    const at = start + request.sent;
    if (at >= end && !fault.endless) return { done: true };
    const broken = at >= breakAt;
    await wait(broken && "stallAt" in fault ? Infinity : (fault.chunkMs ?? 0), signal);
    if (broken && fault.unmeasured) return { done: true };
    if (broken) throw new TypeError("The connection was lost");
    const value = fault.endless
      ? new Uint8Array(CHUNK_BYTES)
      : file.slice(at, Math.min(end, breakAt, at + CHUNK_BYTES));
    request.sent += value.length;
    return { done: false, value };
  }
  return {
    status,
    ok: status < 300,
    body: { getReader: () => ({ read }) },
    // As expo/fetch does on Android, this resolves with what came before a cut.
    text: async () => Buffer.from(file.subarray(0, breakAt)).toString(),
    arrayBuffer: async () => file.buffer,
  };
}

/** Runs the fake clock until the promise settles. */
export async function settle<T>(promise: Promise<T>) {
  let settled = false;
  const note = () => (settled = true);
  promise.then(note, note);
  for (let waitedMs = 0; !settled; waitedMs += 1000) {
    if (waitedMs > 3_600_000) throw new Error("It had not ended after an hour");
    await jest.advanceTimersByTimeAsync(1000);
  }
  return promise;
}
