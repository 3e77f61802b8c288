import { build } from "esbuild";

export async function buildServer(): Promise<void> {
  await build({
    entryPoints: { cli: "server/cli/main.ts" },
    outdir: "dist",
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
  });
}
