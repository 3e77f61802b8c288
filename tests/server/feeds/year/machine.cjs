// Preloaded into the server and its jobs: a clock and a disk that the simulation controls.
const childProcess = require("node:child_process");
const { EventEmitter } = require("node:events");
const fs = require("node:fs");
const { syncBuiltinESMExports } = require("node:module");
const timers = require("node:timers/promises");

/** `fullFor` is a part of the paths that cannot be written, or null. */
let machine = JSON.parse(process.env.SIMULATED_MACHINE);

const startedAt = machine.now;
const elapsed = performance.now.bind(performance);
performance.now = () => elapsed() + machine.now - startedAt;
Date.now = () => machine.now;
globalThis.Date = new Proxy(Date, {
  construct: (real, given, kind) =>
    Reflect.construct(real, given.length > 0 ? given : [machine.now], kind),
});

const { writeFileSync } = fs;
const { writeFile } = fs.promises;
function failIfFull(path) {
  if (machine.fullFor === null || !String(path).includes(machine.fullFor)) return;
  writeFileSync(path, "cut");
  const error = new Error("ENOSPC: no space left on device, write");
  throw Object.assign(error, { code: "ENOSPC", syscall: "write" });
}
fs.writeFileSync = (path, ...rest) => failIfFull(path) ?? writeFileSync(path, ...rest);
fs.promises.writeFile = async (path, ...rest) => failIfFull(path) ?? writeFile(path, ...rest);

const isServer = process.argv.includes("serve");
if (isServer) {
  const LONG_PAUSE_MS = 30_000;
  const { setTimeout: sleep } = timers;
  let wake;
  let request;
  timers.setTimeout = (ms, ...rest) => {
    if (ms < LONG_PAUSE_MS) return sleep(ms, ...rest);
    process.send("idle");
    return new Promise((resolve) => (wake = resolve));
  };
  AbortSignal.timeout = () => (request = new AbortController()).signal;
  process.on("message", (order) => {
    if (order === "time out") return request.abort();
    if (order === "weigh") {
      globalThis.gc();
      return process.send(process.memoryUsage());
    }
    machine = order;
    process.env.SIMULATED_MACHINE = JSON.stringify(machine);
    wake();
  });
  process.on("disconnect", () => process.exit());
}

// On grids this small, starting a process is nine tenths of a job. So a long run keeps one for all.
if (machine.reusesJobs && isServer) {
  const { fork } = childProcess;
  let worker;
  childProcess.fork = (...given) => {
    worker ??= fork(...given);
    const job = new EventEmitter();
    job.send = (request) => worker.send({ ...request, machine });
    worker.removeAllListeners("message");
    worker.on("message", (news) => job.emit(news === "ended" ? "close" : "message", news));
    return job;
  };
} else if (machine.reusesJobs) {
  process.exit = () => process.send("ended");
  process.once = (event, listener) =>
    process.on(event, (request) => {
      machine = request.machine;
      listener(request);
    });
}
syncBuiltinESMExports();
