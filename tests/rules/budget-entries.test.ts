import { readFileSync } from "node:fs";

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from "@firebase/rules-unit-testing";
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, setLogLevel } from "firebase/firestore";
import { afterAll, describe, it } from "vitest";

import { buildBudgetEntry } from "../support/records";

setLogLevel("silent");
const environment = await initializeTestEnvironment({
  projectId: "demo-siloy-budget-rules",
  firestore: { rules: readFileSync("firestore.rules", "utf8") },
});
const clients = {
  owner: environment.authenticatedContext("owner").firestore(),
  otherUser: environment.authenticatedContext("otherUser").firestore(),
  anonymous: environment.unauthenticatedContext().firestore(),
};
afterAll(() => environment.cleanup());

const getReference = (client, entry) => doc(clients[client], "budgetEntries", entry.id);
const writeEntry = (client, entry) =>
  setDoc(getReference(client, entry), { ...entry, syncedAt: serverTimestamp() });

/** Stores an entry as its owner and returns its next revision. */
async function createEntry() {
  const entry = buildBudgetEntry("owner");
  await assertSucceeds(writeEntry("owner", entry));
  return { ...entry, updatedAt: entry.updatedAt + 1 };
}

describe("budgetEntries rules", () => {
  it("let the owner read, end and soft-delete an entry, but not remove or transfer it", async () => {
    const entry = await createEntry();
    await assertSucceeds(getDoc(getReference("owner", entry)));
    await assertFails(deleteDoc(getReference("owner", entry)));
    await assertFails(writeEntry("owner", { ...entry, ownerId: "otherUser" }));
    await assertSucceeds(writeEntry("owner", { ...entry, endDate: "2027-01-31", deleted: true }));
  });

  it.each(["otherUser", "anonymous"])("refuse %s", async (client) => {
    const entry = await createEntry();
    await assertFails(getDoc(getReference(client, entry)));
    await assertFails(writeEntry(client, buildBudgetEntry("owner")));
    await assertFails(writeEntry(client, entry));
    await assertFails(writeEntry(client, { ...entry, ownerId: client }));
    await assertFails(deleteDoc(getReference(client, entry)));
  });

  it.each([
    { amount: 0 },
    { amount: 1.5 },
    { frequency: "daily" },
    { kind: "savings" },
    { name: "" },
    { dueDay: 32 },
    { isPremium: true },
  ])("refuse the field %j", (fields) =>
    assertFails(writeEntry("owner", buildBudgetEntry("owner", fields))),
  );
});
