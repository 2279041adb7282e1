import { describe, expect, it, vi } from "vitest";

import { MemoryStorage } from "../../../tests/support/memory-storage";
import { COMMIT_LOG, ShardStore } from "./shard-store";

vi.mock("@/lib/log-error");

const SHARDS = ["first", "second"];
const buildMutations = (prefix, count) =>
  SHARDS.map((shard) => ({
    shard,
    upserts: Array.from({ length: count }, (_, index) => ({ id: `${prefix}-${index}` })),
  }));
const countRecords = (store) => SHARDS.map((shard) => store.getShard(shard).size);

async function openStore(storage) {
  const store = await ShardStore.open(storage);
  await store.loadShards(SHARDS);
  return store;
}

/** Returns storage with two records per shard: one in a checkpoint and one in the journal. */
async function buildStorage() {
  const storage = new MemoryStorage();
  const store = await openStore(storage);
  await store.writeCheckpoint(buildMutations("a", 1));
  await store.commitMutations(buildMutations("b", 1));
  return storage;
}

describe("ShardStore", () => {
  it("holds exactly the confirmed commits after a kill at any write", async () => {
    for (let writeLimit = 0, isFinished = false; !isFinished; writeLimit++) {
      const storage = new MemoryStorage();
      let writeCount = 0;
      storage.beforeWrite = () => {
        if (writeCount++ >= writeLimit) throw new Error("killed");
      };
      const store = await openStore(storage);
      let confirmedCount = 0;
      // 500 records bypass the journal, so both commit paths run.
      for (const [index, count] of [500, 1, 2, 500, 1].entries()) {
        await store.commitMutations(buildMutations(index, count)).then(
          () => (confirmedCount += count),
          () => undefined,
        );
      }
      isFinished = writeCount <= writeLimit;

      const reopened = await openStore(storage);
      expect(countRecords(reopened)).toEqual([confirmedCount, confirmedCount]);
      expect([...reopened.damagedShards]).toEqual([]);
    }
  });

  it("splits a large shard into well-formed values below Android's limit", async () => {
    const storage = new MemoryStorage();
    const record = { id: "odd", note: "🐦".repeat(300_000) + "₱".repeat(900_000) };
    await (await openStore(storage)).commitMutations([{ shard: "first", upserts: [record] }]);
    for (const value of storage.values.values()) {
      expect(value.isWellFormed()).toBe(true);
      expect(Buffer.byteLength(value)).toBeLessThan(2_000_000);
    }
    expect((await openStore(storage)).getShard("first").get("odd")).toEqual(record);
  });

  it.each([
    ["truncated", '[{"id":'],
    ["of another shape", "[1]"],
    ["missing", undefined],
  ])("reports a shard that is %s until it is recovered, and keeps its value", async (_, text) => {
    const storage = await buildStorage();
    const key = (await storage.getAllKeys()).find((candidate) => candidate.includes("first"));
    if (text) storage.values.set(key, text);
    else storage.values.delete(key);

    await (await openStore(storage)).writeCheckpoint();
    const store = await openStore(storage);
    expect([...store.damagedShards]).toEqual(["first"]);
    await store.writeCheckpoint(buildMutations("a", 1), { recoveredShards: ["first"] });

    const recovered = await openStore(storage);
    expect([...recovered.damagedShards]).toEqual([]);
    expect(countRecords(recovered)).toEqual([2, 2]);
    expect(storage.values.get(key)).toBe(text);
  });

  it.each([
    ["manifest", [2, 2]],
    ["journal/1", [1, 1]],
  ])("keeps what is readable when %s is not", async (key, expectedCounts) => {
    const storage = await buildStorage();
    storage.values.set(key, "{");
    const store = await openStore(storage);
    expect([...store.damagedShards]).toEqual([COMMIT_LOG]);
    expect(countRecords(store)).toEqual(expectedCounts);
  });
});
