/** Resolves once the renders that are already committed have been painted. */
export function waitForPaint(): Promise<void> {
  // A frame callback runs before that frame's paint, and a timer that it starts runs after.
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
