import { randomBytes } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

/** The secret of a server whose operator set none: made at first start, then kept. */
export function loadEditorSecret(dataDir: string): string {
  const file = join(dataDir, "admin-token");
  if (!existsSync(file)) {
    writeFileSync(file, `${randomBytes(24).toString("base64url")}\n`, { mode: 0o600, flush: true });
  }
  const secret = readFileSync(file, "utf8").trim();
  if (!secret) throw new Error(`${file} is empty: delete it to get a new editor's secret`);
  console.log(`The editor's secret for /admin is in ${file}`);
  return secret;
}
