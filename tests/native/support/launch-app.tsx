import { AppRegistry } from "react-native";

import { router } from "expo-router";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setLogLevel } from "firebase/firestore";

import { STORAGE_KEY_PREFIX } from "@/data/persistence/account-storage";
import { getReceiptPath } from "@/data/receipts/receipt-files";
import { getCursorId } from "@/data/store/tables";
import { stagePull } from "@/data/sync/stage-pull";
import { toCalendarDate } from "@/domain/calendar-date";
import { userProfileSchema } from "@/domain/schemas/user-profile";
import { createFileServices } from "@/services/files/file-services";

import { buildSampleHousehold } from "../../../dev/sample-data/build-sample-household";
import { TEST_LOGINS } from "../../../dev/test-logins";
import { openTestStore } from "../../support/test-store";

export const { owner } = TEST_LOGINS;
export const RECEIPT = {
  id: "receipt",
  paymentId: `${owner.userId}-utang-1`,
  obligationId: `${owner.userId}-utang`,
  obligationOwnerId: owner.userId,
  uploadedBy: owner.userId,
  sizeBytes: 1,
  chunkCount: 1,
  width: 1,
  height: 1,
  createdAt: 0,
};

/** Writes what a device holds after the owner has signed in and pulled the sample household. */
export async function storeSampleHousehold() {
  const { userId, email, displayName } = owner;
  const recordsByCollection = {
    users: [userProfileSchema.parse({ id: userId, displayName })],
    ...buildSampleHousehold(owner, TEST_LOGINS.partner, toCalendarDate(Date.now())),
    receipts: [RECEIPT],
  };
  const records = Object.entries(recordsByCollection).flatMap(([collection, list]) =>
    list.map((record) => ({ collection, record })),
  );
  const cursors = [{ id: getCursorId("obligations", "ownerId", userId), syncedAfter: Date.now() }];
  const { store } = await openTestStore({ userId, storage: AsyncStorage });
  await store.commitBatch((batch) => stagePull(batch, { records, cursors, recoveredShards: [] }));
  await store.compactJournal();
  await createFileServices().files.writeFile(getReceiptPath(userId, RECEIPT.id), Uint8Array.of(0));
  await AsyncStorage.setItem(`${STORAGE_KEY_PREFIX}session`, JSON.stringify({ userId, email }));
}

/** Runs the pending promises, and the timers of a screen transition. */
const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(500));

/** Loads the production entry, which defines the background task and registers the UI. */
export function loadEntry() {
  jest.spyOn(AppRegistry, "registerComponent");
  // Firestore logs an error when it cannot reach the backend.
  setLogLevel("silent");
  jest.requireActual("../../../index");
}

export async function renderApp() {
  const App = AppRegistry.registerComponent.mock.calls.find(([name]) => name === "main")[1]();
  await render(<App />);
  await flushUpdates();
}

export async function openRoute(href) {
  await act(() => router.navigate(href));
  await flushUpdates();
}

export async function pressButton(name) {
  await fireEvent.press(screen.getByRole("button", { name }));
  await flushUpdates();
}
