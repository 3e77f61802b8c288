import { build } from "esbuild";
import { readdirSync, rmSync } from "node:fs";

export async function buildServer(): Promise<void> {
  const { metafile } = await build({
    entryPoints: { cli: "server/cli/main.ts", job: "server/cli/job.ts" },
    outdir: "dist",
    // Flat, since packagePath looks one folder up from whichever chunk holds it.
    chunkNames: "server-[name]-[hash]",
    bundle: true,
    splitting: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
    metafile: true,
  });
  for (const path of readdirSync("dist").map((name) => `dist/${name}`)) {
    if (path.startsWith("dist/server-") && !(path in metafile.outputs)) rmSync(path);
  }
}
