/** What went wrong, on one line. Names from a file can hold anything, terminal codes included. */
export function messageOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/[\s\p{Cc}]+/gu, " ").trim();
}
