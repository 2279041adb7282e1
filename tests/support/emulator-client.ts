import { randomUUID } from "node:crypto";

import { deleteApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { onTestFinished } from "vitest";

import { createBackendServices } from "@/services/firebase/firebase-client";

import { connectToEmulators } from "../../dev/connect-emulators";
import { TEST_ENDPOINTS } from "../../scripts/lib/endpoints";

/** Returns the app's backend adapters on a client of their own, signed in as `user` if given. */
export async function connectClient(user?) {
  const firebase = connectToEmulators(TEST_ENDPOINTS, inMemoryPersistence, randomUUID());
  onTestFinished(() => deleteApp(firebase.auth.app));
  const services = createBackendServices(firebase);
  if (user) await services.auth.signIn(user.email, user.password);
  return { ...services, firebase };
}
