import type { ZodType } from "zod";
import { serverAddress } from "@/platform/serverAddress";
import { reportCall } from "./offline";

export const TIME_LIMIT_MS = 15_000;

/** "unreadable" is a reply that is not ours, such as a Wi-Fi login page. */
type Failure = "unreachable" | "refused" | "unreadable";

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    path: string,
    readonly status?: number,
  ) {
    super(`${path}: ${failure}${status ? ` (${status})` : ""}`);
  }
}

export function serverUrl(path: string): string {
  return serverAddress() + path;
}

async function request<T>(path: string, schema: ZodType<T>, signal: AbortSignal): Promise<T> {
  const response = await fetch(serverUrl(path), { signal });
  if (!response.ok) throw new ApiError("refused", path, response.status);
  const body = await response.text();
  try {
    return schema.parse(JSON.parse(body));
  } catch (error) {
    // On Android `text()` resolves with whatever came before the connection broke.
    const isCutShort = error instanceof SyntaxError && /^([[{]|$)/.test(body);
    throw new ApiError(isCutShort ? "unreachable" : "unreadable", path);
  }
}

/** What a proxy answers for a server that is gone. */
const GATEWAY_STATUSES = [502, 503, 504];

/** Resolves only with a whole, valid reply. Anything else is an `ApiError`. */
export async function getJson<T>(path: string, schema: ZodType<T>): Promise<T> {
  const [, service] = path.split(/[/?]/);
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), TIME_LIMIT_MS);
  try {
    const reply = await request(path, schema, limit.signal);
    reportCall(service, "answered");
    return reply;
  } catch (error) {
    const status = error instanceof ApiError && error.status;
    // A server that refuses one call is still within reach.
    reportCall(service, status && !GATEWAY_STATUSES.includes(status) ? "answered" : "failed");
    throw error instanceof ApiError ? error : new ApiError("unreachable", path);
  } finally {
    clearTimeout(timer);
  }
}

/** For refreshes, which keep their cache and try again later: null instead of an `ApiError`. */
export function tryGetJson<T>(path: string, schema: ZodType<T>): Promise<T | null> {
  return getJson(path, schema).catch(() => null);
}
