import { randomUUID } from "node:crypto";

import { AccountStore } from "@/data/store/account-store";

import { MemoryStorage } from "./memory-storage";

export const TEST_USER_ID = "test-user";

/** Opens the real account store, without sync. Assign `clock.currentTime` to move its clock. */
export async function openTestStore({
  userId = TEST_USER_ID,
  storage = new MemoryStorage(),
  clock = { currentTime: new Date(2027, 0, 7, 10).getTime() },
} = {}) {
  const store = await AccountStore.open(userId, {
    storage,
    createId: randomUUID,
    getCurrentTime: () => clock.currentTime,
  });
  return { store, storage, clock, userId };
}
