import { expect, type Page } from "@playwright/test";
import { editorScript } from "@tests/support/editorScript";
import { ADMIN_TOKEN, type FixtureServer } from "@tests/support/fixtureServer";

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

/** A translation repeats some labels further down the form; this is the first. */
export function field(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).first();
}

export async function fillIn(page: Page, texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text);
}

export async function draftAlert(page: Page, type: string, texts: Record<string, string>) {
  await page.getByRole("link", { name: "New alert" }).click();
  await field(page, "Type").selectOption(type);
  await fillIn(page, texts);
  await page.getByRole("button", { name: "Review and send" }).click();
}
