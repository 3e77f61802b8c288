import { once } from "node:events";
import { rmSync } from "node:fs";
import { createServer, request as forward } from "node:http";
import { connect, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { serveCli, temporaryFolder } from "./cli";

export const ADMIN_TOKEN = "the-test-editors-secret";

export type Faults = {
  /** Only requests whose path matches misbehave; by default all do. */
  only?: RegExp;
  delayMs?: number;
  /** Closes the connection with no reply. */
  drop?: boolean;
  /** Closes the connection after this share of the body. */
  cutAt?: number;
  /** Answers with this status. */
  refuse?: number;
};

/** The real, built server, behind a loopback proxy that can be told to delay, drop or refuse. */
export async function startFixtureServer({
  dataDir = temporaryFolder(),
  args = [],
  env = {},
} = {}) {
  const real = await serveCli(dataDir, args, { OCEAN_ADMIN_TOKEN: ADMIN_TOKEN, ...env });
  const { hostname, port } = new URL(real.url);
  const requests: { url: string; range?: string; status?: number; bytes: number }[] = [];
  const sockets = new Set<Socket>();
  let faults: Faults = {};
  const faultsFor = (url) => (faults.only && !faults.only.test(url) ? {} : faults);

  const proxy = createServer((request, response) => {
    const { url, method, headers } = request;
    const { delayMs = 0, drop, cutAt, refuse } = faultsFor(url);
    const seen = { url, range: headers.range, status: refuse, bytes: 0 };
    requests.push(seen);
    const relay = async (reply) => {
      const body = Buffer.concat(await reply.toArray().catch(() => []));
      Object.assign(seen, { status: reply.statusCode, bytes: body.length });
      response.writeHead(reply.statusCode, reply.headers);
      if (cutAt === undefined) response.end(body);
      else response.write(body.subarray(0, body.length * cutAt), () => response.socket?.end());
    };
    const timer = setTimeout(() => {
      if (drop) return response.destroy();
      if (refuse) return response.writeHead(refuse).end("Refused");
      const upstream = forward({ hostname, port, path: url, method, headers }, relay);
      request.pipe(upstream).on("error", () => response.destroy());
    }, delayMs);
    response.on("close", () => clearTimeout(timer));
  });

  proxy.on("connection", (socket) => sockets.add(socket));
  proxy.on("upgrade", (request, socket) => {
    const { drop, refuse } = faultsFor(request.url);
    if (drop || refuse) return socket.destroy();
    const upstream = connect(Number(port), hostname);
    const lines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
    upstream.write([`GET ${request.url} HTTP/1.1`, ...lines, "", ""].join("\r\n"));
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** The real server's own address, which no fault touches. */
    directUrl: real.url,
    dataDir,
    requests,
    /** Bytes on the wire so far, both ways, headers included. */
    traffic: () => [...sockets].reduce((sum, each) => sum + each.bytesRead + each.bytesWritten, 0),
    /** Replaces the faults; `{}` mends the server. */
    setFaults(next: Faults) {
      faults = next;
      if (next.drop && !next.only) sockets.forEach((socket) => socket.destroy());
    },
    async stop() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
      await real.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type FixtureServer = Awaited<ReturnType<typeof startFixtureServer>>;
