import { execFileSync } from "node:child_process";
import { resolve } from "node:path";

/** Each test starts from a copy of this folder, so the demo ocean is made once for a whole run. */
export const DEMO_FOLDER = resolve(".expo/demo-data");

export default function makeDemoFolder() {
  const script = "tests/e2e/support/demoFolderGrids.ts";
  execFileSync(process.execPath, ["--import", "tsx", script, DEMO_FOLDER], { stdio: "inherit" });
}
