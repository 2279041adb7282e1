import { adminFirestore, createUser, listDocuments, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildReminder } from "../support/records";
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
import { enterPin, getLockScreen, setPin, setVisibility, suspendApp } from "./support/pin-lock";
import { expectNotifications, getTray } from "./support/reminders";
import { recordUnsyncedPayment, waitUntilSynced } from "./support/settings";

const PIN = "2580";
const WRONG_PIN = "1111";

async function signInAndSetPin(page) {
  const user = await createUser();
  const obligation = buildObligation(user.userId, { dueDate: "2027-01-09" });
  await seedRecords({ obligations: [obligation] });
  await signIn(page, user);
  await expect(getByTestId(page, "total-owed")).toHaveText("₱10,000");
  await setPin(page, PIN);
  return { user, obligation };
}

/** Asserts that the eye, a screen reader and the keyboard reach nothing but the lock screen. */
async function expectLocked(page) {
  const lockScreen = getLockScreen(page);
  await expect(lockScreen).toBeVisible();
  const root = page.locator("#root");
  expect(await root.innerText()).toBe(await lockScreen.innerText());
  expect(await root.ariaSnapshot()).toBe(await lockScreen.ariaSnapshot());
  const focusableElements = await lockScreen.evaluate((lockElement) =>
    [...document.querySelectorAll("#root *")]
      .filter((element) => {
        element.focus();
        return document.activeElement === element && !lockElement.contains(element);
      })
      .map((element) => element.outerHTML),
  );
  expect(focusableElements).toEqual([]);
}

test("acceptance 8: five wrong PINs disable input for 30 s, across a restart, and the next doubles it", async ({
  page,
}) => {
  await signInAndSetPin(page);
  const startTime = await page.evaluate(() => Date.now());
  const setElapsedSeconds = (seconds) => page.clock.setFixedTime(startTime + seconds * 1000);
  await setElapsedSeconds(0);
  await page.goto("/");
  await expectLocked(page);

  for (const triesLeft of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await enterPin(page, WRONG_PIN);
    await expect(page.getByText(`${triesLeft} left`)).toBeVisible();
  }
  await enterPin(page, WRONG_PIN);
  await expect(getText(page, "Too many tries. Try again in 0:30.")).toBeVisible();
  for (const digit of "0123456789") await expect(getButton(page, digit)).toBeDisabled();

  await setElapsedSeconds(29);
  await page.reload();
  await expect(getText(page, "Too many tries. Try again in 0:01.")).toBeVisible();
  await expect(getButton(page, "1")).toBeDisabled();

  await setElapsedSeconds(30);
  await enterPin(page, WRONG_PIN);
  await expect(getText(page, "Too many tries. Try again in 1:00.")).toBeVisible();
  await setElapsedSeconds(90);
  await enterPin(page, PIN);
  await expect(getByTestId(page, "total-owed")).toHaveText("₱10,000");
});

test("locks after 60 s in the background, and keeps a half-typed form, a dialog and a sheet", async ({
  page,
}) => {
  await signInAndSetPin(page);
  await expect(page.locator("html")).toHaveAttribute("data-app-switcher-protection");
  await getButton(page, "Back").click();
  await page.getByTestId("profile-card").click();
  await getField(page, "Your name").fill("Maria Cla");
  await suspendApp(page, 45_000);
  await expect(getField(page, "Your name")).toBeFocused();

  await suspendApp(page, 60_000);
  await expect(getLockScreen(page)).toBeVisible();
  await page.keyboard.type("xyz");
  await expectLocked(page);
  await enterPin(page, PIN);
  await expect(getField(page, "Your name")).toHaveValue("Maria Cla");

  await getButton(page, "Close").click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await setVisibility(page, "hidden");
  await expect(page.getByTestId("privacy-cover")).toBeVisible();
  const departureTime = await page.evaluate(() => Date.now());
  await page.clock.fastForward(600_000);
  await page.clock.setSystemTime(departureTime + 5_000);
  await setVisibility(page, "visible");
  await expectLocked(page);
  await enterPin(page, PIN);
  await getButton(page, "Discard").click();

  await getButton(page, /^Language/).click();
  await expect(page.getByRole("radio", { name: "Filipino" })).toBeInViewport();
  await suspendApp(page, 60_000);
  await expectLocked(page);
  await enterPin(page, PIN);
  await expect(page.getByRole("radio", { name: "Filipino" })).toBeInViewport();
});

