import { randomBytes } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const MIN_LENGTH = 12;

function checked(secret: string, source: string, remedy: string): string {
  if (secret.length >= MIN_LENGTH) return secret;
  throw new Error(
    `${source} is too short: give the editor's secret at least ${MIN_LENGTH} characters, ` +
      `or ${remedy} it and the server makes one`,
  );
}

/** The operator's setting, or else a secret that is made at first start and then kept. */
export function loadEditorSecret(setting: string | undefined, dataDir: string): string {
  if (setting?.trim()) return checked(setting.trim(), "OCEAN_ADMIN_TOKEN", "unset");
  const file = join(dataDir, "admin-token");
  if (!existsSync(file)) {
    writeFileSync(file, `${randomBytes(24).toString("base64url")}\n`, { mode: 0o600, flush: true });
  }
  const secret = checked(readFileSync(file, "utf8").trim(), file, "delete");
  console.log(`The editor's secret for /admin is in ${file}`);
  return secret;
}
