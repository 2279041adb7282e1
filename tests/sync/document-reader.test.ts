import { expect, it } from "vitest";

import { createDocumentReader } from "../../dev/listener-recovery/create-document-reader";
import { TEST_ENDPOINTS } from "../../scripts/lib/endpoints";
import { createUser, seedRecords } from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";
import { buildObligation } from "../support/records";

it("reads what a listener would deliver, as the signed-in user", async () => {
  const user = await createUser();
  const obligation = buildObligation(user.userId);
  await seedRecords({ obligations: [obligation] });
  const { firebase } = await connectClient(user);
  const readDocuments = createDocumentReader(firebase.auth.app, TEST_ENDPOINTS);
  const readOwnDocuments = (collection, field, syncedAfter?) =>
    readDocuments({ collection, field, operator: "==", value: user.userId, syncedAfter });

  expect(await readOwnDocuments("users", "id")).toMatchObject([{ id: user.userId }]);
  expect(await readOwnDocuments("deletedAccounts", "id")).toEqual([]);
  expect(await readOwnDocuments("obligations", "ownerId", 0)).toMatchObject([obligation]);
  expect(await readOwnDocuments("obligations", "ownerId", Date.parse("2100-01-01"))).toEqual([]);
});
