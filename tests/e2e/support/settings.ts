import { expect, getButton, getField, getText, openTab } from "./app";
import { getHistoryRows, submitForm } from "./payments";
import { createPhoto, pickFile } from "./receipts";

/** Opens the Settings row whose accessible name is `name`, a string or a pattern. */
export async function openSetting(page, name) {
  await openTab(page, "Settings");
  await getButton(page, name).click();
}

/** Opens Settings and waits until nothing is left to upload or download. */
export async function waitUntilSynced(page) {
  await openTab(page, "Settings");
  await expect(getText(page, "Everything is synced")).toBeVisible();
}

export async function signOut(page) {
  await openSetting(page, "Sign out");
  await getButton(page.getByRole("alertdialog"), "Sign out").click();
  await expect(getText(page, "Welcome to Siloy")).toBeVisible();
}

export async function changeName(page, name) {
  await openTab(page, "Settings");
  await page.getByTestId("profile-card").click();
  await getField(page, "Your name").fill(name);
  await getButton(page, "Save").click();
  await expect(getText(page, name)).toBeVisible();
}

/** From the detail screen. Takes the device offline and records ₱1,500 with a receipt. */
export async function recordUnsyncedPayment(page) {
  await page.context().setOffline(true);
  await getButton(page, "Record payment").click();
  await pickFile(page, await createPhoto(page, 300, 400));
  await expect(getText(page, "Receipt attached")).toBeVisible();
  await submitForm(page, { Amount: "1,500" });
  await expect(getHistoryRows(page)).toHaveCount(1);
}

/** Returns the storage entries and the file paths of the device that contain one of `texts`. */
export function findStoredEntries(page, texts) {
  return page.evaluate(async (searchTexts) => {
    const fileRequests = await (await caches.open("siloy-files")).keys();
    return [
      ...Object.entries(localStorage).map((entry) => entry.join(" = ")),
      ...fileRequests.map(({ url }) => url),
    ].filter((entry) => searchTexts.some((text) => entry.includes(text)));
  }, texts);
}
