import { STORAGE_KEY_PREFIX } from "@/data/persistence/account-storage";
import { type PinRecord, pinRecordSchema } from "@/domain/pin/pin-policy";
import { logError } from "@/lib/log-error";
import type { Services } from "@/services/services";

export interface PinStorage {
  /** Resolves to null only when no PIN is set; rejects when the record is unreadable or lost. */
  readRecord(): Promise<PinRecord | null>;
  writeRecord(record: PinRecord): Promise<void>;
  removeRecord(): Promise<void>;
}

/**
 * Keeps the PIN record of `userId` in secure storage. Android reports a value that it cannot decrypt
 * as absent, so a marker in ordinary storage distinguishes a lost record from an account without PIN.
 */
export function createPinStorage(
  userId: string,
  { secureStorage, storage }: Pick<Services, "secureStorage" | "storage">,
): PinStorage {
  const recordKey = `siloy.pin.${userId}`;
  const markerKey = `${STORAGE_KEY_PREFIX}pin-markers/${userId}`;
  return {
    async readRecord() {
      const text = await secureStorage.getItem(recordKey);
      if (text !== null) return pinRecordSchema.parse(JSON.parse(text));
      if ((await storage.getItem(markerKey)) === null) return null;
      throw new Error(`${markerKey} is set, but secure storage has no value for ${recordKey}`);
    },
    async writeRecord(record) {
      await secureStorage.setItem(recordKey, JSON.stringify(record));
      await storage
        .setItem(markerKey, "true")
        .catch((error) => logError(`Writing ${markerKey}`, error));
    },
    async removeRecord() {
      await storage.multiRemove([markerKey]);
      await secureStorage.removeItem(recordKey);
    },
  };
}
