import { logError } from "@/lib/log-error";
import type { KeyValueStorage } from "@/services/key-value-storage";

import {
  MANIFEST_KEY,
  findLatestGenerations,
  getJournalKey,
  getShardPrefix,
  listJournalSequences,
  listPartKeys,
  listReferencedKeys,
} from "./account-storage";
import {
  MAXIMUM_VALUE_LENGTH,
  type Manifest,
  type ShardMutation,
  type StoredRecord,
  journalEntrySchema,
  manifestSchema,
  parseStoredValue,
  recordListSchema,
  serializeManifest,
  splitIntoParts,
} from "./storage-format";

/** The name under which a lost manifest or journal entry is reported as damage. */
export const COMMIT_LOG = "commitLog";

/**
 * About as many records as fit one value, at 500 characters each. A commit with more bypasses the
 * journal, so that they are serialised once.
 */
const MAXIMUM_JOURNAL_RECORD_COUNT = MAXIMUM_VALUE_LENGTH / 500;

type ShardContent = Map<string, StoredRecord>;

interface CheckpointOptions {
  /** Damaged shards whose content is complete once the mutations are applied. */
  recoveredShards?: readonly string[];
  /** Discards everything but the mutations, quarantined values included. */
  isReplacement?: boolean;
}

function applyMutation(
  content: ShardContent,
  { upserts, removedIds }: Partial<ShardMutation>,
): void {
  upserts?.forEach((record) => content.set(record.id, record));
  removedIds?.forEach((id) => content.delete(id));
}

/**
 * Named sets of records over a key-value store, with atomic commits across shards. A small commit is
 * one journal entry. A checkpoint writes changed shards under new keys and then switches the
 * manifest to them. Either way one `setItem` is the commit point. Callers serialise all writes.
 */
export class ShardStore {
  readonly damagedShards: Set<string>;
  /** Called when loading a shard finds it unreadable. */
  onDamage: () => void = () => undefined;

