import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";

const PAGE_SIZE = 50;

/**
 * Runs `processDocument` on every match of `query`, a page at a time. A failure does not stop the
 * other documents, but fails the run. An interrupted run leaves the rest to the next.
 */
export async function processMatches(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  let failureCount = 0;
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    for (const snapshot of page.docs) {
      await processDocument(snapshot).catch((error) => {
        failureCount++;
        logError(`Processing ${snapshot.ref.path} failed`, error);
      });
    }
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
  if (failureCount > 0) throw new Error(`The run ended with failureCount = ${failureCount}`);
}