test("a deep link and a notification open only after the PIN, and an unreadable PIN record opens nothing", async ({
  page,
}) => {
  const { user, obligation } = await signInAndSetPin(page);
  await seedRecords({ reminders: [buildReminder(obligation)] });
  await page.goto("/sign-in");
  await expectLocked(page);
  await page.goto("/debts");
  await expectLocked(page);
  // A list whose concealed rows measured 0 high would mount all of them.
  const concealedName = page.getByText("Utang kay Ate", { exact: true }).last();
  expect(await concealedName.evaluate((element) => element.offsetHeight)).toBeGreaterThan(0);
  await enterPin(page, PIN);
  await expect(page.getByRole("heading", { name: "Debts & bills" })).toBeVisible();
  await expect(getText(page, "Utang kay Ate")).toBeInViewport();

  await expectNotifications(page, "pending").not.toEqual([]);
  await suspendApp(page, 24 * 3_600_000);
  await getButton(getTray(page), "Record payment").click();
  await expect(page).toHaveURL(/record-payment/);
  await expectLocked(page);
  await enterPin(page, PIN);
  await expect(getField(page, "Amount")).toHaveValue("10,000");

  await page.evaluate(
    (key) => localStorage.removeItem(key),
    `secure-store/siloy.pin.${user.userId}`,
  );
  await page.reload();
  await getButton(page, "Try again").click();
  await expect(getText(page, "Siloy can't check your PIN")).toBeVisible();
  await expectLocked(page);
});

test("changing the PIN, enabling biometrics and removing the PIN each need the current PIN", async ({
  page,
}) => {
  const newPin = "9753";
  await signInAndSetPin(page);
  await page.goto("/pin-entry?action=set");
  await enterPin(page, PIN);
  await expect(getText(page, "Enter your current PIN")).toBeVisible();
  await enterPin(page, WRONG_PIN);
  await expect(page.getByText("4 tries left")).toBeVisible();
  await enterPin(page, PIN);
  await enterPin(page, newPin);
  await enterPin(page, WRONG_PIN);
  await expect(getText(page, "Those didn't match. Choose your PIN again.")).toBeVisible();
  await enterPin(page, newPin);
  await enterPin(page, newPin);

  await openTab(page, "Settings");
  await getButton(page, /^PIN lock/).click();
  const biometricSwitch = page.getByRole("switch", { name: "Unlock with fingerprint or face" });
  await biometricSwitch.click();
  await enterPin(page, PIN);
  await expect(page.getByText("4 tries left")).toBeVisible();
  await enterPin(page, newPin);
  await expect(biometricSwitch).toBeChecked();

  const failedScan = page.waitForEvent("dialog").then((dialog) => dialog.dismiss());
  await suspendApp(page, 60_000);
  await failedScan;
  await expectLocked(page);
  page.once("dialog", (dialog) => dialog.accept());
  await getButton(page, "Unlock with fingerprint or face").click();

  await getButton(page, "Remove PIN").click();
  await enterPin(page, newPin);
  await expect(getButton(page, "Set a PIN")).toBeVisible();
  await page.goto("/");
  await expect(getByTestId(page, "total-owed")).toHaveText("₱10,000");
});

test("Forgot PIN signs out, and the next sign-in clears the PIN and uploads unsynced changes", async ({
  page,
}) => {
  const { user, obligation } = await signInAndSetPin(page);
  const listRemoteRows = (collection) => listDocuments(collection, "obligationId", obligation.id);
  await page.goto(`/debt/${obligation.id}`);
  await enterPin(page, PIN);
  await recordUnsyncedPayment(page);
  await suspendApp(page, 60_000);
  await getButton(page, "Forgot PIN").click();
  await getButton(page, "Sign out").click();
  await expect(getText(page, "Welcome to Siloy")).toBeVisible();
  expect(await listRemoteRows("payments")).toEqual([]);

  await page.context().setOffline(false);
  await signIn(page, user);
  await expect(page.getByText("Signing in cleared your PIN")).toBeVisible();
  await waitUntilSynced(page);
  expect(await listRemoteRows("payments")).toMatchObject([{ amount: 150_000 }]);
  const [receipt] = await listRemoteRows("receipts");
  const chunk = await adminFirestore.doc(`receipts/${receipt.id}/chunks/0`).get();
  expect(Buffer.from(chunk.get("data"), "base64")).toHaveLength(receipt.sizeBytes);
  await page.goto("/");
  await expect(getByTestId(page, "total-owed")).toHaveText("₱8,500");
});
