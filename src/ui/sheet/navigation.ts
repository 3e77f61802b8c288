import { router, type Href } from "expo-router";

/** Set while the open form holds unsaved text. It resolves with whether the form may be left. */
let askToLeave: (() => Promise<boolean>) | null = null;

export function guardSheets(ask: () => Promise<boolean>): () => void {
  askToLeave = ask;
  return () => {
    if (askToLeave === ask) askToLeave = null;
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
  if (askToLeave) void askToLeave().then((leave) => leave && open());
  else open();
}
