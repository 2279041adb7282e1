import { createUser, listDocuments, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildPayment, buildReminder } from "../support/records";
import { expect, getButton, getByTestId, getField, getText, signIn, test } from "./support/app";
import {
  answerDialog,
  getRemainingAmount,
  markPaid,
  openSeededDetail,
  submitForm,
} from "./support/payments";
import {
  expectNotifications,
  getTray,
  listNotifications,
  setNotificationPermissions,
} from "./support/reminders";
import { openSetting, signOut, waitUntilSynced } from "./support/settings";

const WATER_BILL = { name: "Water", startBalance: 48_000, dueDate: "2027-01-08" };
const ALERT_TEXT = "₱480 is due tomorrow, Jan 8.";

/** Seeds a debt due tomorrow with a daily reminder from 10:30 today, and waits for its alerts. */
async function signInWithReminder(page, obligationFields = {}) {
  const user = await createUser();
  const obligation = buildObligation(user.userId, { ...WATER_BILL, ...obligationFields });
  const reminder = buildReminder(obligation, {
    firstAt: "2027-01-07T10:30",
    anchorDueDate: obligation.dueDate,
  });
  await seedRecords({ obligations: [obligation], reminders: [reminder] });
  await signIn(page, user);
  await expectNotifications(page, "pending").toHaveLength(30);
  return { user, obligation };
}

const expectDocuments = (collection, { userId }) =>
  expect.poll(() => listDocuments(collection, "userId", userId), { timeout: 60_000 });

test("acceptance 4: an hourly until-paid reminder stops on every device once paid", async ({
  page,
  openDevice,
}) => {
  const { user } = await openSeededDetail(page, WATER_BILL);
  const devices = [page, await openDevice()];
  await signIn(devices[1], user);

  await getButton(page, "Add reminder").click();
  await page.getByRole("radio", { name: "Every few hours" }).click();
  await expect(page.getByRole("switch", { name: "Keep reminding until paid" })).toBeChecked();
  await submitForm(page, {
    "First alert": "2027-01-07",
    Time: "10:30",
    "Hours between alerts": "1",
  });
  await expect(getByTestId(page, "reminder-row")).toContainText("Every hour until paid");

  for (const device of devices) {
    await expectNotifications(device, "pending").not.toHaveLength(0);
    for (const expectedCount of [1, 2]) {
      await device.clock.fastForward("01:00:00");
      await expectNotifications(device, "delivered").toHaveLength(expectedCount);
    }
    await expect(getTray(device)).toContainText(ALERT_TEXT);
  }

  await markPaid(page);
  for (const device of devices) {
    await expectNotifications(device, "pending").toEqual([]);
    await expectNotifications(device, "delivered").toEqual([]);
  }
  for (const device of devices) {
    await device.clock.fastForward("48:00:00");
    expect(await listNotifications(device, "delivered")).toEqual([]);
  }
});

test("a closed app announces a member's payment and cancels its alerts in the background", async ({
  page,
}) => {
  const { user, obligation } = await signInWithReminder(page, {
    memberIds: ["jun"],
    memberNames: { jun: "Jun" },
  });
  await expectDocuments("devices", user).toHaveLength(1);
  await page.goto("/?headless");
  await seedRecords({
    payments: [buildPayment(obligation, { amount: 48_000, recordedBy: "jun" })],
  });
  await expectDocuments("pushMessages", user).toHaveLength(2);
  expect(await listNotifications(page, "pending")).toHaveLength(30);

  await page.evaluate(() => window.runBackgroundTask());
  expect(await listNotifications(page, "pending")).toEqual([]);
  expect(await listNotifications(page, "delivered")).toMatchObject([
    { title: "Jun recorded a payment", body: "Water · ₱480 · Jan 5" },
  ]);
  await expectDocuments("pushMessages", user).toEqual([]);
  await expect(page.locator("#root")).toHaveText("");

  await test.step("a tap opens the debt from a cold start, once", async () => {
    // The reload ends the process of the background run.
    await page.reload();
    await getButton(getTray(page), /Jun recorded/).click();
    await page.goto("/");
    await expect(getRemainingAmount(page)).toHaveText("₱0");
    await getButton(page, "Back").click();
    await expect(getButton(page, "Inbox, 1 unread")).toBeVisible();
    await page.reload();
    await getButton(page, "Inbox, 1 unread").click();
    await expect(getByTestId(page, "inbox-entry")).toContainText(["Jun recorded a payment"]);
  });
});

test("an alert's actions snooze it and open Record payment, offline", async ({ page, context }) => {
  await signInWithReminder(page, { type: "recurring" });
  await context.setOffline(true);
  await page.clock.fastForward("30:00");
  await getButton(getTray(page), "Snooze 1 hour").click();
  await expect(getText(page, /remind you again at 11:3\d AM/)).toBeVisible();
  await expectNotifications(page, "pending").toHaveLength(31);

  await page.clock.fastForward("01:00:00");
  await getButton(getTray(page), "Record payment").click();
  await expect(getField(page, "Amount")).toHaveValue("480");
  await submitForm(page);
  await expect
    .poll(async () => (await listNotifications(page, "pending"))[0]?.body)
    .toBe("₱480 is due on Mon, Feb 8.");
});

