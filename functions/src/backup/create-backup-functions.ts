import type { FunctionDependencies } from "../dependencies";

export function createBackupFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
