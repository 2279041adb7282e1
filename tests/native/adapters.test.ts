import { addNetworkStateListener } from "expo-network";

import { inMemoryPersistence } from "firebase/auth";
import { Bytes, runTransaction } from "firebase/firestore";

import { LIMITS } from "@/domain/limits";
import { createCoreServices } from "@/services/create-core-services";
import { createFileServices } from "@/services/files/file-services";
import { createFirebaseClient } from "@/services/firebase/firebase-client";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("firebase/firestore", () => ({
  ...jest.requireActual("firebase/firestore"),
  runTransaction: jest.fn(),
}));

const { chunkStore, deviceEvents } = createCoreServices(
  createFirebaseClient({ projectId: "demo-siloy", apiKey: "test" }, inMemoryPersistence),
);

it("round-trips a full chunk through the React Native build of Firestore", async () => {
  const valuesByPath = new Map();
  // The SDK receives a `Bytes` value as base64 and decodes it with this function.
  const decodeValue = (value) =>
    value instanceof Bytes ? Bytes.fromBase64String(value.toBase64()) : value;
  runTransaction.mockImplementation((_firestore, operation) =>
    operation({
      set: ({ path }, { data }) => valuesByPath.set(path, data),
      get: async ({ path }) => ({
        exists: () => true,
        get: () => decodeValue(valuesByPath.get(path)),
      }),
    }),
  );
  const key = { collection: "receipts", id: "receipt" };
  const bytes = Uint8Array.from({ length: LIMITS.chunkBytes + 1 }, (_, index) => index % 257);

  await chunkStore.uploadChunks(key, bytes);
  expect(Buffer.compare(await chunkStore.downloadChunks(key, 2), bytes)).toBe(0);
});

it("reports a change of network, but not a repetition of its state", () => {
  const listener = jest.fn();
  deviceEvents.subscribeToConnectivity(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  for (const type of ["WIFI", "WIFI", "CELLULAR", "NONE", "NONE", "CELLULAR"])
    emitState({ type, isConnected: type !== "NONE", isInternetReachable: type !== "NONE" });
  expect(listener.mock.calls.flat()).toEqual([true, true, false, true]);
});

it("replaces, lists and deletes a private file", async () => {
  const { files } = createFileServices();
  await files.writeFile("receipts/a.jpg", Uint8Array.of(1, 2, 3));
  await files.writeFile("receipts/a.jpg", Uint8Array.of(4));
  expect([...(await files.readFile("receipts/a.jpg"))]).toEqual([4]);
  expect(await files.listFiles("receipts")).toEqual(["a.jpg"]);

  await files.deleteFile("receipts/a.jpg");
  expect(await files.readFile("receipts/a.jpg")).toBeNull();
});
