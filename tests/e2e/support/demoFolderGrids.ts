// Fills the folder that it is given with the whole demo. The grids are simulated once for a day
// and for the code that decides them, into a folder that every checkout on the machine shares.
import { cpSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openDataFolder } from "@server/dataFolder";
import { demoDate, unmetOrders, WHOLE_DEMO } from "@server/demo/plan";
import { publishDemo } from "@server/demo/publish";
import { lockFolder } from "@server/folderLock";
import { checksumOf } from "@server/grids/files";

const SOURCES = /^(demo\/(?!start)|lines\/(?!depth)|grids\/(build|clouds)|database\/version)/;

async function fillFolder(target: string) {
  const sources = readdirSync("server", { recursive: true, encoding: "utf8" }).filter((path) =>
    SOURCES.test(path),
  );
  const code = Buffer.concat(sources.sort().map((path) => readFileSync(join("server", path))));
  const today = `ocean-demo-${demoDate()}`;
  for (const name of readdirSync(tmpdir())) {
    const isEarlierDay = /^ocean-demo-[\d-]{10}$/.test(name) && name < today;
    if (isEarlierDay) rmSync(join(tmpdir(), name), { recursive: true, force: true });
  }

  const made = openDataFolder(join(tmpdir(), today, checksumOf(code)));
  const release = lockFolder(made, "fetching", 600_000);
  const orders = unmetOrders(made, WHOLE_DEMO);
  if (orders.length > 0) await publishDemo(made, orders);
  release();

  // The other tables are made afresh, so that a change to them needs no new ocean.
  rmSync(target, { recursive: true, force: true });
  const { database } = openDataFolder(target);
  cpSync(join(made.path, "grids"), join(target, "grids"), { recursive: true });
  database.prepare("ATTACH ? AS made").run(made.database.name);
  for (const table of ["observedDays", "publishedGrids"]) {
    database.exec(`INSERT INTO main.${table} SELECT * FROM made.${table}`);
  }
  database.close();
}

fillFolder(process.argv[2]);
