import { SYSTEM_STATE_KEY } from "../../../dev/browser/notifications/system-state";
import { expect } from "./app";

/** Returns the browser's notification tray, which shows the newest delivered notification. */
export const getTray = (page) => page.frameLocator("#notification-tray").getByRole("main");

/** Returns the `pending` or the `delivered` notification requests of a device, oldest first. */
export function listNotifications(page, list) {
  return page.evaluate(
    ([key, field]) => JSON.parse(localStorage.getItem(key) ?? "{}")[field] ?? [],
    [SYSTEM_STATE_KEY, list],
  );
}

export const expectNotifications = (page, list) => expect.poll(() => listNotifications(page, list));

/** Sets `status`, `allowsExactAlarms` or `promptResult`, then returns the app to the foreground. */
export function setNotificationPermissions(page, permissions) {
  return page.evaluate(
    ([key, changes]) => {
      localStorage.setItem(
        key,
        JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changes }),
      );
      document.dispatchEvent(new Event("visibilitychange"));
    },
    [SYSTEM_STATE_KEY, permissions],
  );
}
