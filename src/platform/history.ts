/** Calls `leave` if the user agrees. */
export type LeaveGuard = (leave: () => void) => void;

/** A phone has no history of its own: Android's Back goes through the router, which asks. */
export function guardHistory(_isGuarded: () => boolean, _guard: LeaveGuard): () => void {
  return () => {};
}
