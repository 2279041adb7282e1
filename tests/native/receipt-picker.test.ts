import { File, Paths } from "expo-file-system";

import { LIMITS } from "@/domain/limits";
import { createReceiptServices } from "@/services/receipts/receipt-services";

import { imagePickerModule, manipulateImage } from "./support/device-state";

const { receiptPicker } = createReceiptServices();

async function writeCacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  await file.write(bytes);
  return file.uri;
}

/** Makes `launchPicker` return a photo that decodes to `size`. */
async function preparePhoto(launchPicker, size) {
  const uri = await writeCacheFile("original.heic", Uint8Array.of(9));
  launchPicker.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  const release = jest.fn();
  const saveAsync = async ({ format }) => ({
    ...size,
    uri: await writeCacheFile(`encoded.${format}`, Uint8Array.of(1, 2, 3)),
    base64: "AQID",
  });
  const image = { ...size, saveAsync, release };
  manipulateImage.mockReturnValueOnce({ renderAsync: async () => image, release });
  return { uri, release };
}

it.each([
  ["gallery", imagePickerModule.launchImageLibraryAsync],
  ["camera", imagePickerModule.launchCameraAsync],
])("encodes a photo from the %s again, and leaves no file", async (source, launchPicker) => {
  imagePickerModule.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const size = { width: 1_200, height: LIMITS.receiptPixels };
  const { uri, release } = await preparePhoto(launchPicker, size);

  const { bytes, ...image } = await receiptPicker.pickImage(source);
  expect([...bytes]).toEqual([1, 2, 3]);
  expect(image).toEqual({ ...size, previewUri: "data:image/jpeg;base64,AQID" });
  expect(launchPicker).toHaveBeenLastCalledWith({ mediaTypes: ["images"] });
  expect(manipulateImage).toHaveBeenLastCalledWith(uri, { maxWidth: 1_600, maxHeight: 1_600 });
  expect(release).toHaveBeenCalledTimes(2);
  expect(Paths.cache.list()).toEqual([]);
});

it("refuses a photo that was not downsampled, and leaves no file", async () => {
  const size = { width: 3_000, height: 4_000 };
  const { release } = await preparePhoto(imagePickerModule.launchImageLibraryAsync, size);
  await expect(receiptPicker.pickImage("gallery")).rejects.toThrow("exceeds receiptPixels");
  expect(release).toHaveBeenCalledTimes(2);
  expect(Paths.cache.list()).toEqual([]);
});

it("resolves to null on cancellation, and where the module keeps no pending result", async () => {
  imagePickerModule.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await receiptPicker.pickImage("gallery")).toBeNull();
  expect(await receiptPicker.takePendingImage()).toBeNull();
});
