import { Agent, EnvHttpProxyAgent, Pool, type Dispatcher } from "undici";

/** Connects as `HTTPS_PROXY`, `HTTP_PROXY` and `NO_PROXY` say, read as curl reads them. */
export function createDispatcher(): Dispatcher {
  const [httpProxy, httpsProxy] = ["HTTP_PROXY", "HTTPS_PROXY"].map(proxyAddress);
  if (!httpProxy && !httpsProxy) return new Agent();
  // undici takes a bare domain for that host alone, and `.domain` for its subdomains alone.
  const noProxy = setting("NO_PROXY").replace(/\*?\.?([^\s,*]+)/g, "$1,.$1");
  return new EnvHttpProxyAgent({ httpProxy, httpsProxy, noProxy, clientFactory });
}

/** undici takes a proxy's hanging up for a passing error, and would connect again without end. */
function clientFactory(origin: URL, options: object): Dispatcher {
  const pool = new Pool(origin, options);
  const connect = pool.connect.bind(pool);
  return Object.assign(pool, {
    connect: (tunnel: Dispatcher.ConnectOptions) =>
      connect(tunnel).catch(({ message, code }) => {
        throw new Error(`the proxy failed: ${message || code}`);
      }),
  });
}

function setting(name: string): string {
  return (process.env[name.toLowerCase()] || process.env[name] || "").trim();
}

function proxyAddress(name: string): string {
  const typed = setting(name);
  const address = typed.includes("://") ? typed : `http://${typed}`;
  if (!typed) return "";
  if (/^https?:/i.test(address) && URL.canParse(address)) return address;
  // The value is not repeated, since it may hold a password.
  throw new Error(`${name} must be an address such as http://proxy.example.org:3128`);
}
