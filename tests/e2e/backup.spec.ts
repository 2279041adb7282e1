import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { unzipSync } from "fflate";

import { buildReceipt, buildVoid } from "../support/backup";
import { adminFirestore, createUser, listDocuments, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildPayment } from "../support/records";
import { expect, getButton, getByTestId, getText, signIn, test } from "./support/app";
import {
  backUpNow,
  chooseBackupFile,
  confirmRestore,
  exportBackupFile,
  openBackupScreen,
} from "./support/backup";
import {
  answerDialog,
  chooseMenuAction,
  chooseSheetAction,
  getHistoryRows,
  getRemainingAmount,
  openDetail,
} from "./support/payments";
import { signOut, waitUntilSynced } from "./support/settings";

const FIXTURE = readFileSync("tests/fixtures/backup-v1.zip");
const JPEG = unzipSync(FIXTURE)["receipts/receipt-1.jpg"];

/** Seeds two debts that total ₱11,000 after a payment on each; the card's payment has a receipt. */
async function seedAccount() {
  const user = await createUser();
  const card = buildObligation(user.userId, { name: "Credit card" });
  const loan = buildObligation(user.userId, { startBalance: 500_000 });
  const payment = buildPayment(card, { amount: 300_000 });
  const receipt = buildReceipt(payment, JPEG);
  await seedRecords({
    obligations: [card, loan],
    payments: [payment, buildPayment(loan)],
    receipts: [receipt],
  });
  await adminFirestore
    .doc(`receipts/${receipt.id}/chunks/0`)
    .set({ data: Buffer.from(JPEG).toString("base64") });
  return { user, card, loan, payment, receipt };
}

async function deleteObligations(page, obligations) {
  for (const obligation of obligations) {
    await openDetail(page, obligation);
    await chooseMenuAction(page, "Delete");
    await answerDialog(page, "Delete");
    await expect(getText(page, `${obligation.name} deleted`)).toBeVisible();
  }
}

async function expectRestoredAccount(page, card) {
  await page.goto("/");
  await waitUntilSynced(page);
  await openDetail(page, card);
  await expect(getRemainingAmount(page)).toHaveText("₱7,000");
  const paymentRow = getHistoryRows(page).filter({ hasText: "₱3,000", hasNotText: "Undone" });
  await expect(paymentRow.locator("img").last()).toHaveJSProperty("naturalWidth", 60);
}

test("acceptance 12: a cloud backup restores deleted debts and their payments on both devices", async ({
  page,
  openDevice,
}) => {
  const { user, card, loan } = await seedAccount();
  const secondPage = await openDevice();
  await Promise.all([signIn(page, user), signIn(secondPage, user)]);
  await openBackupScreen(page);
  await backUpNow(page);
  await deleteObligations(page, [card, loan]);
  await expect(getText(secondPage, "Add your first debt or bill")).toBeVisible();

  await openBackupScreen(secondPage);
  await getByTestId(secondPage, "cloud-backup").click();
  await expect(secondPage.getByRole("dialog")).toContainText(/Jan 7, 2027, 10:\d\d AM/);
  await expect(getByTestId(secondPage, /^backup-count-/)).toHaveText(["2", "2", "1", "0", "0"]);
  await confirmRestore(secondPage);

  await expect(getByTestId(page, "total-owed")).toHaveText("₱11,000");
  await Promise.all([expectRestoredAccount(page, card), expectRestoredAccount(secondPage, card)]);
});

test("acceptance 12: a file restores offline, with a receipt that only it holds, on both devices", async ({
  page,
  context,
  openDevice,
}) => {
  const { user, card, loan, payment, receipt } = await seedAccount();
  const secondPage = await openDevice();
  await Promise.all([signIn(page, user), signIn(secondPage, user)]);
  await openBackupScreen(page);
  const zipBytes = await exportBackupFile(page);
  await seedRecords({ payments: [buildVoid(payment)] });
  await deleteObligations(page, [card, loan]);
  await adminFirestore.doc(`receipts/${receipt.id}/chunks/0`).delete();
  await expect(getText(secondPage, "Add your first debt or bill")).toBeVisible();

  await waitUntilSynced(page);
  await context.setOffline(true);
  await getButton(page, /Backup and restore/).click();
  await expect(getText(page, "Connect to see your cloud backups.")).toBeVisible();
  await chooseBackupFile(page, zipBytes);
  await confirmRestore(page);
  await context.setOffline(false);

  await expect(getText(page, "None yet")).toBeVisible();
  await expect(getByTestId(secondPage, "total-owed")).toHaveText("₱11,000");
  const restoredChunk = adminFirestore.doc(`receipts/restore-1-${receipt.id}/chunks/0`);
  await expect.poll(async () => (await restoredChunk.get()).exists).toBe(true);
  await Promise.all([expectRestoredAccount(page, card), expectRestoredAccount(secondPage, card)]);
});

test("a restore refuses bad files, names the shares that end, and can be undone until sign-out", async ({
  page,
}) => {
  const { user } = await seedAccount();
  await signIn(page, user);
  await openBackupScreen(page);
  const zipBytes = await exportBackupFile(page);
  const obligation = buildObligation(user.userId, { name: "Tuition" });
  const share = {
    id: randomUUID(),
    obligationId: obligation.id,
    obligationName: obligation.name,
    ownerId: user.userId,
    ownerName: "Maria",
    memberEmail: "jose@example.com",
    role: "viewer",
    status: "pending",
    createdAt: 1,
  };
  await seedRecords({ obligations: [obligation], shares: [share] });
  const countServerObligations = async () =>
    (await listDocuments("obligations", "ownerId", user.userId)).filter(({ deleted }) => !deleted)
      .length;

  for (const [bytes, cause] of [
    [zipBytes.subarray(0, -40), "couldn't be unzipped"],
    [FIXTURE, "belongs to another account"],
  ]) {
    await chooseBackupFile(page, bytes);
    await expect(
      page.getByRole("alertdialog", { name: "This backup can't be restored" }),
    ).toContainText(cause);
    await answerDialog(page, "Close");
  }
  await chooseBackupFile(page, zipBytes);
  await expect(page.getByRole("dialog")).toContainText("Tuition, with jose@example.com");
  await chooseSheetAction(page, "Cancel");
  await expect(getButton(page, "Undo restore")).toBeHidden();

  await chooseBackupFile(page, zipBytes);
  await confirmRestore(page);
  await expect.poll(countServerObligations).toBe(2);
  await openBackupScreen(page);
  await getButton(page, "Undo restore").click();
  await chooseSheetAction(page, "Undo restore");
  await expect.poll(countServerObligations).toBe(3);

  const listFileUrls = () =>
    page.evaluate(async () =>
      (await (await caches.open("siloy-files")).keys()).map(({ url }) => url),
    );
  expect(await listFileUrls()).toContainEqual(expect.stringContaining("safety-copies"));
  await getButton(page, "Back").click();
  await waitUntilSynced(page);
  await signOut(page);
  expect(await listFileUrls()).toEqual([]);
});