  private readonly contents = new Map<string, ShardContent>();
  private readonly activeLoads = new Map<string, Promise<void>>();
  /** Journal mutations of shards that are not loaded yet. */
  private readonly deferredMutations = new Map<string, ShardMutation[]>();
  private readonly dirtyShards = new Set<string>();
  private readonly quarantinedKeys: Set<string>;
  private lastSequence: number;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keys: Set<string>,
    private manifest: Manifest,
  ) {
    this.damagedShards = new Set(manifest.damagedShards);
    this.quarantinedKeys = new Set(manifest.quarantinedKeys);
    this.lastSequence = manifest.journalSequence;
  }

  static async open(storage: KeyValueStorage): Promise<ShardStore> {
    const [keys, manifestText] = await Promise.all([
      storage.getAllKeys(),
      storage.getItem(MANIFEST_KEY),
    ]);
    let manifest = parseStoredValue(manifestText, manifestSchema);
    if (!manifest) {
      const generations = findLatestGenerations(keys);
      const damagedShards = Object.keys(generations).length > 0 ? [COMMIT_LOG] : [];
      manifest = { journalSequence: 0, generations, damagedShards, quarantinedKeys: [] };
    }
    const store = new ShardStore(storage, new Set(keys), manifest);
    await store.replayJournal(
      listJournalSequences(keys).filter((sequence) => sequence > store.lastSequence),
    );
    return store;
  }

  get journalLength(): number {
    return this.lastSequence - this.manifest.journalSequence;
  }

  get isDirty(): boolean {
    return this.dirtyShards.size > 0;
  }

  async loadShards(shards: Iterable<string>): Promise<void> {
    const loads: Promise<void>[] = [];
    for (const shard of shards) {
      if (this.contents.has(shard)) continue;
      const generation = this.manifest.generations[shard];
      if (generation === undefined) {
        this.initializeShard(shard, []);
        continue;
      }
      const load =
        this.activeLoads.get(shard) ??
        this.readShard(shard, generation).finally(() => this.activeLoads.delete(shard));
      this.activeLoads.set(shard, load);
      loads.push(load);
    }
    await Promise.all(loads);
  }

  /** Returns the live content of a loaded shard; later commits mutate it. */
  getShard<Value extends StoredRecord>(shard: string): ReadonlyMap<string, Value> {
    const content = this.contents.get(shard);
    if (!content) throw new Error(`Shard "${shard}" is not loaded`);
    return content as Map<string, Value>;
  }

  /** Durably applies `mutations` to loaded shards. On rejection nothing has changed. */
  async commitMutations(mutations: readonly ShardMutation[]): Promise<void> {
    const recordCount = mutations.reduce((count, { upserts }) => count + (upserts?.length ?? 0), 0);
    const text = recordCount <= MAXIMUM_JOURNAL_RECORD_COUNT ? JSON.stringify(mutations) : null;
    if (text === null || text.length > MAXIMUM_VALUE_LENGTH) return this.writeCheckpoint(mutations);
    await this.writeValue(getJournalKey(this.lastSequence + 1), text);
    this.lastSequence++;
    this.stageMutations(mutations);
  }

  /** Applies `mutations` in memory only; the next checkpoint persists them. For disposable data. */
  stageMutations(mutations: readonly ShardMutation[]): void {
    for (const mutation of mutations) {
      applyMutation(this.getShard(mutation.shard) as ShardContent, mutation);
      this.dirtyShards.add(mutation.shard);
    }
  }

  /** Folds the journal and `mutations` into the shards. On rejection nothing has changed. */
  async writeCheckpoint(
    mutations: readonly ShardMutation[] = [],
    { recoveredShards = [], isReplacement = false }: CheckpointOptions = {},
  ): Promise<void> {
    const carriedShards = isReplacement ? [] : [...this.dirtyShards];
    await this.loadShards(carriedShards);
    const nextContents = new Map<string, ShardContent>();
    for (const mutation of [...carriedShards.map((shard) => ({ shard })), ...mutations]) {
      const content =
        nextContents.get(mutation.shard) ??
        new Map(isReplacement ? [] : this.getShard(mutation.shard));
      applyMutation(content, mutation);
      nextContents.set(mutation.shard, content);
    }

    // Without a manifest, `open` would adopt the shards of an interrupted first checkpoint.
    if (!this.keys.has(MANIFEST_KEY))
      await this.writeValue(MANIFEST_KEY, serializeManifest(this.manifest));
    try {
      const generations = await this.writeShards(nextContents);
      const manifest: Manifest = {
        journalSequence: this.lastSequence,
        generations: isReplacement ? generations : { ...this.manifest.generations, ...generations },
        damagedShards: isReplacement
          ? []
          : [...this.damagedShards].filter((shard) => !recoveredShards.includes(shard)),
        quarantinedKeys: isReplacement ? [] : [...this.quarantinedKeys],
      };
      await this.writeValue(MANIFEST_KEY, serializeManifest(manifest));

      this.manifest = manifest;
      recoveredShards.forEach((shard) => this.damagedShards.delete(shard));
      nextContents.forEach((content, shard) => {
        this.contents.set(shard, content);
        this.dirtyShards.delete(shard);
      });
    } finally {
      // After a failure this frees the new generation, which would take a full disk's last space.
      await this.removeUnreferencedValues();
    }
  }

  /** Frees space without a write. A later `open` reports the removed shards as damaged. */
  removeShardsExcept(retainedShards: readonly string[]): Promise<void> {
    return this.removeUnreferencedValues(retainedShards);
  }

  removeAllValues(): Promise<void> {
    return this.removeValues([...this.keys]);
  }

  private async replayJournal(sequences: readonly number[]): Promise<void> {
    const texts = await Promise.all(
      sequences.map((sequence) => this.storage.getItem(getJournalKey(sequence))),
    );
    sequences.forEach((sequence, index) => {
      const mutations = parseStoredValue(texts[index] ?? null, journalEntrySchema);
      if (!mutations) this.quarantinedKeys.add(getJournalKey(sequence));
      if (!mutations || sequence !== this.lastSequence + 1) this.damagedShards.add(COMMIT_LOG);
      this.lastSequence = sequence;
      mutations?.forEach((mutation) => {
        this.dirtyShards.add(mutation.shard);
        this.deferredMutations.set(
          mutation.shard,
          (this.deferredMutations.get(mutation.shard) ?? []).concat(mutation),
        );
      });
    });
  }

  private async readShard(shard: string, generation: number): Promise<void> {
    const partKeys = listPartKeys(this.keys, shard, generation);
    const parts = await Promise.all(partKeys.map((key) => this.storage.getItem(key)));
    const records = parseStoredValue(parts.join(""), recordListSchema);
    this.initializeShard(shard, records ?? []);
    if (records) return;

    partKeys.forEach((key) => this.quarantinedKeys.add(key));
    this.damagedShards.add(shard);
    this.dirtyShards.add(shard);
    this.onDamage();
  }

  /** Sets the content of `shard` to its stored `records` with the journal applied. */
  private initializeShard(shard: string, records: readonly StoredRecord[]): void {
    const content: ShardContent = new Map();
    applyMutation(content, { upserts: records });
    this.deferredMutations.get(shard)?.forEach((mutation) => applyMutation(content, mutation));
    this.deferredMutations.delete(shard);
    this.contents.set(shard, content);
  }

  /** Writes `contents` under an unused generation, and returns that generation for each shard. */
  private async writeShards(
    contents: ReadonlyMap<string, ShardContent>,
  ): Promise<Record<string, number>> {
    const generation =
      Math.max(
        0,
        ...Object.values(findLatestGenerations(this.keys)),
        ...Object.values(this.manifest.generations),
      ) + 1;
    const generations: Record<string, number> = {};
    for (const [shard, content] of contents) {
      generations[shard] = generation;
      const parts = splitIntoParts(JSON.stringify([...content.values()]));
      for (const [index, part] of parts.entries())
        await this.writeValue(getShardPrefix(shard, generation) + index, part);
    }
    return generations;
  }

  /** A failure only defers the removal to the next checkpoint. */
  private async removeUnreferencedValues(retainedShards?: readonly string[]): Promise<void> {
    const liveKeys = new Set(listReferencedKeys(this.keys, this.manifest, retainedShards));
    await this.removeValues([...this.keys].filter((key) => !liveKeys.has(key))).catch((error) =>
      logError("Removing unreferenced storage keys", error),
    );
  }

  private async writeValue(key: string, value: string): Promise<void> {
    await this.storage.setItem(key, value);
    this.keys.add(key);
  }

  private async removeValues(keys: readonly string[]): Promise<void> {
    await this.storage.multiRemove(keys);
    keys.forEach((key) => this.keys.delete(key));
  }
}
