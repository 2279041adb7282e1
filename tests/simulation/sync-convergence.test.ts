import { afterEach, describe, expect, it, vi } from "vitest";

import { ShardStore } from "@/data/persistence/shard-store";
import { WriteBatch } from "@/data/store/write-batch";

import { ACTIONS, runSimulation } from "./support/run-simulation";
import type { World } from "./support/world";

const SEED_COUNT = 200;

/** Returns the names of the events and the kinds of the notices that occurred. */
async function runSeeds(prepareWorld?: (world: World) => void) {
  const names = new Set();
  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    const { events, devices } = await runSimulation(seed, { prepareWorld });
    events.forEach(({ name }) => names.add(name));
    devices.flatMap(({ readNotices }) => readNotices).forEach(({ kind }) => names.add(kind));
  }
  return [...names];
}

afterEach(() => vi.restoreAllMocks());

describe("three devices of two users under faults", () => {
  it(`converge and account for every payment in ${SEED_COUNT} seeds`, async () => {
    const expectedNames = [
      ...Object.keys(ACTIONS),
      ...["lost_request", "lost_response", "late_request", "late_response", "late_snapshot"],
      ...["kill_at_write", "change_refused", "edit_superseded", "storage_damaged"],
    ];
    expect((await runSeeds()).sort()).toEqual(expectedNames.sort());
  });

  it("repeat a run exactly from its seed", async () => {
    const captureRun = async (seed) => {
      const { events, devices } = await runSimulation(seed);
      return JSON.stringify([events, devices.map(({ disk }) => [...disk.values])]);
    };
    const firstRun = await captureRun(7);
    expect(await captureRun(8)).not.toBe(firstRun);
    expect(await captureRun(7)).toBe(firstRun);
  });
});

describe("the simulation detects a planted fault:", () => {
  it("a duplicate, when a retried upload adds the payment again as addDoc would", async () => {
    const plantDuplicate = ({ server }: World) => {
      const readDocuments = server.readDocuments.bind(server);
      server.readDocuments = (userId, keys) => {
        const documents = readDocuments(userId, keys);
        for (const row of documents.filter((document) => document?.kind === "payment"))
          server.writeDocument("payments", { ...row, id: `${row.id}-retry` });
        return documents;
      };
    };
    await expect(runSeeds(plantDuplicate)).rejects.toThrow(
      /^Seed (\d+) failed; rerun it with `npm run test:simulation -- --seed \1`.\n.* is duplicated/,
    );
  });

  it("a loss, when a save is confirmed before its journal entry is written", async () => {
    const { writeValue } = ShardStore.prototype;
    vi.spyOn(ShardStore.prototype, "writeValue").mockImplementation(async function (key, value) {
      const write = writeValue.call(this, key, value);
      if (key.startsWith("journal/")) write.catch(() => {});
      else await write;
    });
    // A full disk would report this fault as damage instead.
    const removeCapacity = ({ devices }: World) =>
      devices.forEach(({ disk }) => (disk.getUsedSize = () => -Infinity));
    await expect(runSeeds(removeCapacity)).rejects.toThrow("is lost without a notice");
  });

  it("a loss, when a refusal leaves no notice", async () => {
    const { putRecord } = WriteBatch.prototype;
    vi.spyOn(WriteBatch.prototype, "putRecord").mockImplementation(function (table, record) {
      if (record.kind !== "change_refused") putRecord.call(this, table, record);
    });
    await expect(runSeeds()).rejects.toThrow("is lost without a notice");
  });

  it("a divergence, when a pull starts too late", async () => {
    const plantLateCursor = ({ server }: World) => {
      const runQuery = server.runQuery.bind(server);
      server.runQuery = (userId, query) =>
        runQuery(userId, {
          ...query,
          syncedAfter: query.syncedAfter && query.syncedAfter + 300_000,
        });
    };
    await expect(runSeeds(plantLateCursor)).rejects.toThrow("differ from the server's");
  });
});
