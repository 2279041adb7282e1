import { randomUUID } from "node:crypto";

import { Timestamp } from "firebase-admin/firestore";
import { beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";

import { recordPayment } from "@/data/commands/record-payment";
import { Session } from "@/data/session/session";
import { ACCOUNT_WORKERS } from "@/root/account-workers";
import { createFirestorePushQueue } from "@/services/notifications/push-queue";

import { DATASET_SIZES, generateDataset } from "../../bench/support/datasets";
import { indexes } from "../../firestore.indexes.json";
import { createFunctions } from "../../functions/src/create-functions";
import { adminFirestore, createUser, serverDependencies } from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";
import { createMemoryFiles } from "../support/memory-files";
import { MemoryScheduler } from "../support/memory-scheduler";
import { MemoryStorage } from "../support/memory-storage";
import { buildPayment } from "../support/records";
import { buildBill } from "../support/shared-obligations";
import {
  countRuleLookups,
  listNeededIndexes,
  resetRuleCoverage,
  runWithoutTriggers,
} from "./support/emulator-api";
import { instrumentAdminSdk, operationCounts, resetCounts } from "./support/operation-counter";

vi.mock("firebase/firestore", async (importOriginal) =>
  (await import("./support/operation-counter")).instrumentClientSdk(await importOriginal()),
);
vi.mock("react-native", () => ({}));
vi.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));
vi.mock("@/styles/apply-appearance", () => ({}));

const DAY_MS = 86_400_000;
const SHARED_COUNT = 10;
const { obligationCount, paymentCount } = DATASET_SIZES.medium;
const ROW_COUNT = paymentCount / obligationCount;
const WAIT_OPTIONS = { timeout: 100_000 };

const functions = createFunctions(serverDependencies);
const storage = new MemoryStorage();
let launchCount = 0;
let user, ownBill, sharedBills;

/** Seeds the `medium` account and the bills shared with it, as last written a day ago. */
async function seedAccount() {
  const [owner, member] = [await createUser(), await createUser()];
  const dataset = generateDataset("medium", member.userId);
  const access = { memberIds: [member.userId], payerIds: [member.userId] };
  const bills = Array.from({ length: SHARED_COUNT }, () => buildBill(owner.userId, access));
  dataset.obligations.push(...bills);
  for (const bill of bills)
    dataset.payments.push(...Array.from({ length: ROW_COUNT }, () => buildPayment(bill)));

  const syncedAt = Timestamp.fromMillis(Date.now() - DAY_MS);
  const batch = adminFirestore.batch();
  for (const [collection, records] of Object.entries(dataset)) {
    for (const record of records)
      batch.set(adminFirestore.doc(`${collection}/${record.id}`), { ...record, syncedAt });
  }
  await runWithoutTriggers(() => batch.commit());
  await serverDependencies.pushGateway.registerDevice(owner.userId, randomUUID());
  [user, ownBill, sharedBills] = [member, dataset.obligations[0], bills];
}

/** Starts the session with all of the app's workers. Callables run in this process, to be counted. */
async function launchApp() {
  const clockOffsetMs = launchCount++ * DAY_MS;
  const backend = await connectClient(user);
  const auth = { uid: user.userId, token: { email: user.email, email_verified: true } };
  const callFunction = vi.fn(({ name }, data) => functions[name].run({ auth, data }));
  const pushQueue = createFirestorePushQueue(backend.firebase.firestore);
  vi.spyOn(pushQueue, "subscribeToMessages");
  vi.spyOn(pushQueue, "deleteMessage");
  const workers = [];
  const session = new Session(
    {
      ...backend,
      ...createMemoryFiles(),
      storage,
      callFunction,
      pushQueue,
      secureStorage: new MemoryStorage(),
      notificationScheduler: new MemoryScheduler(),
      deviceEvents: { subscribeToActivity: () => vi.fn(), subscribeToConnectivity: () => vi.fn() },
      createId: randomUUID,
      getCurrentTime: () => Date.now() + clockOffsetMs,
    },
    ACCOUNT_WORKERS.map(
      (startWorker, index) => (account) => (workers[index] = startWorker(account)),
    ),
  );
  await session.resume();
  if (!session.state.getState().account) await session.signIn(user.email, user.password);
  const { account } = session.state.getState();
  const closeApp = () => {
    [account.sync, ...workers.splice(0)].forEach((worker) => worker.stop());
    return account.store.close();
  };
  onTestFinished(closeApp);

  await vi.waitFor(() => {
    expect(callFunction).toHaveResolved();
    expect(callFunction).toHaveResolvedTimes(callFunction.mock.calls.length);
    expect(pushQueue.subscribeToMessages).toHaveBeenCalled();
  }, WAIT_OPTIONS);
  expect(account.store.getState().items).toHaveLength(obligationCount + SHARED_COUNT);
  return { account, pushQueue, closeApp };
}

