import { adminAuth, createUser, listDocuments, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildReminder } from "../support/records";
import { expect, getButton, getField, getText, openTab, signIn, test } from "./support/app";
import { enterPin, setPin } from "./support/pin-lock";
import { expectNotifications } from "./support/reminders";
import {
  changeName,
  findStoredEntries,
  openSetting,
  recordUnsyncedPayment,
  waitUntilSynced,
} from "./support/settings";

const getRadio = (page, name) => page.getByRole("radio", { name, exact: true });

/** Returns the haptics that a tap on the Home tab plays. */
async function recordTabHaptics(page) {
  await page.evaluate(() => {
    const haptics = (window.recordedHaptics = []);
    window.addEventListener("siloy:haptic", (event) => haptics.push(event.detail));
  });
  await openTab(page, "Home");
  return page.evaluate(() => window.recordedHaptics);
}

/** Closes the app of an offline device before it can sync. */
async function closeAppAndReconnect(page) {
  await page.goto("about:blank");
  await page.context().setOffline(false);
}

test("preferences reach a second device, and Premium looks need Premium", async ({
  page,
  openDevice,
}) => {
  const user = await createUser();
  const secondDevice = await openDevice();
  await Promise.all([signIn(page, user), signIn(secondDevice, user)]);
  expect(await recordTabHaptics(secondDevice)).toEqual(["selection"]);

  await waitUntilSynced(page);
  await changeName(page, "Maria Clara");
  await page.getByRole("switch", { name: "Haptics" }).click();
  await getButton(page, "Appearance").click();
  await getRadio(page, "Dark").click();
  await getRadio(page, "Rose, with Premium").click();
  await expect(page).toHaveURL("/premium");
  await page.goBack();
  await expect(getRadio(page, "Blue")).toBeChecked();
  await seedRecords({ users: [{ id: user.userId, isPremium: true }] });
  await getRadio(page, "Rose").click();
  await getRadio(page, "Salakot").click();
  await getButton(page, "Back").click();
  await openSetting(page, /^Language/);
  await getRadio(page, "Filipino").click();
  await getButton(page, "I-sync na").click();
  await expect(getText(page, "Updated na lahat")).toBeVisible();

  await secondDevice.getByRole("tab").last().click();
  await expect(secondDevice.getByTestId("profile-card")).toContainText("Maria Clara");
  await getButton(secondDevice, "Itsura").click();
  await expect(getRadio(secondDevice, "Salakot")).toBeChecked();
  await expect(secondDevice.getByTestId("appearance-preview")).toHaveCSS(
    "background-color",
    "rgb(142, 38, 83)",
  );
  await expect(secondDevice.getByRole("heading", { name: "Itsura" })).toHaveCSS(
    "color",
    "rgb(243, 241, 234)",
  );
  await secondDevice.goBack();
  expect(await recordTabHaptics(secondDevice)).toEqual([]);
});

test("a password change pauses another device's sync and erases nothing there", async ({
  page,
  openDevice,
}) => {
  const user = await createUser();
  const newPassword = "bagong-password";
  const secondDevice = await openDevice();
  await Promise.all([signIn(page, user), signIn(secondDevice, user)]);
  await waitUntilSynced(secondDevice);
  await secondDevice.context().setOffline(true);
  await changeName(secondDevice, "Maria Clara");
  await closeAppAndReconnect(secondDevice);
  // Firebase revokes the tokens issued in an earlier second than the password change.
  const closingSecond = Math.ceil(Date.now() / 1000);

  await openSetting(page, "Change password");
  await getField(page, "Current password").fill("not-my-password");
  await getField(page, "New password").fill(newPassword);
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("That's not your current password.");
  await getField(page, "Current password").fill(user.password);
  await expect.poll(() => Date.now() / 1000).toBeGreaterThan(closingSecond);
  await getButton(page, "Save").click();
  await expect(getText(page, "Password changed")).toBeVisible();
  await waitUntilSynced(page);

  const deletionCheck = secondDevice.waitForResponse(/getDeletionStatus/);
  await secondDevice.goto("/settings");
  expect(await (await deletionCheck).json()).toEqual({ result: { isDeleted: false } });
  await expect(secondDevice.getByTestId("sync-row")).toContainText("1 change waiting to sync");
  await getButton(secondDevice, "Sign in again").click();
  await getField(secondDevice, "Password").fill(newPassword);
  await getButton(secondDevice, "Sign in").click();
  await expect(getText(secondDevice, "Everything is synced")).toBeVisible();
  await expect(page.getByTestId("profile-card")).toContainText("Maria Clara");
});

test("deleting the account erases it from an open device and from a closed, locked one", async ({
  page,
  openDevice,
}) => {
  const user = await createUser();
  const obligation = buildObligation(user.userId, { dueDate: "2027-01-15" });
  await seedRecords({ obligations: [obligation], reminders: [buildReminder(obligation)] });
  const devices = [page, await openDevice(), await openDevice()];
  await Promise.all(
    devices.map(async (device) => {
      await signIn(device, user);
      await expectNotifications(device, "pending").not.toEqual([]);
    }),
  );
  const closedDevice = devices[2];
  await setPin(closedDevice, "2580");
  await closedDevice.goto(`/debt/${obligation.id}`);
  await enterPin(closedDevice, "2580");
  await recordUnsyncedPayment(closedDevice);
  await closeAppAndReconnect(closedDevice);

  await openSetting(page, "Delete account");
  const submitPassword = async (password) => {
    await getField(page, "Password").fill(password);
    await getButton(page, "Delete my account").click();
    await getButton(page, "Delete forever").click();
  };
  await submitPassword("not-my-password");
  await expect(getText(page, "That's not your current password.")).toBeVisible();
  await submitPassword(user.password);
  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await expect(adminAuth.getUser(user.userId)).rejects.toMatchObject({
    code: "auth/user-not-found",
  });

  await closedDevice.goto("/");
  for (const device of devices) {
    await expect(getText(device, "Welcome to Siloy")).toBeVisible();
    await expect
      .poll(() => findStoredEntries(device, [user.userId, user.email, obligation.id, "Maria"]))
      .toEqual([]);
  }
  expect(await listDocuments("users", "id", user.userId)).toEqual([]);
  expect(await listDocuments("obligations", "ownerId", user.userId)).toEqual([]);
});
