import { type FirebaseOptions, initializeApp } from "firebase/app";
import { type Auth, type Persistence, initializeAuth } from "firebase/auth";
import { type Firestore, initializeFirestore } from "firebase/firestore";
import { type Functions, getFunctions } from "firebase/functions";

import { FUNCTIONS_REGION } from "@/domain/functions-region";
import type { BackendServices } from "@/services/core-services";

import { createFirebaseAuthGateway } from "./firebase-auth-gateway";
import { createFirebaseCallableClient } from "./firebase-callable-client";
import { createFirestoreChunkStore } from "./firestore-chunk-store";
import { createFirestoreDatabase } from "./firestore-database";

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createBackendServices({
  auth,
  firestore,
  functions,
}: FirebaseClient): BackendServices {
  return {
    auth: createFirebaseAuthGateway(auth),
    database: createFirestoreDatabase(firestore),
    chunkStore: createFirestoreChunkStore(firestore),
    callFunction: createFirebaseCallableClient(functions),
  };
}
