#!/usr/bin/env node
import { Command } from "commander";
import { homedir } from "node:os";
import { join } from "node:path";
import { openDataFolder } from "@server/dataFolder";
import { createApp } from "@server/http/app";

const program = new Command("ocean-fishing");

program
  .command("serve")
  .option("--port <port>", "port to listen on", "8787")
  .option("--host <host>", "address to listen on", "127.0.0.1")
  .option("--data <dir>", "data folder", join(homedir(), ".ocean-fishing"))
  .action(async ({ port, host, data }: { port: string; host: string; data: string }) => {
    const app = await createApp({ data: openDataFolder(data), env: process.env });
    console.log(`The app is at ${await app.listen({ port: Number(port), host })}`);
  });

await program.parseAsync();
