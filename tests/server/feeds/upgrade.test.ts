import Sqlite from "better-sqlite3";
import { join } from "node:path";
import { expect, test } from "vitest";
import { VERSION_1 } from "@server/database/version1";
import { openDataFolder } from "@server/dataFolder";
import { readFeedList } from "@server/feeds/list";
import { followEdits, readReceipt } from "@server/feeds/receipts";
import { readFeedStatuses } from "@server/feeds/status";
import { temporaryFolder } from "@tests/support/cli";
import { listFile } from "@tests/support/feedProvider";

test("the statuses and receipts that release 0.1.0 stored still count", () => {
  const folder = temporaryFolder();
  const source = { url: "https://data.example/a.nc", credit: "A", updateHours: 48 };
  new Sqlite(join(folder, "ocean.sqlite"))
    .exec(
      `${VERSION_1} PRAGMA user_version = 1;
       INSERT INTO feedReceipts VALUES ('${JSON.stringify(source)}', '${source.url}', '2027-01-05', 'ab');
       INSERT INTO feedStatus VALUES ('sst', 'standard', '2027-01-07T03:00:00.000Z', NULL),
         ('chl', 'high', '2027-01-07T03:00:00.000Z', 'A: 404'), ('sla', 'standard', NULL, NULL);`,
    )
    .close();

  const data = openDataFolder(folder);
  const { feeds } = readFeedList(listFile([{ layer: "sst", ...source }]));
  followEdits(data, feeds);
  const receipt = { dataDate: "2027-01-05", checkDigest: "ab", skipped: null };
  expect(readReceipt(data, feeds[0].sources[0])).toMatchObject(receipt);
  expect(readFeedStatuses(data).map(({ servedBy }) => servedBy)).toEqual(["first", "none", null]);
});
