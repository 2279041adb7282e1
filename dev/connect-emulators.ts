import { type Persistence, connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import { type FirebaseClient, createFirebaseClient } from "@/services/firebase/firebase-client";

import type { Endpoints } from "./endpoints";

export function connectToEmulators(
  { host, ports, projectId }: Endpoints,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const firebase = createFirebaseClient({ projectId, apiKey: "emulator" }, persistence, appName);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
