import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { describe, expect, it, vi } from "vitest";

import { createExpoReceiptPicker } from "./expo-receipt-picker";
import { CameraPermissionError } from "./receipt-picker";

vi.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: vi.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
vi.mock("expo-image-picker", () => ({
  getPendingResultAsync: vi.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: "original" }] }),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

/** `encodedSizes` are the byte counts of successive encodings. */
function createPicker(encodedSizes) {
  const deletedUris = [];
  const saveAsync = async ({ compress }) => ({
    uri: `jpeg-${compress}`,
    width: 1_200,
    height: 1_600,
  });
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => ({ saveAsync, release: vi.fn() }),
    release: vi.fn(),
  });
  const picker = createExpoReceiptPicker({
    readBytes: async () => new Uint8Array(encodedSizes.shift()),
    deleteFile: (uri) => deletedUris.push(uri),
  });
  return { picker, deletedUris };
}

describe("createExpoReceiptPicker", () => {
  it("lowers the quality until the JPEG fits 2 MB, and deletes every temporary file", async () => {
    const { picker, deletedUris } = createPicker([2_000_001, 2_000_000]);
    expect((await picker.pickImage("gallery")).bytes.length).toBe(2_000_000);
    expect(deletedUris).toEqual(["jpeg-0.8", "jpeg-0.6", "original"]);
  });

  it("reports a denied camera permission", async () => {
    await expect(createPicker([]).picker.pickImage("camera")).rejects.toThrow(
      CameraPermissionError,
    );
  });

  it("converts a pending result, and rejects on a pending error", async () => {
    const { picker } = createPicker([10]);
    ImagePicker.getPendingResultAsync
      .mockResolvedValueOnce({ canceled: false, assets: [{ uri: "original" }] })
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce({ code: "ERR_FAILED", message: "" });
    expect(await picker.takePendingImage()).toMatchObject({ width: 1_200, height: 1_600 });
    expect(await picker.takePendingImage()).toBeNull();
    await expect(picker.takePendingImage()).rejects.toThrow("ERR_FAILED");
  });
});
