import { router, type Href } from "expo-router";
import type { LeaveGuard } from "@/platform/history";

/** Set while the open form holds unsaved text. */
let beforeLeaving: LeaveGuard | null = null;

export function guardSheets(guard: LeaveGuard): () => void {
  beforeLeaving = guard;
  return () => {
    if (beforeLeaving === guard) beforeLeaving = null;
  };
}

export function closeSheets(): void {
  router.dismissTo("/");
}

/** Opens a sheet from the map, in place of any that is open, so that sheets never pile up. */
export function openSheet(href: Href): void {
  function open(): void {
    if (router.canDismiss()) router.dismissAll();
    router.push(href);
  }
  if (beforeLeaving) beforeLeaving(open);
  else open();
}
