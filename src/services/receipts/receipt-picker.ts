export type ReceiptSource = "camera" | "gallery";

/** A JPEG within `LIMITS.receiptPixels` and `LIMITS.receiptBytes`, without the source's metadata. */
export interface ReceiptImage {
  bytes: Uint8Array;
  width: number;
  height: number;
  /** A data URI of `bytes`. */
  previewUri: string;
}

export class CameraPermissionError extends Error {
  constructor() {
    super("The camera permission is denied");
  }
}

export interface ReceiptPicker {
  /** Resolves to null when the user cancels. Rejects when the file cannot be decoded as an image. */
  pickImage(source: ReceiptSource): Promise<ReceiptImage | null>;
  /** Resolves to the image of a pick during which Android destroyed the app's activity, if any. */
  takePendingImage(): Promise<ReceiptImage | null>;
}
