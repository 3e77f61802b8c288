import { expect, type Page } from "@playwright/test";
import { editorScript } from "@tests/support/editorScript";
import { ADMIN_TOKEN, type FixtureServer } from "@tests/support/fixtureServer";
import { press } from "./press";

// Editors reach the real server directly, so they go on working while the phone is cut off.

export function scriptFor(server: FixtureServer) {
  return editorScript(server.directUrl, ADMIN_TOKEN);
}

export async function signInAsEditor(page: Page, server: FixtureServer) {
  await page.goto(`${server.directUrl}/admin`);
  await page.getByLabel("Editor's secret").fill(ADMIN_TOKEN);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("heading", { name: "Alerts" })).toBeVisible();
  return page;
}

/** A label with no language finds the text in the page's own, which comes first. */
export function field(page: Page, label: string) {
  return page
    .getByLabel(label, { exact: true })
    .or(page.getByLabel(`${label} (`))
    .first();
}

export async function fillIn(page: Page, texts: Record<string, string>) {
  if ("GeoJSON" in texts && (await field(page, "GeoJSON").isHidden())) {
    await page.getByText("Paste GeoJSON").click();
  }
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text);
}

/** Follows links by name, each once the page before it has run its script. */
export async function follow(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole("link", { name }).click();
    await page.waitForLoadState();
  }
}

export async function publish(page: Page) {
  await press(page, "Review and save");
  await press(page, "Publish");
  await expect(page.getByRole("status")).toHaveText("Saved.");
}

export async function draftAlert(page: Page, type: string, texts: Record<string, string>) {
  await follow(page, "New alert");
  await field(page, "Type").selectOption(type);
  await fillIn(page, texts);
  await page.getByRole("button", { name: "Review and send" }).click();
}
