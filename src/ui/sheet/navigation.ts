import { router, type Href } from "expo-router";

let unsavedForms = 0;

/** Until the result is called, new sheets open above the present ones, so no typed text is lost. */
export function keepSheets(): () => void {
  unsavedForms++;
  return () => void unsavedForms--;
}

export function closeSheets(): void {
  router.dismissTo("/");
}

/** Opens a sheet from the map, in place of any that is open, so that sheets never pile up. */
export function openSheet(href: Href): void {
  if (unsavedForms === 0 && router.canDismiss()) router.dismissAll();
  router.push(href);
}
