import type { FunctionDependencies } from "../dependencies";

export function createAccountFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
