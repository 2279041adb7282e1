import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { LIMITS } from "@/domain/limits";

import { CameraPermissionError, type ReceiptImage, type ReceiptPicker } from "./receipt-picker";

/** Tried in order, because the manipulator limits pixels and not bytes. */
const JPEG_QUALITIES = [0.8, 0.6, 0.3];

/** The files that the picker and the manipulator leave in the cache directory. */
interface TemporaryFiles {
  readBytes(uri: string): Promise<Uint8Array>;
  deleteFile(uri: string): void;
}

async function encodeJpeg(image: ImageRef, files: TemporaryFiles): Promise<ReceiptImage> {
  // iOS decodes a file at full size when it cannot downsample it.
  if (Math.max(image.width, image.height) > LIMITS.receiptPixels)
    throw new Error(`The decoded image exceeds receiptPixels = ${LIMITS.receiptPixels}`);
  for (const compress of JPEG_QUALITIES) {
    const { uri, width, height, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress,
      base64: true,
    });
    const bytes = await files.readBytes(uri);
    files.deleteFile(uri);
    if (bytes.length <= LIMITS.receiptBytes)
      return { bytes, width, height, previewUri: `data:image/jpeg;base64,${base64}` };
  }
  throw new Error(`The JPEG exceeds receiptBytes = ${LIMITS.receiptBytes} at every quality`);
}

/** Decodes the asset to pixels and encodes those, so that no EXIF data, such as a location, is kept. */
async function convertAsset(
  uri: string | undefined,
  files: TemporaryFiles,
): Promise<ReceiptImage | null> {
  if (!uri) return null;
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: LIMITS.receiptPixels,
    maxHeight: LIMITS.receiptPixels,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await encodeJpeg(image, files);
  } finally {
    image?.release();
    context.release();
    files.deleteFile(uri);
  }
}

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError();
  return ImagePicker.launchCameraAsync({ mediaTypes: "images" });
}

export function createExpoReceiptPicker(files: TemporaryFiles): ReceiptPicker {
  return {
    async pickImage(source) {
      // The system photo picker needs no permission on either platform.
      const { assets } = await (source === "camera"
        ? launchCamera()
        : ImagePicker.launchImageLibraryAsync({ mediaTypes: "images" }));
      return convertAsset(assets?.[0]?.uri, files);
    },
    async takePendingImage() {
      const result = await ImagePicker.getPendingResultAsync();
      if (result && "code" in result)
        throw new Error(`The pending pick failed with code ${result.code}: ${result.message}`);
      return convertAsset(result?.assets?.[0]?.uri, files);
    },
  };
}
