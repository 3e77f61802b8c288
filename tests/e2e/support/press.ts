import type { Page } from "@playwright/test";

/** Presses the button of exactly this name, in a sheet or a dialog. */
export function press(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}