/** Launches the app on the day after a completed pull, and counts from that launch on. */
async function relaunchApp() {
  if (launchCount === 0) await (await launchApp()).closeApp();
  await resetRuleCoverage();
  resetCounts();
  return launchApp();
}

beforeAll(async () => {
  await seedAccount();
  instrumentAdminSdk();
});

describe("reopening an unchanged medium account", () => {
  it("reads at most 20 documents, plus 3 per shared obligation", async () => {
    await relaunchApp();
    const { appReads, functionReads } = operationCounts;
    const lookupPaths = new Set((await countRuleLookups()).keys());
    expect(appReads + functionReads + lookupPaths.size).toBeLessThanOrEqual(20 + 3 * SHARED_COUNT);
    expect(operationCounts).toEqual({
      appReads: 10 + 2 * SHARED_COUNT,
      appWrites: 1,
      functionReads: 2,
      functionWrites: 0,
    });
    // The registration's write checks the tombstone, and the query of a shared bill's rows checks the bill.
    expect(lookupPaths).toEqual(
      new Set([
        `deletedAccounts/${user.userId}`,
        ...sharedBills.map(({ id }) => `obligations/${id}`),
      ]),
    );
  });

  it("needs only composite indexes that firestore.indexes.json declares", async () => {
    // The first launch stores the cursors of the shared receipts, and the second resumes from them.
    for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
      const { account, closeApp } = await relaunchApp();
      account.sync.followReceipts();
      expect(await account.sync.syncNow(WAIT_OPTIONS.timeout)).toBe(true);
      await closeApp();
    }
    const isCursorIndex = ({ fields }) => fields.some(({ fieldPath }) => fieldPath === "syncedAt");
    const neededIndexes = (await listNeededIndexes()).filter(isCursorIndex);
    expect(new Set(neededIndexes)).toEqual(new Set(indexes.filter(isCursorIndex)));
  });
});

describe(`a payment on a bill with ${ROW_COUNT} rows`, () => {
  it.each([
    { kind: "unshared", pushCount: 1 },
    { kind: "shared", pushCount: 3 },
  ])("has a known cost when the bill is $kind", async ({ kind, pushCount }) => {
    const bill = kind === "shared" ? sharedBills[0] : ownBill;
    const { account, pushQueue } = await relaunchApp();
    const previousLookups = await countRuleLookups();
    resetCounts();
    const payment = { id: randomUUID(), amount: bill.startBalance, paidOn: "2027-01-07" };
    await recordPayment(account, bill.id, payment);
    // The upload's read, the listener's echo and the push; the row and the deletion of the push.
    await vi.waitFor(() => {
      expect(pushQueue.deleteMessage).toHaveResolved();
      expect(operationCounts).toMatchObject({ appReads: 3, appWrites: 2 });
    }, WAIT_OPTIONS);
    // On any write, the emulator also evaluates the rules of listeners whose results are unchanged.
    const isOtherBill = (path) => sharedBills.some(({ id }) => id !== bill.id && path.endsWith(id));
    const lookupPaths = [...(await countRuleLookups())].flatMap(([path, count]) =>
      count > (previousLookups.get(path) ?? 0) && !isOtherBill(path) ? path : [],
    );
    expect(lookupPaths.sort()).toEqual([
      `deletedAccounts/${user.userId}`,
      `obligations/${bill.id}`,
    ]);

    // The emulator ran the trigger in another process, so it is run here again to be counted.
    const data = await adminFirestore.doc(`payments/${payment.id}`).get();
    resetCounts();
    await functions.pushPaymentCreated.run({ data });
    // The obligation, its rows and each push's devices; each push's message and delivery record.
    expect(operationCounts).toMatchObject({
      functionReads: 1 + (ROW_COUNT + 1) + pushCount,
      functionWrites: 2 * pushCount,
    });
  });
});
