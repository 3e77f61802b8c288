import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

type Target = { name: string; title: string; inputs: string[]; build: () => Promise<void> };

const TARGETS: Target[] = [
  {
    name: "server",
    title: "the server",
    inputs: ["server", "src/ocean", "assets", "scripts", "package.json"],
    build: async () => (await import("./buildServer")).buildServer(),
  },
  {
    name: "web",
    title: "the browser app (up to two minutes)",
    inputs: ["src", "assets", "public", "scripts", "index.ts", "app.json", "package-lock.json"],
    build: async () => (await import("./buildWeb")).buildWeb(),
  },
];

function fingerprint(inputs: string[]): string {
  const hash = createHash("sha256");
  for (const input of inputs) {
    const names = statSync(input).isFile()
      ? [""]
      : readdirSync(input, { recursive: true, encoding: "utf8" }).sort();
    for (const path of names.map((name) => join(input, name))) {
      if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
    }
  }
  return hash.digest("hex");
}

const asked = process.argv.slice(2);
mkdirSync("dist", { recursive: true });

for (const { name, title, inputs, build } of TARGETS) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const stamp = join("dist", `.${name}-inputs`);
  const current = fingerprint(inputs);
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === current) continue;
  console.log(`Building ${title}…`);
  await build();
  writeFileSync(stamp, current);
}