test("a notification that arrives during a press does not move its button", async ({ page }) => {
  await signInWithReminder(page);
  await getButton(page, /^Inbox/).hover();
  await page.mouse.down();
  await page.clock.setSystemTime("2027-01-07T10:31:00+08:00");
  await expectNotifications(page, "delivered").toHaveLength(1);
  await page.mouse.up();
  await expect(page).toHaveURL("/inbox");
  await expect(getTray(page)).toContainText(ALERT_TEXT);
});

test("the tray's buttons follow the language, also after a reload", async ({ page }) => {
  await signInWithReminder(page);
  await page.clock.fastForward("30:00");
  const buttons = getTray(page).getByRole("button");
  await expect(buttons).toHaveText([/Water/, "Close", "Record payment", "Snooze 1 hour"]);

  await openSetting(page, /^Language/);
  await page.getByRole("radio", { name: "Filipino" }).click();
  const expectedLabels = [/Water/, "Isara", "Itala ang bayad", "I-snooze nang 1 oras"];
  await expect(buttons).toHaveText(expectedLabels);
  await page.reload();
  await expect(getText(page, "Naka-sync na lahat")).toBeVisible();
  await expect(buttons).toHaveText(expectedLabels);
});

test("the editor previews, validates and asks for permission; the inbox works without it", async ({
  page,
}) => {
  await openSeededDetail(page, { ...WATER_BILL, dueDate: "2027-01-14" });
  await setNotificationPermissions(page, { status: "undetermined", promptResult: "denied" });
  await getButton(page, "Add reminder").click();
  const preview = getByTestId(page, "alert-preview");
  await expect(preview).toHaveText(/Jan 12.*Jan 13.*Jan 14/);
  await page.getByRole("radio", { name: "7" }).click();
  await expect(preview).toHaveText(/Jan 8.*Jan 9.*Jan 10/);

  await page.getByRole("radio", { name: "Every few hours" }).click();
  await submitForm(page, { "Hours between alerts": "25" });
  await expect(getText(page, "Enter a whole number from 1 to 24.")).toBeVisible();
  const untilPaidSwitch = page.getByRole("switch", { name: "Keep reminding until paid" });
  await untilPaidSwitch.click();
  await page.getByRole("radio", { name: "None" }).click();
  await submitForm(page, { "First alert": "2027-01-07" });
  await expect(getText(page, "That time has passed. Choose a later one.")).toBeVisible();
  await untilPaidSwitch.click();
  await page.getByRole("radio", { name: "Weekly" }).click();
  await submitForm(page, { "First alert": "2027-01-08" });
  await expect(page.getByRole("alertdialog")).toContainText("alert you before a due date");
  await answerDialog(page, "Allow notifications");
  await expect(getByTestId(page, "reminder-row")).toHaveText(/Weekly until paid.*Jan 8, 9:00 AM/);

  await getButton(page, "Back").click();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await page.clock.fastForward("24:00:00");
  await getButton(page, "Inbox, 1 unread").click();
  expect(await listNotifications(page, "delivered")).toEqual([]);
  await getText(page, "₱480 is due on Thu, Jan 14.").click();

  await getByTestId(page, "reminder-row").click();
  await setNotificationPermissions(page, { status: "granted", allowsExactAlarms: false });
  await getButton(page, "Allow alarms").click();
  await expect(getText(page, "Reminders may arrive late")).toBeHidden();
  await expectNotifications(page, "pending").toHaveLength(30);

  await page.getByRole("radio", { name: "Daily" }).click();
  await getButton(page, "Delete reminder").click();
  await answerDialog(page, "Delete");
  await expect(getText(page, "No reminders yet")).toBeVisible();
  await expectNotifications(page, "pending").toEqual([]);
});

test("settings change the upcoming alerts, and sign-out removes them and the device", async ({
  page,
}) => {
  const { user } = await signInWithReminder(page);
  await expectDocuments("devices", user).toHaveLength(1);
  await page.goto("/reminder-settings");
  const firstAlert = getByTestId(page, "upcoming-alert").filter({ hasText: "Jan 7," });
  await expect(firstAlert).toContainText(`${ALERT_TEXT}Jan 7, 10:30 AM`);

  await page.getByRole("switch", { name: "Hide amounts in alerts" }).click();
  await page.getByRole("switch", { name: "Quiet hours" }).click();
  await getField(page, "Quiet until").fill("22:00");
  await expect(getText(page, /must start and end at different times/)).toBeVisible();
  await getField(page, "Quiet until").fill("12:00");
  await expect(firstAlert).toContainText("A payment is due tomorrow, Jan 8.Jan 7, 12:00 PM");
  await expectNotifications(page, "pending").toEqual(
    Array(30).fill(expect.objectContaining({ body: expect.stringMatching(/^A payment/) })),
  );
  await getButton(page, "Send a test reminder").click();
  await expect(getTray(page)).toContainText("It works!");

  await getButton(page, "Back").click();
  await waitUntilSynced(page);
  await signOut(page);
  expect(await listNotifications(page, "pending")).toEqual([]);
  expect(await listNotifications(page, "delivered")).toEqual([]);
  await expectDocuments("devices", user).toEqual([]);
});
