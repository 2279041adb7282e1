import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { Bird } from "@/components/bird/bird";
import { setAnnouncementsMuted } from "@/components/feedback/announcements";
import { usePinLock } from "@/features/pin-lock/hooks/use-pin-lock";
import { LockScreen } from "@/features/pin-lock/screens/lock-screen";
import { logError } from "@/lib/log-error";
import { useServices } from "@/services/services-context";

import { ConcealableView } from "./concealable-view";

/** The system takes its snapshot before JavaScript can draw a cover, so it must conceal it too. */
function useAppSwitcherProtection(isEnabled: boolean): void {
  const { setAppSwitcherProtection } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    const applyProtection = (value: boolean): void =>
      void setAppSwitcherProtection(value).catch((error) =>
        logError(`Setting app switcher protection to ${value}`, error),
      );
    applyProtection(true);
    return () => applyProtection(false);
  }, [isEnabled, setAppSwitcherProtection]);
}

/** Displays `children` only while the account is unlocked. They stay mounted and keep their state. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { status, record, isAppActive } = usePinLock();
  const isConcealed = status !== "unlocked";
  const hasPin = record !== null;
  useAppSwitcherProtection(hasPin);
  useLayoutEffect(() => {
    setAnnouncementsMuted(isConcealed);
    return () => setAnnouncementsMuted(false);
  }, [isConcealed]);

  return (
    <View style={styles.gate}>
      <ConcealableView isConcealed={isConcealed}>{children}</ConcealableView>
      {isConcealed && status !== "loading" && <LockScreen />}
      {hasPin && !isConcealed && !isAppActive && (
        <View style={styles.cover} testID="privacy-cover">
          <Bird pose="calm" size={132} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  gate: { flex: 1, backgroundColor: theme.colors.background },
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors.hero,
  },
}));
