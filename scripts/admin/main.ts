import { existsSync } from "node:fs";

import { inMemoryPersistence } from "firebase/auth";

import { createFirebaseClient } from "@/services/firebase/firebase-client";
import { readFirebaseOptions } from "@/services/firebase/firebase-options";

import { runAdmin } from "./run-admin";

if (existsSync(".env")) process.loadEnvFile();

void runAdmin(() => {
  const options = readFirebaseOptions();
  const email = process.env.SILOY_ADMIN_EMAIL;
  const password = process.env.SILOY_ADMIN_PASSWORD;
  if (!email || !password)
    throw new Error("Set both SILOY_ADMIN_EMAIL and SILOY_ADMIN_PASSWORD. See --help.");
  return { firebase: createFirebaseClient(options, inMemoryPersistence), email, password };
});
