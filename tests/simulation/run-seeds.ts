// Usage: run-seeds.ts [--count N] [--first-seed N] | --seed N
import cluster from "node:cluster";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

import { z } from "zod";

import { runSimulation } from "./support/run-simulation";

const { values: options } = parseArgs({
  options: {
    seed: { type: "string" },
    "first-seed": { type: "string", default: "1" },
    count: { type: "string", default: "10000" },
  },
});

function parseOption(name: keyof typeof options) {
  const { data } = z.coerce.number().int().positive().safeParse(options[name]);
  if (!data) throw new Error(`--${name} must be a positive integer, got "${options[name]}"`);
  return data;
}

/** Runs one seed and prints its events. */
async function traceSeed(seed: number) {
  let events = [];
  await runSimulation(seed, { prepareWorld: (world) => (events = world.events) }).finally(() => {
    for (const { elapsedMs, deviceName, name } of events)
      console.log(`${String(elapsedMs).padStart(9)} ms  ${deviceName}  ${name}`);
  });
  console.log(`Seed ${seed} passed.`);
}

/** Divides the seeds among one process per core, since a run replaces the global timers. */
async function runSeeds(firstSeed: number, seedCount: number) {
  const workerCount = availableParallelism();
  if (cluster.worker) {
    for (let index = cluster.worker.id - 1; index < seedCount; index += workerCount)
      await runSimulation(firstSeed + index).catch((error) => reportFailure(error.message));
    cluster.worker.disconnect();
    return;
  }
  const startTime = performance.now();
  const exits = await Promise.all(
    Array.from({ length: workerCount }, () => once(cluster.fork(), "exit")),
  );
  const summary = `${seedCount} seeds ran in ${Math.round((performance.now() - startTime) / 1000)} s`;
  if (exits.every(([exitCode]) => exitCode === 0)) console.log(`${summary} and passed.`);
  else reportFailure(`${summary}, with the failures above.`);
}

function reportFailure(failure: unknown) {
  console.error(failure);
  process.exitCode = 1;
}

Promise.try(() =>
  options.seed === undefined
    ? runSeeds(parseOption("first-seed"), parseOption("count"))
    : traceSeed(parseOption("seed")),
).catch(reportFailure);
