import { build } from "esbuild";
import { readdirSync, rmSync } from "node:fs";

async function buildEditorScript(): Promise<void> {
  rmSync("dist/admin", { recursive: true, force: true });
  await build({
    entryPoints: {
      editor: "server/admin/browser/main.ts",
      map: "maplibre-gl/dist/maplibre-gl.css",
    },
    outdir: "dist/admin",
    bundle: true,
    splitting: true,
    minify: true,
    format: "esm",
    // MapLibre builds its worker from its own source text, which helpers for older syntax would break.
    target: "es2022",
  });
}

export async function buildServer(): Promise<void> {
  await buildEditorScript();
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
