import { Bytes, type Firestore, doc, runTransaction } from "firebase/firestore";

import { joinChunks, splitIntoChunks } from "@/domain/byte-chunks";
import { withTimeout } from "@/lib/async/with-timeout";
import type { ChunkStore } from "@/services/remote-database";

import { translateFirestoreError } from "./firestore-database";

const CHUNK_TIMEOUT_MS = 120_000;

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
            data: Bytes.fromUint8Array(chunk),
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
        chunks.push((snapshot.get("data") as Bytes).toUint8Array());
        onProgress?.((index + 1) / chunkCount);
      }
      return joinChunks(chunks);
    },
  };
}
