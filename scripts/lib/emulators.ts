import { openSync, readFileSync, writeFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

import type { Endpoints } from "../../dev/endpoints";
import baseConfig from "../../firebase.dev.json";
import { bundleFunctions } from "./bundle-functions";
import { requirePrerequisites } from "./prerequisites";
import { startProcess } from "./processes";

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

function writeEmulatorConfig({ host, appPort, ports }: Endpoints): string {
  const { firestoreWebSocket, ...emulatorPorts } = ports;
  const addresses = Object.entries(emulatorPorts).map(([name, port]) => [name, { host, port }]);
  const emulators = {
    ...baseConfig.emulators,
    ...Object.fromEntries(addresses),
    firestore: { host, port: ports.firestore, websocketPort: firestoreWebSocket },
  };
  const configPath = `firebase.dev.${appPort}.json`;
  writeFileSync(configPath, JSON.stringify({ ...baseConfig, emulators }));
  return configPath;
}

/**
 * Starts the emulators in `emulatorNames`, and points firebase-admin at them in this process and its
 * children. With `dataDirectory`, their data is imported from and exported to it.
 */
export async function startEmulators(
  endpoints: Endpoints,
  dataDirectory?: string,
  emulatorNames = ["auth", "firestore", "functions"],
): Promise<void> {
  const { host, appPort, ports, projectId } = endpoints;
  requirePrerequisites(["node", "firebase", "java"]);
  const hasFunctions = emulatorNames.includes("functions");
  if (hasFunctions) await bundleFunctions("dev/functions/index.ts", "dev/functions");

  const logPath = `emulators-${appPort}.log`;
  const logDescriptor = openSync(logPath, "w");
  const args = ["emulators:start", "--only", emulatorNames.join(), "--project", projectId];
  args.push("--config", writeEmulatorConfig(endpoints));
  if (dataDirectory) args.push("--import", dataDirectory, "--export-on-exit");
  process.env.METADATA_SERVER_DETECTION = "none";
  const emulators = startProcess("firebase", args, {
    // A separate process group: a second SIGINT, from the terminal, would abort the data export.
    detached: true,
    stdio: ["ignore", logDescriptor, logDescriptor],
    env: {
      NO_UPDATE_NOTIFIER: "1",
      npm_config_offline: "true",
      FUNCTIONS_EMULATOR_PARALLEL: "2",
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    },
  });

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  let log = "";
  while (
    !log.includes("All emulators ready") &&
    emulators.exitCode === null &&
    Date.now() < deadline
  ) {
    await sleep(POLL_INTERVAL_MS);
    log = readFileSync(logPath, "utf8");
  }
  // The CLI reports readiness even when the functions failed to load.
  if (
    !log.includes("All emulators ready") ||
    (hasFunctions && !log.includes("Loaded functions definitions"))
  ) {
    throw new Error(`The Firebase emulators failed to start:\n${log}`);
  }
  Object.assign(process.env, {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  });
}
