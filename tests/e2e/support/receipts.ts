import { getButton } from "./app";

/** Written into the EXIF segment of a generated photo. */
export const EXIF_MARKER = "GPSLatitude 10.3157 N";

/** Draws a JPEG that looks like a receipt and carries `EXIF_MARKER` in its metadata. */
export async function createPhoto(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const context = canvas.getContext("2d");
      context.scale(size.width / 300, size.height / 400);
      context.fillStyle = "tan";
      context.fillRect(0, 0, 300, 400);
      context.fillStyle = "white";
      context.fillRect(50, 20, 200, 360);
      context.fillStyle = "black";
      for (let y = 50; y < 370; y += 20)
        context.fillText(`OFFICIAL RECEIPT ........ ${y}.00`, 70, y);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  const jpeg = Buffer.from(dataUrl.split(",")[1], "base64");
  const exif = Buffer.from(`Exif\0\0MM\0*\0\0\0\x08\0\0\0\0\0\0${EXIF_MARKER}`, "latin1");
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segmentHeader, exif, jpeg.subarray(2)]);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

/** From Record payment or the receipt screen. */
export async function pickFile(page, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Gallery").click();
  await (await fileChooser).setFiles(file);
}

export function countReceiptFiles(page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open("siloy-files")).keys();
    return requests.filter(({ url }) => url.includes("/receipts/")).length;
  });
}
