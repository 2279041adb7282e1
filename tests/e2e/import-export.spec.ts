import { LIMITS } from "@/domain/limits";

import { createUser, listDocuments, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildPayment } from "../support/records";
import { expect, getButton, getByTestId, getText, signIn, test } from "./support/app";
import {
  chooseCsvFile,
  confirmImport,
  exportCsvFile,
  openImportExport,
} from "./support/import-export";
import { answerDialog } from "./support/payments";
import { setNotificationPermissions } from "./support/reminders";
import { waitUntilSynced } from "./support/settings";

const HOME_MADE_SHEET = `Mga utang;;
Pangalan;Pila;Takdang petsa
Kuryente;₱3,105.80;03/02
Utang kay Niña;P10,000;
Ticket;USD 90;
TOTAL;13,105.80;`;

async function previewHomeMadeSheet(page) {
  await chooseCsvFile(page, HOME_MADE_SHEET);
  await getButton(page, /^Pila/).click();
  await page.getByRole("radio", { name: "Amount" }).click();
  await expect(getText(page, "Which date is 03/02?")).toBeVisible();
  await expect(getButton(page, /^Import \d/)).toBeHidden();
  await page.getByRole("radio", { name: "Feb 3, 2027 (day first)" }).click();
  await page.getByRole("radio", { name: "Already past" }).click();
  await expect(getByTestId(page, "import-addition").first()).toContainText("Feb 3, 2026");
  await page.getByRole("radio", { name: "Closest to today" }).click();
}

test("imports a home-made sheet once, although two devices import it", async ({
  page,
  openDevice,
}) => {
  const user = await createUser();
  const offlinePage = await openDevice();
  for (const device of [page, offlinePage]) {
    await signIn(device, user);
    await setNotificationPermissions(device, { status: "undetermined" });
    await waitUntilSynced(device);
    await openImportExport(device);
  }
  await offlinePage.context().setOffline(true);

  await chooseCsvFile(page, Buffer.from(HOME_MADE_SHEET, "latin1"));
  await expect(getText(page, /Save As, CSV UTF-8/)).toBeVisible();
  await chooseCsvFile(page, Buffer.alloc(LIMITS.csvBytes + 1));
  await expect(getText(page, /larger than 5 MB/)).toBeVisible();

  for (const device of [page, offlinePage]) {
    await previewHomeMadeSheet(device);
    await expect(getByTestId(device, "import-error")).toHaveText([
      /Line 5 · Amount“USD 90” is in USD/,
    ]);
    await expect(getText(device, "You owe ₱13,105.80 on these")).toBeVisible();
    await confirmImport(device, 2);
    await answerDialog(device, "Not now");
    await expect(getByTestId(device, "obligation-row")).toHaveText([
      /Kuryente₱3,105.80.*Feb 3/,
      /Utang kay Niña₱10,000/,
    ]);
    await device.context().setOffline(false);
    await waitUntilSynced(device);
  }
  expect(await listDocuments("obligations", "ownerId", user.userId)).toHaveLength(2);
  expect(await listDocuments("reminders", "userId", user.userId)).toMatchObject([
    { firstAt: "2027-02-01T09:00" },
  ]);
});

test("exports files that add nothing to their account and the same balance to another", async ({
  page,
  openDevice,
}) => {
  const [user, otherUser] = await Promise.all([createUser(), createUser()]);
  const loan = buildObligation(user.userId, {
    name: "=SUM(A1)",
    notes: "₱500 kay Niña",
    type: "monthly_interest",
    interestRatePct: 5,
    dueDate: "2026-12-15",
  });
  await seedRecords({ obligations: [loan], payments: [buildPayment(loan, { method: "gcash" })] });
  await signIn(page, user);
  await openImportExport(page);

  expect(await exportCsvFile(page, /Export payments/)).toContain(
    `2027-01-05,"'=SUM(A1)",,I owe,Payment,1000.00,PHP,GCash`,
  );
  const exportedText = await exportCsvFile(page, /Export debts and bills/);
  expect(exportedText).toContain("₱500 kay Niña");
  await chooseCsvFile(page, exportedText);
  await expect(getText(page, "Nothing new to add")).toBeVisible();
  await expect(getByTestId(page, "import-duplicate")).toHaveCount(1);

  const otherPage = await openDevice();
  await signIn(otherPage, otherUser);
  await openImportExport(otherPage);
  await chooseCsvFile(otherPage, exportedText);
  await confirmImport(otherPage, 1);
  await expect(getByTestId(otherPage, "obligation-row")).toHaveText([
    /[^']=SUM\(A1\)₱9,500.*Feb 15/,
  ]);
  await waitUntilSynced(otherPage);
  expect(await listDocuments("payments", "recordedBy", otherUser.userId)).toMatchObject([
    { amount: 100_000, origin: "import" },
  ]);
});
