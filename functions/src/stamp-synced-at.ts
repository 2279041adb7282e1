import { FieldValue } from "firebase-admin/firestore";

/** Adds `syncedAt`, without which no device pulls a write. The server never changes `updatedAt`. */
export function stampSyncedAt<Fields extends object>(
  fields: Fields,
): Fields & { syncedAt: FieldValue } {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}
