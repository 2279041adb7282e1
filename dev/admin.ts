// The back office against the emulators of `npm run dev`, as the sample administrator by default.
import { inMemoryPersistence } from "firebase/auth";

import { runAdmin } from "../scripts/admin/run-admin";
import { DEV_ENDPOINTS } from "../scripts/lib/endpoints";
import { connectToEmulators } from "./connect-emulators";
import { TEST_LOGINS } from "./test-logins";

void runAdmin(() => ({
  firebase: connectToEmulators(DEV_ENDPOINTS, inMemoryPersistence),
  email: process.env.SILOY_ADMIN_EMAIL ?? TEST_LOGINS.administrator.email,
  password: process.env.SILOY_ADMIN_PASSWORD ?? TEST_LOGINS.administrator.password,
}));
