import type { Alert } from "@/ocean/api/alerts";
import { createMutex } from "@/platform/mutex";
import { announce } from "./announce";
import { fetchChanges } from "./changes";
import { storePushed, storeReply } from "./inbox";
import { readInboxState } from "./tables";

// A push waits for any refresh under way, whose reply may have been made before that alert.
const withLock = createMutex();

// A burst from the server is answered by one more request, or one write, not one for each.
let nextRefresh: Promise<void> | undefined;
const pushed: Alert[] = [];

/** Fetches what was sent, edited or withdrawn. With no answer the inbox stays as it is. */
export function refreshAlerts(): Promise<void> {
  return (nextRefresh ??= withLock(async () => {
    nextRefresh = undefined;
    const { cursor } = await readInboxState();
    const reply = await fetchChanges(cursor);
    if (reply) await announce(await storeReply(reply));
  }));
}

export function receivePushed(alert: Alert): Promise<void> {
  pushed.push(alert);
  return withLock(async () => {
    if (pushed.length > 0) await announce(await storePushed(pushed.splice(0)));
  });
}
