import type { FunctionDependencies } from "../dependencies";

export function createEarningsFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
