/** Returns a function that runs `callback` at once or, while a pointer is down, after its click. */
export function deferDuringPress(callback: () => void): () => void {
  let isPressed = false;
  let isDeferred = false;
  const requestCall = (): void => {
    isDeferred = isPressed;
    if (!isPressed) callback();
  };
  const handleRelease = (): void => {
    isPressed = false;
    if (isDeferred) setTimeout(requestCall);
  };
  window.addEventListener("pointerdown", () => (isPressed = true), { capture: true });
  window.addEventListener("pointerup", handleRelease, { capture: true });
  window.addEventListener("pointercancel", handleRelease, { capture: true });
  return requestCall;
}
