import { messageOf } from "@server/messageOf";
import type { ErrorKind } from "./status";

/** `pause` names what is left alone for a while. */
type Policy = { advice: string; retries?: number; pause?: "address" | "host" };

const WRONG_REQUEST: Policy = { advice: "mend the address if this lasts", pause: "address" };
const TOO_LARGE: Policy = { advice: "ask for fewer cells, with a larger stride", retries: 1 };
const BUSY: Policy = { advice: "the server is too busy", retries: 2 };
const TIMED_OUT: Policy = { advice: "the server ran out of time", retries: 1 };

const POLICIES: Record<number, Policy> = {
  400: WRONG_REQUEST,
  403: { advice: "this server is barred there, and asks again after a pause", pause: "host" },
  404: { advice: "the dataset is retired or away for a while, or lacks that day or area" },
  408: TIMED_OUT,
  413: TOO_LARGE,
  422: WRONG_REQUEST,
  429: BUSY,
  500: { advice: "the server failed", retries: 1 },
  502: { advice: "the server is down" },
  503: BUSY,
  504: TIMED_OUT,
};
const MAX_DETAIL_LENGTH = 200;

export class FeedError extends Error {
  constructor(
    readonly kind: ErrorKind,
    message: string,
  ) {
    super(message);
  }
}

/** No file came, as against a file that came and could not be used. */
export class RequestFailure extends FeedError {}

/** A provider's reply with an error status, in words that an operator can act on. */
export class FeedRefusal extends RequestFailure {
  readonly policy: Policy;

  constructor(host: string, status: number, body: string) {
    // Some subset servers answer 403, not 413, to a request for too much.
    const tooLarge = status === 403 && /too ?(large|big)/i.test(body);
    const policy = tooLarge ? TOO_LARGE : (POLICIES[status] ?? { advice: "it sent no file" });
    const detail = detailOf(body);
    const kind = policy.pause || policy === TOO_LARGE ? "refused" : "down";
    super(
      status === 404 ? "missing" : kind,
      `${host} answered ${status}${detail && ` (${detail})`}: ${policy.advice}`,
    );
    this.policy = policy;
  }
}

/** The message of an `Error { … }` block, or else the words of the page. */
function detailOf(body: string): string {
  const words =
    /message="(.*)"/s.exec(body)?.[1] ?? body.replace(/<head.*<\/head>|<[^<>]*>/gis, " ");
  return messageOf(words).slice(0, MAX_DETAIL_LENGTH);
}
