import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";

import { translateFirestoreError } from "@/services/firebase/firestore-database";
import { PermissionDeniedError } from "@/services/remote-database";

import { ACTORS } from "./actors";
import { BASE_DOCUMENTS } from "./fixtures";
import { type Documents, buildWriteRequest } from "./requests";
import type { RulesCase } from "./rules-case";

/** Differs from the project of the Functions emulator, so that no trigger fires. */
const PROJECT_ID = "demo-siloy-rules";
const CLIENT_SETTINGS = { ignoreUndefinedProperties: true };

export const RULES_SOURCE = readFileSync("firestore.rules", "utf8");

/** Resolves to the emulator's explanation of a denial, or to undefined when the request is allowed. */
export type FindDenial = (rulesCase: RulesCase) => Promise<string | undefined>;

/** Replaces the project's rules. Existing clients and documents stay. */
export function loadRules(rules: string) {
  return initializeTestEnvironment({ projectId: PROJECT_ID, firestore: { rules } });
}

function createRunner(environment, adminClient): FindDenial {
  const clients = Object.fromEntries(
    Object.entries(ACTORS).map(([actor, { userId, claims }]) => {
      const context = userId
        ? environment.authenticatedContext(userId, claims)
        : environment.unauthenticatedContext();
      return [actor, context.firestore(CLIENT_SETTINGS)];
    }),
  );
  let storedDocuments: Documents = {};

  /** Makes the database equal to `documents`. Unchanged ones, by identity, cost no request. */
  async function replaceDocuments(documents: Documents) {
    const writes = Object.keys({ ...storedDocuments, ...documents })
      .filter((path) => storedDocuments[path] !== documents[path])
      .map((path) => [path, documents[path] ?? null]);
    if (writes.length > 0) await buildWriteRequest(Object.fromEntries(writes)).send(adminClient);
    storedDocuments = documents;
  }

  return async ({ actor, documents, request }) => {
    await replaceDocuments({ ...BASE_DOCUMENTS, ...documents, ...ACTORS[actor].documents });
    try {
      await request.send(clients[actor]);
    } catch (error) {
      if (translateFirestoreError(error) instanceof PermissionDeniedError) return error.message;
      throw error;
    }
    for (const path of request.writtenPaths ?? []) storedDocuments[path] = {};
    return undefined;
  };
}

/** Calls `callback` with a runner on an empty database under firestore.rules. Cases must run serially. */
export async function runWithRules(callback: (findDenial: FindDenial) => Promise<void>) {
  // The SDK logs every denial.
  setLogLevel("silent");
  const environment = await loadRules(RULES_SOURCE);
  try {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled((context) =>
      callback(createRunner(environment, context.firestore(CLIENT_SETTINGS))),
    );
  } finally {
    await environment.cleanup();
  }
}
