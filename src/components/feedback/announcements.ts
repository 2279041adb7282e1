import { useEffect } from "react";

import { AccessibilityInfo } from "react-native";

let areAnnouncementsMuted = false;

/** Stops announcements to screen readers, for as long as the app's content is hidden. */
export function setAnnouncementsMuted(isMuted: boolean): void {
  areAnnouncementsMuted = isMuted;
}

export function announceMessage(message: string): void {
  if (!areAnnouncementsMuted) AccessibilityInfo.announceForAccessibility(message);
}

/** Announces each new `message`. Unlike a browser, a phone does not announce the role `alert`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
