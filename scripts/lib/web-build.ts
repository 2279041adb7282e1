import { once } from "node:events";
import { createServer } from "node:http";

import sirv from "sirv";

import type { Endpoints } from "../../dev/endpoints";
import { EXPO_ENVIRONMENT, EXPO_EXPORT_ARGUMENTS, runProcess } from "./processes";

/** Exports the dev entry as an optimised web bundle and serves it at `appUrl`. */
export async function serveWebBuild({ host, appPort }: Endpoints): Promise<void> {
  await runProcess("expo", [...EXPO_EXPORT_ARGUMENTS, "-p", "web", "--output-dir", "dist", "dev"], {
    env: EXPO_ENVIRONMENT,
    stdio: ["ignore", "ignore", "inherit"],
  });
  await once(
    createServer(sirv("dev/dist", { single: true, dev: true })).listen(appPort, host),
    "listening",
  );
}
