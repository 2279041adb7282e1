import { fetchEmulatorEmails } from "../../dev/emulator-emails";
import { TEST_ENDPOINTS } from "../../scripts/lib/endpoints";
import {
  createUser,
  generateCredentials,
  listDocuments,
  seedRecords,
} from "../support/emulator-admin";
import { buildObligation } from "../support/records";
import { buildBill } from "../support/shared-obligations";
import {
  expect,
  getButton,
  getByTestId,
  getField,
  getText,
  openTab,
  signIn,
  test,
} from "./support/app";
import {
  answerDialog,
  getHistoryRows,
  getRemainingAmount,
  recordPayment,
  submitForm,
} from "./support/payments";
import { expectNotifications, getTray } from "./support/reminders";
import {
  getShareRows,
  openSharedBill,
  openSharedTab,
  signInAndOpenDetail,
  submitInvite,
} from "./support/sharing";

const expectNextAlert = (page, date) =>
  expectNotifications(page, "pending").toHaveProperty(
    [0, "fireAt"],
    Date.parse(`${date}T09:00+08:00`),
  );

async function chooseShareAction(page, label) {
  await getShareRows(page).click();
  await page.getByRole("dialog").getByRole("button", { name: label }).click();
}

test("acceptance 7: a viewer accepts a shared bill, sees it and cannot record a payment", async ({
  page,
  openDevice,
}) => {
  const [owner, viewer] = await Promise.all([createUser(), createUser({ displayName: "Jose" })]);
  await seedRecords({ obligations: [buildBill(owner.userId)] });
  const viewerPage = await openDevice();
  await Promise.all([signInAndOpenDetail(page, owner), signIn(viewerPage, viewer)]);

  await getButton(page, "Invite").click();
  await submitInvite(page, owner.email);
  await expect(page.getByText("That's your own email.")).toBeVisible();
  await submitInvite(page, ` ${viewer.email.toUpperCase()} `, "Viewer");
  await expect(getShareRows(page)).toContainText(`${viewer.email}Can view onlyPending`);
  await expect(getField(page, "Their email")).toHaveValue("");
  await getButton(page, "Close").click();

  await openSharedTab(viewerPage);
  await getText(viewerPage, "1 waiting").click();
  await expect(getByTestId(viewerPage, "invite-card")).toContainText("Maria invited you to view");
  await getButton(viewerPage, "Accept").click();
  await getButton(viewerPage, "See what's shared with me").click();
  await expect(getByTestId(viewerPage, "shared-total")).toHaveText("₱3,000");
  await getByTestId(viewerPage, "obligation-row").filter({ hasText: "Shared by Maria" }).click();
  await expect(getRemainingAmount(viewerPage)).toHaveText("₱3,000");
  await expect(getButton(viewerPage, "Record payment")).toHaveCount(0);
  await expect(getButton(viewerPage, "Mark paid")).toHaveCount(0);
  await expectNextAlert(viewerPage, "2027-01-10");

  await expect(getShareRows(page)).toContainText("JoseCan view onlyAccepted");
  await chooseShareAction(page, "Make payer");
  await expect(getButton(viewerPage, "Record payment")).toBeVisible();

  await getButton(viewerPage, "Leave").click();
  await answerDialog(viewerPage, "Leave");
  await expect(getText(viewerPage, "Nothing shared with you")).toBeVisible();
  await expectNotifications(viewerPage, "pending").toEqual([]);
  await expect(getText(page, "Only you can see this")).toBeVisible();
});

test("an invite to several bills waits for sign-up and verification", async ({
  page,
  openDevice,
}) => {
  const owner = await createUser();
  const { email, password } = generateCredentials();
  const waterBill = buildBill(owner.userId, { name: "Maynilad", dueDate: "2027-01-20" });
  await seedRecords({ obligations: [buildBill(owner.userId), waterBill] });
  await signInAndOpenDetail(page, owner);
  await getButton(page, "Invite").click();
  await getButton(page, "Share other debts and bills too").click();
  await page.getByRole("checkbox", { name: "Maynilad" }).click();
  await page.context().setOffline(true);
  await submitInvite(page, email, "Payer");
  await expect(
    page.getByRole("alert").filter({ hasText: "Sharing needs a connection" }),
  ).toBeVisible();
  await page.context().setOffline(false);
  await getButton(page, "Send invite").click();
  await expect(getShareRows(page)).toContainText("Pending");

  const inviteePage = await openDevice();
  await inviteePage.goto("/sign-up");
  await getField(inviteePage, "Email").fill(email);
  await getField(inviteePage, "Password").fill(password);
  await getButton(inviteePage, "Create account").click();
  await openSharedTab(inviteePage);
  await getByTestId(inviteePage, "invites-link").click();
  await getButton(inviteePage, "I've verified my email").click();
  await expect(inviteePage.getByText("Not verified yet.")).toBeVisible();
  await getButton(inviteePage, "Resend the link").click();
  await expect(getText(inviteePage, `Link sent to ${email}`)).toBeVisible();

  const sentEmails = (await fetchEmulatorEmails(TEST_ENDPOINTS)).filter(
    (sent) => sent.email === email,
  );
  expect(sentEmails).toHaveLength(2);
  await fetch(sentEmails[1].oobLink);
  await getButton(inviteePage, "I've verified my email").click();
  await inviteePage.getByRole("checkbox", { name: "Meralco" }).click();
  await getButton(inviteePage, "Accept").click();
  await expect(inviteePage.getByRole("checkbox")).toHaveCount(0);
  await getButton(inviteePage, "Decline").click();
  await answerDialog(inviteePage, "Decline");
  await getButton(inviteePage, "See what's shared with me").click();
  await expect(getByTestId(inviteePage, "obligation-row")).toHaveText([/Maynilad/]);

  await expect(getShareRows(page)).toContainText("Declined");
  await getButton(page, email).click();
  await expect(getField(page, "Their email")).toHaveValue(email);
});

