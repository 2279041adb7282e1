import { mkdirSync } from "node:fs";

import { loadSampleData } from "../dev/sample-data/load-sample-data";
import { TEST_LOGINS } from "../dev/test-logins";
import { startEmulators } from "./lib/emulators";
import { DEV_ENDPOINTS } from "./lib/endpoints";
import { EXPO_ENVIRONMENT, runMain, runProcess } from "./lib/processes";

runMain(async () => {
  const { appPort, appUrl } = DEV_ENDPOINTS;
  const dataDirectory = `.dev-data/${appPort}`;
  mkdirSync(dataDirectory, { recursive: true });
  console.log("Starting the Firebase emulators…");
  await startEmulators(DEV_ENDPOINTS, dataDirectory);
  await loadSampleData();

  console.log(`\nSiloy: ${appUrl}\n\nTest logins:`);
  for (const { email, password, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email}  ${password}  (${description})`);
  }
  console.log("\nCtrl-C stops everything and keeps the data.\n");
  await runProcess("expo", ["start", "--dev-client", "--port", String(appPort), "--web", "dev"], {
    env: { ...EXPO_ENVIRONMENT, BROWSER: "none" },
  });
});
