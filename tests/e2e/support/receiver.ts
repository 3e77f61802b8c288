import type { Page } from "@playwright/test";

/** Playwright's own `setGeolocation` has no speed or heading. A report goes old after 30 s. */
export async function receiverOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (position) => session.send("Emulation.setGeolocationOverride", position);
  return {
    report: ({ lat, lon }, motion = {}) =>
      send({ latitude: lat, longitude: lon, accuracy: 5, ...motion }),
    lose: () => send({}),
  };
}
