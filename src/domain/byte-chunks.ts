import { LIMITS } from "./limits";

export function countChunks(sizeBytes: number): number {
  return Math.ceil(sizeBytes / LIMITS.chunkBytes);
}

/** Splits `bytes` into views that each fit a Firestore document. */
export function splitIntoChunks(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: countChunks(bytes.length) }, (_, index) =>
    bytes.subarray(index * LIMITS.chunkBytes, (index + 1) * LIMITS.chunkBytes),
  );
}

export function joinChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
