import { execSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";
import { SERVER_PATHS } from "@/ocean/api/paths";

const OUTPUT = "dist/web";

export async function buildWeb(): Promise<void> {
  execSync(`npx expo export --platform web --output-dir ${OUTPUT}`, {
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ["**/*.{html,js,css,wasm,ttf,grid,ico,json}", "icon.png"],
    // Metro files the libraries' assets under "node_modules", which is skipped by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    swDest: join(OUTPUT, "service-worker.js"),
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [SERVER_PATHS],
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.destination === "image",
        handler: "StaleWhileRevalidate",
        options: { cacheName: "species-pictures", expiration: { maxEntries: 300 } },
      },
    ],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  for (const name of readdirSync(OUTPUT, { recursive: true, encoding: "utf8" })) {
    if (/\.(js|css|wasm|ttf)$/.test(name)) compress(join(OUTPUT, name));
  }
}

function compress(path: string): void {
  const bytes = readFileSync(path);
  writeFileSync(`${path}.gz`, gzipSync(bytes));
  writeFileSync(
    `${path}.br`,
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
