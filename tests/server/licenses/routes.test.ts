import { expect, test } from "vitest";
import { createApp } from "@server/app/createApp";
import { openDataFolder } from "@server/dataFolder";
import { temporaryFolder } from "@tests/support/cli";

async function checkoutWith(OCEAN_LICENSE_URL?: string) {
  const data = openDataFolder(temporaryFolder());
  const app = await createApp({ data, env: { OCEAN_LICENSE_URL } });
  const reply = await app.inject("/checkout");
  await app.close();
  return reply.json();
}

test("the checkout is the authority's home page until the operator sets another", async () => {
  expect(await checkoutWith()).toEqual({ url: "https://www.incopesca.go.cr/" });
  expect(await checkoutWith(" HTTPS://Pay.example/carné")).toEqual({
    url: "https://pay.example/carn%C3%A9",
  });
});

test.each(["http://pay.example/", "pay.example", "javascript:alert(1)"])(
  "the server does not start with %s as its checkout",
  (url) => expect(checkoutWith(url)).rejects.toThrow("OCEAN_LICENSE_URL must be an https://"),
);
