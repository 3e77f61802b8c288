#!/usr/bin/env node
import { Command } from "commander";
import { LAYER_IDS, VARIANTS } from "@/ocean/api/layers";
import { messageOf } from "@server/messageOf";
import { addNames, addPosition, dataOption, oneOf, toDate, toPort, toTime } from "./options";

// Each command loads its own code, so that none pays for another's libraries.
const program = new Command("ocean-fishing")
  .description("The server of Ocean Conditions Fishing")
  .configureOutput({ outputError: (text) => console.error(messageOf(text)) });

program
  .command("serve")
  .description("serve the app, its API and the admin page")
  .option("--port <port>", "the port to listen on, or 0 for any free one", toPort, 8787)
  .option("--host <host>", "the address to listen on", "127.0.0.1")
  .addOption(dataOption())
  .option("--feeds <file>", "a list of feeds that keep the layers fresh")
  .action(async (flags) => (await import("./serve")).serve(flags));

program
  .command("ingest")
  .description("publish NetCDF files as a layer's grids")
  .argument("<file...>", "NetCDF-3 or NetCDF-4 files, gzipped or not")
  .requiredOption("--layer <id>", LAYER_IDS.join(", "), oneOf(LAYER_IDS))
  .option(
    "--variant <variant>",
    "standard or, for sst and chl, high (default: by cell size)",
    oneOf(VARIANTS),
  )
  .option(
    "--variable <names>",
    "the variable to read; U,V for currents; U,V[,GUST] for wind; HEIGHT[,PERIOD[,DIRECTION]] for waves",
    addNames,
  )
  .option("--date <date>", "YYYY-MM-DD, for a file that has no date of its own", toDate)
  .option("--estimated", "label a gap-filled product that does not say so itself")
  .addOption(dataOption())
  .action(async (files, flags) => (await import("./ingest")).ingest(files, flags));

program
  .command("probe")
  .description("print each layer's latest value at a position")
  .requiredOption("--at <lat,lon>", "a position, such as 9.5,-85; may be repeated", addPosition)
  .option(
    "--time <time>",
    "when to read wind and waves, such as 2026-01-15T12:00Z (default: now)",
    toTime,
  )
  .option("--json", "print JSON")
  .addOption(dataOption())
  .action(async (flags) => (await import("./probe")).probe(flags));

program
  .command("grids")
  .description("list what is published")
  .addOption(dataOption())
  .action(async (flags) => (await import("./grids")).grids(flags));

program
  .command("withdraw")
  .description("take a published day back, from phones too")
  .requiredOption("--layer <id>", LAYER_IDS.join(", "), oneOf(LAYER_IDS))
  .option("--date <date>", "YYYY-MM-DD; not needed for bathy, wind or waves", toDate)
  .option("--variant <variant>", "standard or high, if both have that day", oneOf(VARIANTS))
  .addOption(dataOption())
  .action(async (flags) => (await import("./grids")).withdraw(flags));

program
  .command("feeds")
  .description("run every feed once, and print what each gave")
  .requiredOption("--feeds <file>", "the list of feeds")
  .addOption(dataOption())
  .action(async (flags) => (await import("./feeds")).feeds(flags));

await program.parseAsync().catch((error) => program.error(`error: ${messageOf(error)}`));
