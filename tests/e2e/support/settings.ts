import { expect, getButton, getText, openTab } from "./app";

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
