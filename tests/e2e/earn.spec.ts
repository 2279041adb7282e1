import { buildCommission } from "../support/earnings-records";
import { createReferralScenario } from "../support/earnings-server";
import { createUser, listDocuments, seedRecords } from "../support/emulator-admin";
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
import { expectFigures, submitSignUp } from "./support/earnings";

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const getAlerts = (page) => page.getByRole("alert").filter({ visible: true });

async function openPayoutForm(page, user, availableAmount) {
  await seedRecords({
    commissions: [buildCommission({ referrerId: user.userId, amount: availableAmount })],
  });
  await signIn(page, user);
  await openTab(page, "Earn");
  await getButton(page, "Request a payout").click();
  await page.getByRole("radio", { name: "GCash" }).click();
  await getField(page, "Account name").fill("Maria Santos");
  await getField(page, "Account number").fill("+63 917 123 4567");
}

test("acceptance 10: a referred user's purchase shows as 1 converted referral and a pending commission", async ({
  page,
  openDevice,
}) => {
  await signIn(page, await createUser());
  await openTab(page, "Earn");
  await expectFigures(page, { "referrals-signedUp": "0", "balance-pending": "₱0" });
  await expect(getText(page, "Earnings are not guaranteed")).toBeVisible();
  const code = await getByTestId(page, "referral-code").innerText();
  await getButton(page, "Copy code").click();
  await expect.poll(() => readClipboard(page)).toBe(code);
  await getButton(page, "Show QR code").click();
  await expect(page.getByRole("img", { name: `QR code for referral code ${code}` })).toBeVisible();
  await getButton(page.getByRole("dialog"), "Close").click();
  await getButton(page, "Share your code").click();
  await expect.poll(() => readClipboard(page)).toContain(`referral code ${code}.`);
  const [link] = (await readClipboard(page)).match(/http\S+/);
  await openTab(page, "Home");

  const referredPage = await openDevice();
  await referredPage.goto(link);
  await expect(getField(referredPage, "Referral code")).toHaveValue(code);
  await getButton(referredPage, "Back").click();
  await getButton(referredPage, "Get started").click();
  await expect(getField(referredPage, "Referral code")).toHaveValue(code);
  await submitSignUp(referredPage);
  await expect(getText(referredPage, `Referral code ${code} applied`)).toBeVisible();
  await openTab(referredPage, "Earn");
  await referredPage.getByRole("button", { name: /^Siloy Premium/ }).click();
  await getButton(referredPage, "Subscribe").click();
  await expect(getText(referredPage, "You have Premium")).toBeVisible();

  await openTab(page, "Earn");
  await expectFigures(page, {
    "referrals-signedUp": "1",
    "referrals-converted": "1",
    "referrals-pending": "0",
    "balance-pending": "₱50",
    "balance-available": "₱0",
    "balance-paid": "₱0",
    releases: /1 commission₱50Available on \w{3} \d+/,
  });
});

test("acceptance 11: a payout from a ₱300 balance is blocked with the ₱500 minimum", async ({
  page,
}) => {
  const user = await createUser();
  await openPayoutForm(page, user, 30_000);
  await expect(getField(page, "Amount")).toHaveValue("300");
  await getButton(page, "Request payout").click();

  await expect(getAlerts(page)).toHaveText([
    "The minimum payout is ₱500. You have ₱300 available.",
  ]);
  expect(await listDocuments("payouts", "userId", user.userId)).toEqual([]);
});

test("a payout survives going offline and a lost response, and returns when rejected", async ({
  page,
  context,
}) => {
  const { referrer, applyAction, loadEarnings } = await createReferralScenario();
  await openPayoutForm(page, referrer, 80_000);
  await context.setOffline(true);
  await expect(getText(page, "Connect to see your earnings")).toBeVisible();
  await context.setOffline(false);
  await expect(getField(page, "Account name")).toHaveValue("Maria Santos");

  await getField(page, "Amount").fill("800.01");
  await getField(page, "Account number").fill("0917 123");
  await getButton(page, "Request payout").click();
  await expect(getAlerts(page)).toHaveText([
    "That's more than the ₱800 you have available.",
    "Enter a Philippine mobile number, like 0917 123 4567.",
  ]);

  await getField(page, "Amount").fill("612.50");
  await getField(page, "Account number").fill("(+63) 917-123-4567");
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route("**/requestPayout", dropResponse, { times: 1 });
  await getButton(page, "Request payout").click();
  await expect(page.getByRole("alertdialog")).toContainText("09171234567");
  await getButton(page, "Yes, request it").click();
  await expect(getAlerts(page)).toContainText("It won't be requested twice.");
  await getButton(page, "Request payout").click();
  await getButton(page, "Yes, request it").click();
  await expect(getByTestId(page, "payout-row")).toHaveText(/GCash₱612.50•••• 4567 · .*Requested/);
  const { payouts } = await loadEarnings();
  expect(payouts).toMatchObject([{ amount: 61_250, accountNumber: "09171234567" }]);

  await getButton(page, "Close").click();
  await expectFigures(page, { "balance-available": "₱187.50" });
  await context.setOffline(true);
  await expect(getText(page, "Connect to see your earnings")).toBeVisible();
  await applyAction("payout_rejected", payouts[0].id, "The wallet is not verified");
  await context.setOffline(false);
  await expectFigures(page, { "balance-available": "₱800" });
  await getButton(page, "Request a payout").click();
  await expect(getByTestId(page, "payout-row")).toContainText("Reason: The wallet is not verified");
});

test("a referral code is retried after a network failure, and its refusal keeps the account", async ({
  page,
}) => {
  await page.route("**/applyReferral", (route) => route.abort(), { times: 1 });
  await page.goto("/sign-up?code=abc");
  await getButton(page, "Create account").click();
  await expect(page.getByText(/^A code has 8 letters and numbers/)).toBeVisible();
  await getField(page, "Referral code").fill("zzzz zzzz");
  await submitSignUp(page);

  const dialog = page.getByRole("alertdialog", { name: "Code ZZZZZZZZ wasn't applied" });
  await expect(dialog).toContainText("No one has that referral code.");
  await getButton(dialog, "Close").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();

  await page.goto("/sign-up?code=ABCDEFGH");
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});
