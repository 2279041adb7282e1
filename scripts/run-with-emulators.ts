// Usage: run-with-emulators.ts [--web] COMMAND [ARGUMENT...]
import { startEmulators } from "./lib/emulators";
import { TEST_ENDPOINTS } from "./lib/endpoints";
import { runMain, runProcess } from "./lib/processes";
import { serveWebBuild } from "./lib/web-build";

runMain(async () => {
  const needsWebBuild = process.argv[2] === "--web";
  const [command, ...args] = process.argv.slice(needsWebBuild ? 3 : 2);
  if (!command) throw new Error("Missing COMMAND argument");
  await Promise.all([
    startEmulators(TEST_ENDPOINTS),
    needsWebBuild && serveWebBuild(TEST_ENDPOINTS),
  ]);
  await runProcess(command, args);
});
