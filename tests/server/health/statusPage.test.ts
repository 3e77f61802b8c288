import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { serveCli, temporaryFolder } from "@tests/support/cli";
import { openContentServer, SECRET } from "@tests/support/contentServer";
import { daysAgo, erddapError, listFile } from "@tests/support/feedProvider";
import { providerForTest } from "../feeds/setUp";
import { listed, publishDay } from "../grids/folder";

test("an editor reads why a feed failed, fetches it now, sees it and withdraws it", async () => {
  const provider = await providerForTest();
  provider.addSst("main", 1, (row) => (row < 8 ? NaN : 28));
  provider.faults.push(erddapError(403, "<b>blacklisted</b>"));
  const list = listFile([{ layer: "sst", ...provider.source("main") }]);
  const server = await serveCli(temporaryFolder(), ["--feeds", list], {
    OCEAN_ADMIN_TOKEN: SECRET,
  });
  onTestFinished(() => server.stop());
  const call = (path, form?, language = "en") =>
    fetch(`${server.url}/admin/status${path}`, {
      method: form ? "POST" : "GET",
      body: form && new URLSearchParams(form),
      headers: { authorization: `Bearer ${SECRET}`, "accept-language": language },
    });
  const pageSays = (words, language?) =>
    vi.waitFor(
      async () => expect(await (await call("", undefined, language)).text()).toContain(words),
      { timeout: 60_000, interval: 200 },
    );

  await pageSays("The provider refused the request.");
  await pageSays("El proveedor rechazó la solicitud.", "es");
  await pageSays("&lt;b&gt;blacklisted");

  await call("/sst/standard/fetch", {});
  await pageSays("All is well.");
  const [{ checksum }] = (await (await fetch(`${server.url}/layers`)).json())[0].grids;
  const picture = await (await call(`/pictures/${checksum}`)).arrayBuffer();
  const opacity = await sharp(picture).extractChannel("alpha").raw().toBuffer();
  // The open Pacific at 9.5°N, and under the cloud at 2°N.
  expect([opacity[200 * 400 + 20], opacity[360 * 400 + 20]]).toEqual([255, 0]);

  expect(await (await call("/sst/standard/withdraw", { checksum })).text()).toContain("Withdrawn.");
  expect(await (await call("/sst/standard/withdraw", { checksum })).text()).toContain("no longer");
  await pageSays(`${daysAgo(1)} was withdrawn`);
  expect(server.output()).toMatch(/publication: .*round: 1 of 1 .*edit: an editor withdrew sst/s);
  expect(server.output()).not.toContain(SECRET);
});

test("nobody else sees the page, and no other site's form withdraws a day", async () => {
  const { app, data, submit, signIn } = await openContentServer();
  publishDay(data, 1, [28]);
  const { checksum } = listed(data).grids[0];
  for (const path of ["status", `status/pictures/${checksum}`]) {
    expect((await app.inject(`/admin/${path}`)).statusCode).toBe(303);
  }
  const withdraw = async (headers?) =>
    (await submit("/admin/status/sst/standard/withdraw", { checksum }, headers)).statusCode;
  expect([await withdraw(), await withdraw((await signIn()).headers)]).toEqual([401, 403]);
  expect(listed(data).grids).toHaveLength(1);
});
