import { type ChildProcess, type SpawnOptions, spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Metro would otherwise transform on one core of two. */
export const EXPO_EXPORT_ARGUMENTS = ["export", "--max-workers", String(availableParallelism())];

type ProcessOptions = Omit<SpawnOptions, "env"> & { env?: Record<string, string> };

const runningProcesses = new Set<ChildProcess>();
let shutdown: Promise<never> | undefined;

/** Spawns a child that `runMain` stops before the script exits. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  const child = spawn(command, args, {
    stdio: "inherit",
    ...options,
    env: { ...process.env, ...options.env },
  });
  runningProcesses.add(child);
  child.once("exit", () => runningProcesses.delete(child));
  child.once("error", () => runningProcesses.delete(child));
  return child;
}

/** Runs `command` to completion and rejects on a non-zero exit status. */
export async function runProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<void> {
  const [exitCode] = await once(startProcess(command, args, options), "exit");
  if (exitCode !== 0)
    throw new Error(`\`${command} ${args.join(" ")}\` exited with status ${exitCode}`);
}

async function stopProcessesAndExit(exitCode: number): Promise<never> {
  await Promise.all(
    [...runningProcesses].map((child) => {
      child.kill("SIGINT");
      return once(child, "exit");
    }),
  );
  process.exit(exitCode);
}

/** Runs a script's `main`, then stops its children, also after an error or a signal. */
export function runMain(main: () => Promise<void>): void {
  const requestExit = (exitCode: number): Promise<never> =>
    (shutdown ??= stopProcessesAndExit(exitCode));
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => requestExit(130));
  main().then(
    () => requestExit(0),
    (error: Error) => {
      if (!shutdown) console.error(error.message);
      return requestExit(1);
    },
  );
}
