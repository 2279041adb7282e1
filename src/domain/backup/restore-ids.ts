import { LIMITS } from "@/domain/limits";
import { getOriginalRowId } from "@/domain/payments/row-ids";

const RESTORE_PREFIX = "restore-";
const COPY_PREFIX_PATTERN = new RegExp(`^${RESTORE_PREFIX}\\d+-`);
/** Leaves room for the prefix of a copy and for the ids that commands derive from a row's. */
const MAXIMUM_KEY_LENGTH = LIMITS.idLength / 2;
const HASH_MODULUS = 2 ** 45 - 55;
const HASH_LENGTH = HASH_MODULUS.toString(36).length;

/** Returns `id` or, when it is too long, its start followed by a hash of all of it. */
function shortenId(id: string): string {
  if (id.length <= MAXIMUM_KEY_LENGTH) return id;
  let hash = 0;
  for (let index = 0; index < id.length; index++)
    hash = (hash * 131 + id.charCodeAt(index)) % HASH_MODULUS;
  return id.slice(0, MAXIMUM_KEY_LENGTH - HASH_LENGTH) + hash.toString(36);
}

/** Returns the key that a record has in common with every copy that restores made of it. */
export function getLineageKey({ id }: { id: string }): string {
  return shortenId(id.startsWith(RESTORE_PREFIX) ? id.replace(COPY_PREFIX_PATTERN, "") : id);
}

/**
 * Returns a function that reserves `preferredId` if it is available, else the first available
 * `restore-N-key`. Devices with the same records derive the same ids, so their copies merge.
 */
export function createIdAllocator(
  storedRecords: readonly { id: string }[],
): (preferredId: string) => string {
  // An id is available only past the end of its chain of corrections, which must be able to grow.
  const lastIdsByChain = new Map<string, string>();
  const reserveId = (id: string): boolean => {
    const chainId = getOriginalRowId(id);
    const lastId = lastIdsByChain.get(chainId) ?? "";
    const isAvailable = id.length === lastId.length ? id > lastId : id.length > lastId.length;
    if (isAvailable) lastIdsByChain.set(chainId, id);
    return isAvailable;
  };
  storedRecords.forEach(({ id }) => reserveId(id));

  return (preferredId) => {
    let id = preferredId;
    for (let generation = 1; !reserveId(id); generation++)
      id = `${RESTORE_PREFIX}${generation}-${getLineageKey({ id: preferredId })}`;
    return id;
  };
}

export function deriveRestoreVoidId(rowId: string): string {
  return `${RESTORE_PREFIX}void-${shortenId(rowId)}`;
}
