import type { FunctionDependencies } from "../dependencies";

export function createSharingFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
