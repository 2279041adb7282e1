import { fetchEmulatorEmails } from "../../dev/emulator-emails";
import { TEST_ENDPOINTS } from "../../scripts/lib/endpoints";
import {
  createUser,
  generateCredentials,
  listDocuments,
  seedRecords,
} from "../support/emulator-admin";
import { buildObligation } from "../support/records";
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
import { changeName, findStoredEntries, signOut, waitUntilSynced } from "./support/settings";

async function submitCredentials(page, { email, password }, submitLabel) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, submitLabel).click();
}

async function expectRejection(page, credentials, submitLabel, expectedMessage) {
  await submitCredentials(page, credentials, submitLabel);
  await expect(page.getByRole("alert")).toContainText(expectedMessage);
  await expect(getField(page, "Email")).toHaveValue(credentials.email);
  await expect(getField(page, "Password")).toHaveValue(credentials.password);
}

test("sign-up reports errors inline, creates the account and stays signed in", async ({ page }) => {
  const credentials = generateCredentials();
  await page.goto("/sign-in");
  await getButton(page, "Create an account").click();
  await getField(page, "Your name").fill("Liza");
  for (const [fields, expectedMessage] of [
    [{ email: "liza.example.com" }, "Enter an email like name@example.com."],
    [{ password: "1234567" }, "Use at least 8 characters."],
    [await createUser(), "That email already has an account."],
  ])
    await expectRejection(page, { ...credentials, ...fields }, "Create account", expectedMessage);

  await submitCredentials(page, credentials, "Create account");
  await expect(getButton(page, "Create account")).toBeHidden();
  await page.goto("/settings");
  await expect(page.getByTestId("profile-card")).toContainText(`Liza${credentials.email}`);
  await expect(getText(page, "Everything is synced")).toBeVisible();
});

test("sign-in keeps the text after an error, and the emailed link resets the password", async ({
  page,
  context,
}) => {
  const user = await createUser();
  const newCredentials = { email: user.email, password: "bagong-password" };
  await page.goto("/sign-in");
  await expectRejection(page, newCredentials, "Sign in", "That email and password don't match.");
  await context.setOffline(true);
  await expectRejection(page, user, "Sign in", "Can't reach Siloy.");
  await context.setOffline(false);

  await getButton(page, "Forgot password?").click();
  await getButton(page, "Send reset link").click();
  await expect(page.getByText(`If ${user.email} has an account`)).toBeVisible();
  const { oobLink } = (await fetchEmulatorEmails(TEST_ENDPOINTS)).find(
    ({ email, requestType }) => email === user.email && requestType === "PASSWORD_RESET",
  );
  const resetUrl = new URL(oobLink);
  resetUrl.searchParams.set("newPassword", newCredentials.password);
  expect((await fetch(resetUrl)).status).toBe(200);

  await getButton(page, "Back").click();
  await expectRejection(page, user, "Sign in", "That email and password don't match.");
  await submitCredentials(page, newCredentials, "Sign in");
  await expect(getText(page, "Add your first debt or bill")).toBeVisible();
});

test("sign-out warns about unsynced changes, keeps them, and leaves nothing to another account", async ({
  page,
  context,
}) => {
  const [owner, otherUser] = await Promise.all([createUser(), createUser({ displayName: "Juan" })]);
  await seedRecords({ obligations: [buildObligation(owner.userId)] });
  await signIn(page, owner);
  await expect(getByTestId(page, "total-owed")).toHaveText("₱10,000");
  await context.setOffline(true);
  await changeName(page, "Maria Clara");
  await expect(page.getByTestId("sync-row")).toContainText("You're offline");
  await expect(page.getByTestId("sync-row")).toContainText("1 change waiting to sync");
  await getButton(page, "Sign out").click();
  const dialog = page.getByRole("alertdialog", { name: "Sign out before syncing?" });
  await expect(dialog).toContainText("1 change waiting to sync");
  await getButton(dialog, "Sign out").click();
  await expect(getText(page, "Welcome to Siloy")).toBeVisible();
  expect(await findStoredEntries(page, ["Utang kay Ate"])).toEqual([]);

  // No reload, so that state left in memory would show too.
  await context.setOffline(false);
  await submitCredentials(page, otherUser, "Sign in");
  await openTab(page, "Home");
  await expect(getText(page, "Add your first debt or bill")).toBeVisible();
  await waitUntilSynced(page);
  await expect(page.locator("body")).not.toContainText(/Maria|Utang kay Ate/);
  expect(await listDocuments("users", "id", owner.userId)).toMatchObject([
    { displayName: "Maria" },
  ]);
  await signOut(page);

  await submitCredentials(page, owner, "Sign in");
  await waitUntilSynced(page);
  expect(await listDocuments("users", "id", owner.userId)).toMatchObject([
    { displayName: "Maria Clara" },
  ]);
});
