import type { KeyValueStorage } from "@/services/key-value-storage";

import { type Manifest, STORAGE_FORMAT_VERSION } from "./storage-format";

export const STORAGE_KEY_PREFIX = `siloy/v${STORAGE_FORMAT_VERSION}/`;
export const MANIFEST_KEY = "manifest";
const JOURNAL_PREFIX = "journal/";
const SHARD_PREFIX = "shard/";

/** Returns the view of `storage` that holds only the keys of `userId`. */
export function scopeStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  const prefix = `${STORAGE_KEY_PREFIX}accounts/${userId}/`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    async multiRemove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
    },
    async getAllKeys() {
      return (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));
    },
  };
}

export function getJournalKey(sequence: number): string {
  return JOURNAL_PREFIX + sequence;
}

/** Returns the sequence numbers of the journal entries among `keys`, ascending. */
export function listJournalSequences(keys: readonly string[]): number[] {
  return keys
    .filter((key) => key.startsWith(JOURNAL_PREFIX))
    .map((key) => Number(key.slice(JOURNAL_PREFIX.length)))
    .sort((left, right) => left - right);
}

/** Returns the prefix to which the index of each part of the shard is appended. */
export function getShardPrefix(shard: string, generation: number): string {
  return `${SHARD_PREFIX}${shard}/${generation}/`;
}

/** Returns the keys among `keys` that hold the consecutive parts of a shard, in order. */
export function listPartKeys(
  keys: ReadonlySet<string>,
  shard: string,
  generation: number,
): string[] {
  const prefix = getShardPrefix(shard, generation);
  const partKeys: string[] = [];
  while (keys.has(prefix + partKeys.length)) partKeys.push(prefix + partKeys.length);
  return partKeys;
}

/** Returns the keys that `manifest` and the journal need. `shards` restricts the former. */
export function listReferencedKeys(
  keys: ReadonlySet<string>,
  { generations, journalSequence, quarantinedKeys }: Manifest,
  shards?: readonly string[],
): string[] {
  const shardKeys = Object.entries(generations).flatMap(([shard, generation]) =>
    !shards || shards.includes(shard) ? listPartKeys(keys, shard, generation) : [],
  );
  const journalKeys = listJournalSequences([...keys])
    .filter((sequence) => sequence > journalSequence)
    .map(getJournalKey);
  return [MANIFEST_KEY, ...quarantinedKeys, ...shardKeys, ...journalKeys];
}

/** Returns the highest generation of each shard among `keys`, committed or not. */
export function findLatestGenerations(keys: Iterable<string>): Record<string, number> {
  const generations: Record<string, number> = {};
  for (const key of keys) {
    if (!key.startsWith(SHARD_PREFIX)) continue;
    const [, shard = "", generation] = key.split("/");
    generations[shard] = Math.max(generations[shard] ?? 0, Number(generation));
  }
  return generations;
}
