import type { AccountStore } from "@/data/store/account-store";
import { rebaseEntry } from "@/data/store/outbox";
import { canOverwrite, hasSameEffect } from "@/data/store/revisions";
import {
  COLLECTION_SCHEMAS,
  type MutableRecord,
  type OutboxEntry,
  SERVER_FIELDS,
  type WritableRecord,
} from "@/data/store/tables";
import { withTimeout } from "@/lib/async/with-timeout";
import { AuthError } from "@/services/auth-gateway";
import type { BackendServices } from "@/services/core-services";
import {
  PermissionDeniedError,
  type RemoteDocument,
  type RemoteWrite,
} from "@/services/remote-database";

import { type UploadResult, stageUploadResults } from "./stage-upload-results";
import { planUploadBatches } from "./upload-batches";

const TRANSACTION_TIMEOUT_MS = 15_000;
const REFUSAL_DENIAL_COUNT = 3;

type UploadServices = Pick<BackendServices, "auth" | "database">;

interface Attempt {
  isDenied: boolean;
  /** Empty when the read itself was denied. */
  results: UploadResult[];
}

/** Returns whether keeping `remote` in place of `entry` drops something that the user entered. */
function isChangeLost(entry: OutboxEntry, remote: WritableRecord): boolean {
  const { collection, origin } = entry;
  if (origin === "rebuilt") return false;
  if (origin === "derived") return "startBalance" in remote && remote.deleted;
  return !hasSameEffect(collection, rebaseEntry(entry, remote), remote);
}

function decideOutcome(entry: OutboxEntry, document: RemoteDocument | null): UploadResult {
  const { collection, record } = entry;
  const remote = document ? COLLECTION_SCHEMAS[collection].safeParse(document).data : undefined;
  if (!remote) return { entry, outcome: "written" };
  if ("revisionId" in record) {
    if (record.revisionId === (remote as MutableRecord).revisionId)
      return { entry, outcome: "present", remote };
    if (entry.origin !== "derived" && canOverwrite(record, remote as MutableRecord))
      return { entry, outcome: "written", remote };
  }
  return { entry, outcome: isChangeLost(entry, remote) ? "superseded" : "present", remote };
}

/** Lists every field that the app owns, so that the merge also deletes the absent ones. */
function toRemoteWrite({ entry, remote }: UploadResult): RemoteWrite {
  const { collection, record } = entry;
  const values: Record<string, unknown> = rebaseEntry(entry, remote);
  const fieldNames = Object.keys(COLLECTION_SCHEMAS[collection].shape).filter(
    (name) => !SERVER_FIELDS[collection]?.includes(name),
  );
  return {
    collection,
    id: record.id,
    fields: Object.fromEntries(fieldNames.map((name) => [name, values[name]])),
  };
}

async function attemptUpload(
  entries: readonly OutboxEntry[],
  userId: string,
  { auth, database }: UploadServices,
): Promise<Attempt> {
  const assertSignedIn = (): void => {
    if (auth.getCurrentUser()?.userId !== userId) throw new AuthError("session_expired");
  };
  assertSignedIn();
  let results: UploadResult[] = [];
  const keys = entries.map(({ collection, record }) => ({ collection, id: record.id }));
  const transaction = database.runTransaction(keys, (documents) => {
    results = entries.map((entry, index) => decideOutcome(entry, documents[index] ?? null));
    return results.filter(({ outcome }) => outcome === "written").map(toRemoteWrite);
  });
  try {
    await withTimeout(transaction, TRANSACTION_TIMEOUT_MS);
    return { isDenied: false, results };
  } catch (error) {
    if (!(error instanceof PermissionDeniedError)) throw error;
    assertSignedIn();
    return { isDenied: true, results };
  }
}

/**
 * Uploads one record of a denied batch. An expired token and a stale read are denied too, so a
 * refusal takes a token refresh and then two denials against the same remote revision.
 */
async function uploadSingle(
  entry: OutboxEntry,
  userId: string,
  services: UploadServices,
): Promise<UploadResult[]> {
  const deniedRemotes: UploadResult["remote"][] = [];
  while (deniedRemotes.length < REFUSAL_DENIAL_COUNT) {
    if (deniedRemotes.length === 1) await services.auth.refreshToken();
    const { isDenied, results } = await attemptUpload([entry], userId, services);
    if (!isDenied) return results;
    deniedRemotes.push(results[0]?.remote);
  }

  const [previousRemote, remote] = deniedRemotes.slice(-2);
  if (JSON.stringify(remote) !== JSON.stringify(previousRemote))
    throw new Error(`${entry.id} changed remotely between two denied uploads`);
  return [{ entry, outcome: "refused", remote }];
}

/** Uploads the entries that are in the outbox now. Rejects on a failure that the caller should retry later. */
export async function uploadOutbox(store: AccountStore, services: UploadServices): Promise<void> {
  const { database } = store;
  const commitResults = (results: UploadResult[]): Promise<void> =>
    store.commitBatch((batch) => stageUploadResults(batch, results, store.services));

  for (const batchEntries of planUploadBatches(database.getTable("outbox"))) {
    const { isDenied, results } = await attemptUpload(batchEntries, database.userId, services);
    if (!isDenied) await commitResults(results);
    else
      for (const entry of batchEntries)
        await commitResults(await uploadSingle(entry, database.userId, services));
  }
}
