import { Bytes, type Firestore, doc, runTransaction } from "firebase/firestore";

import { joinChunks, splitIntoChunks } from "@/domain/byte-chunks";
import { withTimeout } from "@/lib/async/with-timeout";
import type { ChunkStore } from "@/services/remote-database";

import { translateFirestoreError } from "./firestore-database";

const CHUNK_TIMEOUT_MS = 120_000;

/**
 * Stores each chunk as a base64 string. The SDK's React Native build decodes a `Bytes` value with
 * one call argument per byte, which overflows Hermes' stack from 128 KiB on.
 */
export function createFirestoreChunkStore(firestore: Firestore): ChunkStore {
  // A transaction fails offline instead of queueing in the SDK, and bypasses the SDK's cache.
  const sendRequest = <Result>(
    operation: Parameters<typeof runTransaction<Result>>[1],
  ): Promise<Result> =>
    withTimeout(runTransaction(firestore, operation, { maxAttempts: 1 }), CHUNK_TIMEOUT_MS).catch(
      (error) => {
        throw translateFirestoreError(error);
      },
    );

  return {
    async uploadChunks({ collection, id }, bytes, onProgress) {
      const chunks = splitIntoChunks(bytes);
      for (const [index, chunk] of chunks.entries()) {
        await sendRequest(async (transaction) =>
          transaction.set(doc(firestore, collection, id, "chunks", String(index)), {
            data: Bytes.fromUint8Array(chunk).toBase64(),
          }),
        );
        onProgress?.((index + 1) / chunks.length);
      }
    },
    async downloadChunks({ collection, id }, chunkCount, onProgress) {
      const chunks: Uint8Array[] = [];
      for (let index = 0; index < chunkCount; index++) {
        const snapshot = await sendRequest((transaction) =>
          transaction.get(doc(firestore, collection, id, "chunks", String(index))),
        );
        if (!snapshot.exists()) return null;
        chunks.push(Uint8Array.from(atob(snapshot.get("data")), (byte) => byte.charCodeAt(0)));
        onProgress?.((index + 1) / chunkCount);
      }
      return joinChunks(chunks);
    },
  };
}
