import { afterAll, beforeAll, expect, it } from "vitest";
import { SERVER_PATHS } from "@/ocean/api/paths";
import { createApp } from "@server/app/createApp";
import { openDataFolder } from "@server/dataFolder";
import { temporaryFolder } from "@tests/support/cli";

let app;
const page = (url) => app.inject({ url, headers: { accept: "text/html" } });

beforeAll(async () => {
  app = await createApp({
    data: openDataFolder(temporaryFolder()),
    env: { OCEAN_ADMIN_TOKEN: "a-long-enough-secret" },
  });
});
afterAll(() => app.close());

it.each(["/", "/downloads", "/tide", "/place/water/9.5,-85"])(
  "serves the app at %s",
  async (url) => {
    const { statusCode, body, headers } = await page(url);
    expect([statusCode, headers["cache-control"]]).toEqual([200, "no-cache"]);
    expect(body).toContain('id="root"');
  },
);

it("lets the app's script be kept for ever, and sends it compressed", async () => {
  const [url] = (await page("/")).body.match(/\/_expo[^"]+\.js/);
  const { headers } = await app.inject({ url, headers: { "accept-encoding": "br" } });
  expect(headers).toMatchObject({
    "content-encoding": "br",
    "cache-control": expect.stringContaining("immutable"),
  });
});

it("answers an unknown API path or file with an error, not with the app", async () => {
  for (const reply of [await page("/layers/sst/nothing"), await app.inject("/missing.js")]) {
    expect([reply.statusCode, reply.json().error]).toEqual([
      404,
      expect.stringContaining("Nothing is served"),
    ]);
  }
});

it("describes each of its calls in OpenAPI, on a path that no screen can take", async () => {
  const paths = Object.keys((await app.inject("/openapi.json")).json().paths);
  expect(paths).toEqual(
    expect.arrayContaining([
      "/layers",
      "/layers/{id}/grid",
      "/tides/stations",
      "/content",
      "/alerts",
      "/admin/alerts",
      "/health",
    ]),
  );
  expect(paths.filter((path) => !SERVER_PATHS.test(path))).toEqual([]);
});
