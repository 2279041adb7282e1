/** Logs a failure that the caller recovers from. `operation` names what failed. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
