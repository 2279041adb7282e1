import { expect, getButton, getText } from "./app";
import { openSetting } from "./settings";

export const getLockScreen = (page) => page.getByTestId("lock-screen");

/** Taps the digits of `pin` once the previous entry has been evaluated. */
export async function enterPin(page, pin) {
  await expect(page.getByRole("img", { name: "0 of 4 digits entered" })).toBeVisible();
  for (const digit of pin) await getButton(page, digit).click();
}

/** Sets a PIN and stays on the PIN settings. */
export async function setPin(page, pin) {
  await openSetting(page, /^PIN lock/);
  await getButton(page, "Set a PIN").click();
  await enterPin(page, pin);
  await enterPin(page, pin);
  await expect(getText(page, "Your PIN is on")).toBeVisible();
}

/** The web build derives the app's activity from the page's visibility. */
export async function setVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

export async function suspendApp(page, durationMs) {
  await setVisibility(page, "hidden");
  await page.clock.fastForward(durationMs);
  await setVisibility(page, "visible");
}
