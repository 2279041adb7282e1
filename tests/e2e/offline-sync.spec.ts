import { TEST_ENDPOINTS } from "../../scripts/lib/endpoints";
import { createUser, listDocuments } from "../support/emulator-admin";
import { expect, getButton, getByTestId, getText, openTab, signIn, test } from "./support/app";
import { addObligation, fillObligationForm, saveObligationForm } from "./support/obligation-form";
import {
  chooseMenuAction,
  getHistoryRows,
  getRemainingAmount,
  markPaid,
  openDetail,
  openSeededDetail,
  recordPayment,
} from "./support/payments";

const isBackendUrl = (url) => url.port !== String(TEST_ENDPOINTS.appPort);

async function returnHomeAndSync(page) {
  await getButton(page, "Back").click();
  await expect(getText(page, "All changes synced")).toBeVisible();
}

test("acceptance 9: an obligation added offline reaches a second device", async ({
  page,
  openDevice,
}) => {
  const user = await createUser();
  const secondPage = await openDevice();
  await Promise.all([signIn(page, user), signIn(secondPage, user)]);
  await expect(getText(page, "Add your first debt or bill")).toBeVisible();

  await page.context().setOffline(true);
  await addObligation(page, "water", { amount: "480.50", dueDay: 20 });
  await getButton(page, "Back").click();
  await expect(getByTestId(page, "offline-banner")).toContainText("saved here and will sync later");
  await expect(getText(secondPage, "Add your first debt or bill")).toBeVisible();

  await page.context().setOffline(false);
  await expect(getByTestId(secondPage, "next-due-row")).toHaveText([/Water.*₱480\.50/]);
  await expect(getText(page, "All changes synced")).toBeVisible();
});

for (const [condition, handleRequest] of [
  ["unreachable", (route) => route.abort()],
  ["hanging", () => undefined],
]) {
  test(`with the backend ${condition}, the app restarts signed in and syncs its edits later`, async ({
    page,
  }) => {
    const { obligation } = await openSeededDetail(page, {}, [{}]);
    let isFaulty = true;
    await page.route(isBackendUrl, (route) => (isFaulty ? handleRequest(route) : route.continue()));
    await page.reload();
    await expect(getHistoryRows(page)).toHaveCount(1);
    await recordPayment(page, { amount: "2,500" });
    await page.goto("/");
    await expect(getByTestId(page, "total-owed")).toHaveText("₱6,500");
    await page.clock.fastForward(10_000);
    await expect(getByTestId(page, "offline-banner")).toBeVisible();

    // No connectivity event follows: the timeouts and retries alone must recover.
    isFaulty = false;
    await expect(async () => {
      await page.clock.fastForward(61_000);
      await expect(getText(page, "All changes synced")).toBeVisible({ timeout: 5_000 });
    }).toPass();
    expect(await listDocuments("payments", "obligationId", obligation.id)).toHaveLength(2);
  });
}

test("a payment resent after a lost acknowledgement appears once", async ({ page }) => {
  const { obligation } = await openSeededDetail(page);
  let paymentCommitCount = 0;
  await page.route(/documents:commit/, async (route) => {
    if (!/"update":{"name":"[^"]*\/payments\//.test(route.request().postData()))
      return route.continue();
    paymentCommitCount++;
    await route.fetch();
    await route.abort();
  });
  await recordPayment(page, { amount: "3,000" });
  await returnHomeAndSync(page);

  expect(paymentCommitCount).toBe(1);
  expect(await listDocuments("payments", "obligationId", obligation.id)).toHaveLength(1);
  await expect(getByTestId(page, "total-owed")).toHaveText("₱7,000");
});

test("a stale phone's edit leaves a paid bill paid", async ({ page, openDevice }) => {
  const { user, obligation } = await openSeededDetail(page, {
    type: "recurring",
    name: "Rent",
    dueDate: "2027-01-05",
  });
  const stalePage = await openDevice();
  await signIn(stalePage, user);
  await openDetail(stalePage, obligation);
  await stalePage.context().setOffline(true);

  await markPaid(page);
  await returnHomeAndSync(page);
  await chooseMenuAction(stalePage, "Edit");
  await fillObligationForm(stalePage, { name: "Apartment" });
  await saveObligationForm(stalePage);
  await stalePage.context().setOffline(false);
  await returnHomeAndSync(stalePage);

  for (const device of [page, stalePage]) {
    await expect(getByTestId(device, "next-due-row")).toHaveText([/Apartment.*Feb 5/]);
    await expect(getByTestId(device, "total-owed")).toHaveText("₱0");
  }
});

test("a status changes at midnight while the app stays open", async ({ page }) => {
  await openSeededDetail(page, {
    type: "monthly_interest",
    interestRatePct: 5,
    dueDate: "2027-01-07",
  });
  await page.clock.fastForward("13:50:00");
  await expect(getRemainingAmount(page)).toHaveText("₱10,000");
  await getButton(page, "Back").click();
  await openTab(page, "Debts & bills");
  await expect(getByTestId(page, "obligation-row")).toContainText("Due soon");

  await page.clock.fastForward("10:00");
  await expect(getByTestId(page, "obligation-row")).toContainText(/₱10,500.*Overdue/);
});
