import { readFile } from "node:fs/promises";

import { adminFirestore, createUser, listDocuments, seedRecords } from "../support/emulator-admin";
import { expect, getButton, getByTestId, getField, getText, signIn, test } from "./support/app";
import {
  chooseSheetAction,
  getHistoryRows,
  getRemainingAmount,
  openDetail,
  openSeededDetail,
  submitForm,
} from "./support/payments";
import { EXIF_MARKER, countReceiptFiles, createPhoto, pickFile } from "./support/receipts";

const getThumbnail = (scope) => getByTestId(scope, "receipt-tile").locator("img");

test("a 12-megapixel receipt saved offline is seen by another member until their access ends", async ({
  page,
  openDevice,
}) => {
  const member = await createUser({ displayName: "Jose" });
  const { obligation } = await openSeededDetail(page, { memberIds: [member.userId], payerIds: [] });
  const photo = await createPhoto(page, 3_000, 4_000);
  await page.context().setOffline(true);
  await getButton(page, "Record payment").click();
  await pickFile(page, photo);
  await expect(getText(page, "Receipt attached")).toBeVisible();
  await submitForm(page, { Amount: "1,500" });
  await expect(getThumbnail(getHistoryRows(page))).toBeVisible();
  await page.context().setOffline(false);

  const memberPage = await openDevice();
  await signIn(memberPage, member);
  await openDetail(memberPage, obligation);
  await expect(getThumbnail(memberPage)).toHaveJSProperty("naturalHeight", 1_600);
  await getButton(memberPage, "View receipt").click();
  const picture = memberPage.getByRole("img", { name: "Photo of the receipt" });
  await expect(picture).toHaveJSProperty("naturalWidth", 1_200);
  await expect(getButton(memberPage, "Gallery")).toBeHidden();
  const { width } = await picture.boundingBox();
  await getButton(memberPage, "Zoom in").click();
  await expect.poll(async () => (await picture.boundingBox()).width).toBe(2 * width);
  const { x } = await picture.boundingBox();
  await memberPage.mouse.move(250, 300);
  await memberPage.mouse.down();
  await memberPage.mouse.move(150, 300, { steps: 5 });
  await memberPage.mouse.up();
  await expect.poll(async () => (await picture.boundingBox()).x).toBeLessThan(x - 40);

  const download = memberPage.waitForEvent("download");
  await getButton(memberPage, "Share receipt").click();
  const sharedBytes = await readFile(await (await download).path());
  expect(sharedBytes.length).toBeLessThanOrEqual(2_000_000);
  expect([photo.buffer.includes(EXIF_MARKER), sharedBytes.includes(EXIF_MARKER)]).toEqual([
    true,
    false,
  ]);

  expect(await countReceiptFiles(memberPage)).toBe(1);
  await seedRecords({ obligations: [{ id: obligation.id, memberIds: [] }] });
  await expect(
    getText(memberPage, "This was deleted, or is no longer shared with you."),
  ).toBeVisible();
  await expect.poll(() => countReceiptFiles(memberPage)).toBe(0);
  expect(await countReceiptFiles(page)).toBe(1);
});

test("a denied camera and a file that is no image lose nothing, and a later receipt survives a correction", async ({
  page,
}) => {
  const { obligation } = await openSeededDetail(page);
  await getButton(page, "Record payment").click();
  await getField(page, "Amount").fill("750");
  // The context grants only the clipboard, so Chromium reports every other permission as denied.
  await getButton(page, "Camera").click();
  await expect(page.getByText("Siloy needs the camera")).toBeVisible();
  for (const mimeType of ["application/pdf", "image/jpeg"]) {
    await pickFile(page, { name: "bill", mimeType, buffer: Buffer.from("%PDF-1.7") });
    await expect(page.getByRole("alert")).toContainText("couldn't open that as a photo");
  }
  await submitForm(page);
  await expect(getRemainingAmount(page)).toHaveText("₱9,250");

  await getHistoryRows(page).click();
  await chooseSheetAction(page, "Attach a receipt");
  await pickFile(page, await createPhoto(page, 300, 400));
  await expect(page.getByRole("img", { name: "Photo of the receipt" })).toHaveJSProperty(
    "naturalWidth",
    300,
  );
  await getButton(page, "Back").click();

  await getHistoryRows(page).click();
  await chooseSheetAction(page, "Correct");
  await submitForm(page, { Amount: "570" });
  await expect(getRemainingAmount(page)).toHaveText("₱9,430");
  await expect(getThumbnail(getHistoryRows(page).filter({ hasText: "₱570" }))).toBeVisible();
  await expect(async () => {
    const [{ id }] = await listDocuments("receipts", "obligationId", obligation.id);
    expect((await adminFirestore.collection(`receipts/${id}/chunks`).get()).size).toBe(1);
  }).toPass();
});

test("the form returns with what was typed when the app is destroyed behind the picker", async ({
  page,
}) => {
  await openSeededDetail(page);
  await getButton(page, "Record payment").click();
  await getField(page, "Amount").fill("1,234.50");
  await getField(page, "Note").fill("Ref 50% & more");
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Gallery").click();
  await fileChooser;

  await page.goto("/");
  await expect(getField(page, "Amount")).toHaveValue("1,234.50");
  await expect(getField(page, "Note")).toHaveValue("Ref 50% & more");
  await submitForm(page);
  await expect(getByTestId(page, "total-owed")).toHaveText("₱8,765.50");
});
