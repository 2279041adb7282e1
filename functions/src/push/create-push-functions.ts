import type { FunctionDependencies } from "../dependencies";

export function createPushFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
