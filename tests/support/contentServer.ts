import { onTestFinished } from "vitest";
import { createApp } from "@server/app/createApp";
import { openDataFolder } from "@server/dataFolder";
import { temporaryFolder } from "./cli";

export const SECRET = "the editor's secret";

/** The real server in this process, closed when the test ends. */
export async function openContentServer(folder = temporaryFolder()) {
  const data = openDataFolder(folder);
  const app = await createApp({ data, env: { OCEAN_ADMIN_TOKEN: SECRET } });
  onTestFinished(async () => {
    await app.close();
    data.database.close();
  });

  const submit = (url: string, fields: Record<string, string> | string[][], headers = {}) =>
    app.inject({
      method: "POST",
      url,
      payload: new URLSearchParams(fields).toString(),
      headers: { "content-type": "application/x-www-form-urlencoded", ...headers },
    });

  return {
    app,
    data,
    submit,
    get: async (url: string) => (await app.inject(url)).json(),
    post: (path: string, payload?: object, headers = {}) =>
      app.inject({
        method: "POST",
        url: `/admin/${path}`,
        payload,
        headers: { authorization: `Bearer ${SECRET}`, ...headers },
      }),

    async signIn() {
      const [{ name, value }] = (await submit("/admin/sign-in", { secret: SECRET })).cookies;
      const headers = { cookie: `${name}=${value}` };
      const open = (url: string) => app.inject({ url, headers });
      const formToken = /name="formToken" value="(.+?)"/.exec(
        (await open("/admin/alerts")).body,
      )[1];
      return {
        headers,
        formToken,
        open,
        submit: (url: string, fields = {}, extraHeaders = {}) =>
          submit(url, { formToken, ...fields }, { ...headers, ...extraHeaders }),
      };
    },
  };
}
