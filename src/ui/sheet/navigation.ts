import { router, type Href } from "expo-router";

export function closeSheets(): void {
  router.dismissTo("/");
}

/** Opens a sheet from the map, in place of any that is open, so that sheets never pile up. */
export function openSheet(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}
