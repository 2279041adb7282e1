import { readFile } from "node:fs/promises";

import { expect, getButton, getText } from "./app";
import { openSetting } from "./settings";

export const openImportExport = (page) => openSetting(page, /Import and export/);

/** Picks a file whose `content` is a string or bytes. */
export async function chooseCsvFile(page, content, name = "utang.csv") {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /Choose a CSV file/).click();
  await (await fileChooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

export async function confirmImport(page, rowCount) {
  await getButton(page, `Import ${rowCount}`).click();
  await expect(getText(page, `${rowCount} added`)).toBeVisible();
}

/** Resolves to the text of the file that the row named `rowName` exports. */
export async function exportCsvFile(page, rowName) {
  const download = page.waitForEvent("download");
  await getButton(page, rowName).click();
  return readFile(await (await download).path(), "utf8");
}
