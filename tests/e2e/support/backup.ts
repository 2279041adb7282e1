import { readFile } from "node:fs/promises";

import { expect, getButton, getText } from "./app";
import { chooseSheetAction } from "./payments";
import { openSetting } from "./settings";

/** Restarts the app and opens Backup and restore from Settings. */
export async function openBackupScreen(page) {
  await page.goto("/");
  await openSetting(page, /Backup and restore/);
}

export async function backUpNow(page) {
  await getButton(page, /Back up now/).click();
  await expect(getText(page, "Backup saved")).toBeVisible();
}

/** Resolves to the bytes of the exported zip. */
export async function exportBackupFile(page) {
  const download = page.waitForEvent("download");
  await getButton(page, /Export file/).click();
  return readFile(await (await download).path());
}

export async function chooseBackupFile(page, bytes) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /Restore from file/).click();
  await (
    await fileChooser
  ).setFiles({ name: "backup.zip", mimeType: "application/zip", buffer: Buffer.from(bytes) });
}

export async function confirmRestore(page) {
  await chooseSheetAction(page, "Restore");
  await expect(getText(page, "Backup restored")).toBeVisible();
}
