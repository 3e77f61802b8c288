import { messageOf } from "./messageOf";

type Topic = "round" | "feed" | "publication" | "repair" | "sign-in" | "edit" | "error";

// A log on a full disk, or a closed pipe, must not stop the server.
process.stdout.on("error", () => {});

/** One line of the operator's log. Never pass a secret, a user's area or a URL with its query. */
export function log(topic: Topic, news: string): void {
  console.log(`${new Date().toISOString().slice(0, 19)}Z ${topic}: ${messageOf(news)}`);
}
