import { type ReactElement, useEffect, useState } from "react";

import { BackHandler, Keyboard, Platform, ScrollView } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { ContentColumn } from "@/components/layout/content-column";
import { EmptyState } from "@/components/layout/screen-states";
import { Button } from "@/components/ui/button";
import { useAccount } from "@/data/hooks/use-account";
import { UnlockPad } from "@/features/pin-lock/components/unlock-pad";
import { usePinLock } from "@/features/pin-lock/hooks/use-pin-lock";
import { logError } from "@/lib/log-error";

/** The account's dialogs are concealed with its screens, so sign-out is confirmed inline. */
function LockScreenContent(): ReactElement {
  const { t } = useTranslation(["pinLock", "common"]);
  const account = useAccount();
  const { lock, status } = usePinLock();
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isUnreadable = status === "unreadable";

  if (!isUnreadable && !isPinForgotten)
    return (
      <>
        <UnlockPad />
        <Button variant="link" label={t("unlock.forgot")} onPress={() => setIsPinForgotten(true)} />
      </>
    );

  const signOut = (): void => {
    setIsSigningOut(true);
    account.signOut().catch((error) => logError("Signing out from the lock screen", error));
  };
  const reason = isUnreadable ? "unreadable" : "forgotten";
  const alternative = isUnreadable
    ? { label: t("common:actions.retry"), onPress: () => lock.loadRecord() }
    : { label: t("common:actions.cancel"), onPress: () => setIsPinForgotten(false) };
  return (
    <>
      <EmptyState
        pose={isUnreadable ? "overdue" : "calm"}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      />
      <Button label={t("unlock.signOut")} isBusy={isSigningOut} onPress={signOut} />
      <Button variant="secondary" disabled={isSigningOut} {...alternative} />
    </>
  );
}

export function LockScreen(): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    // A link can open a concealed form whose field requests focus.
    const subscription = Keyboard.addListener("keyboardDidShow", () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    // Back would otherwise close the concealed screens.
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={SCROLL_CONTENT_STYLE}
      bounces={false}
      testID="lock-screen"
    >
      <ContentColumn style={styles.content}>
        <LockScreenContent />
      </ContentColumn>
    </ScrollView>
  );
}

const SCROLL_CONTENT_STYLE = { flexGrow: 1, justifyContent: "center" } as const;

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { position: "absolute", inset: 0, backgroundColor: theme.colors.background },
  content: {
    gap: theme.spacing.sm,
    paddingTop: runtime.insets.top + theme.spacing.lg,
    paddingBottom: runtime.insets.bottom + theme.spacing.sm,
  },
}));