test("a payer pays offline, and the owner learns who paid", async ({ page, openDevice }) => {
  const payerPage = await openDevice();
  await openSharedBill(page, payerPage);
  await payerPage.context().setOffline(true);
  await recordPayment(payerPage, { method: "GCash" });
  await expect(getHistoryRows(payerPage)).toContainText("Paid by you");
  await expect(getHistoryRows(page)).toHaveCount(0);

  await payerPage.context().setOffline(false);
  await expect(getHistoryRows(page)).toContainText("Paid by Jose · GCash");
  await expect(getTray(page)).toContainText("Jose recorded a payment");
  await getButton(page, "Back").click();
  await openTab(page, "Home");
  await getButton(page, "Inbox, 1 unread").click();
  await expect(getByTestId(page, "inbox-entry")).toContainText(/Jose recorded a payment.*₱3,000/);
});

test("a possible double keeps the next due's alerts until it is undone or kept", async ({
  page,
  openDevice,
}) => {
  const payerPage = await openDevice();
  await openSharedBill(page, payerPage);
  const banners = [page, payerPage].map((device) => getByTestId(device, "double-payment-banner"));
  const payOnBothDevices = async (dueText) => {
    await payerPage.context().setOffline(true);
    await recordPayment(payerPage);
    await recordPayment(page);
    await payerPage.context().setOffline(false);
    for (const banner of banners) await expect(banner).toContainText(`covers the ${dueText} due`);
  };

  await payOnBothDevices("Jan 12");
  await expect(getHistoryRows(page)).toHaveCount(2);
  await expectNextAlert(payerPage, "2027-02-10");
  await getButton(page, "Undo one").click();
  await answerDialog(page, "Jose: ₱3,000 on Jan 7");
  for (const banner of banners) await expect(banner).toBeHidden();

  await payOnBothDevices("Feb 12");
  await expectNextAlert(payerPage, "2027-03-10");
  await getButton(payerPage, "Keep the payments").click();
  for (const banner of banners) await expect(banner).toBeHidden();
  await expectNextAlert(payerPage, "2027-04-10");
});

test("a payer revoked while offline loses the bill and its queued payment, and the rest syncs", async ({
  page,
  openDevice,
}) => {
  const payerPage = await openDevice();
  const { payer } = await openSharedBill(page, payerPage);
  const ownDebt = buildObligation(payer.userId, { dueDate: "2027-01-25" });
  await seedRecords({ obligations: [ownDebt] });
  await getButton(payerPage, "Back").click();
  await openTab(payerPage, "Home");
  const dueRows = getByTestId(payerPage, "next-due-row");
  await expect(dueRows).toHaveText([/Meralco.*Shared by Maria/, /Utang kay Ate/]);

  await payerPage.context().setOffline(true);
  for (const name of ["Meralco", ownDebt.name]) {
    await getText(dueRows, name).click();
    await submitForm(payerPage, { Amount: "3000", Date: "2027-01-06" });
    await expect(getField(payerPage, "Amount")).toBeHidden();
  }
  await expectNextAlert(payerPage, "2027-02-10");
  // An open stream can outlast `setOffline`, so the app is closed during the revocation.
  await payerPage.goto("about:blank");
  await chooseShareAction(page, "Remove access");
  await answerDialog(page, "Remove");
  await expect(getShareRows(page)).toHaveCount(0);

  await payerPage.context().setOffline(false);
  await payerPage.goto("/");
  await expect(dueRows).toHaveText([/Utang kay Ate/]);
  await expectNotifications(payerPage, "pending").toEqual([]);
  await expect
    .poll(() => listDocuments("payments", "recordedBy", payer.userId))
    .toMatchObject([{ obligationId: ownDebt.id }]);
  await payerPage.getByRole("button", { name: /^Inbox/ }).click();
  await expect(
    getByTestId(payerPage, "inbox-entry").filter({ hasText: "A payment wasn't saved" }),
  ).toContainText(/Meralco.*₱3,000.*Jan 6/);
});
