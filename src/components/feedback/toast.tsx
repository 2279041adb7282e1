import { type ReactElement, useEffect } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { Bird } from "@/components/bird/bird";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { isTextOversized } from "@/styles/text-scale";

import { type ToastRequest, closeToast } from "./overlays";

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;
/** Clears the tab bar with the Add button above it, and a form's footer. */
const BOTTOM_OFFSET = 144;

export function Toast({ toast }: { toast: ToastRequest }): ReactElement {
  const { message, isError, action, birdPose } = toast;
  useEffect(() => {
    const timer = setTimeout(
      closeToast,
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role={isError ? "alert" : "status"}
      style={styles.pill(action !== undefined)}
      testID="toast"
    >
      {birdPose ? (
        <View style={styles.bird}>
          <Bird key={message} pose={birdPose} size={44} />
        </View>
      ) : (
        <Icon name={isError ? "alert-circle" : "checkmark-circle"} color="background" size={18} />
      )}
      <AppText variant="footnoteStrong" color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            closeToast();
            action.onPress();
          }}
        >
          <AppText variant="label" color="background">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  pill: (isInteractive: boolean) => ({
    position: "absolute",
    bottom: runtime.insets.bottom + BOTTOM_OFFSET,
    alignSelf: "center",
    maxWidth: "90%",
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.text,
    pointerEvents: isInteractive ? "auto" : "none",
  }),
  bird: {
    display: isTextOversized(runtime.screen.width, runtime.fontScale) ? "none" : "flex",
    marginVertical: theme.spacing.sm,
    marginLeft: -8,
  },
  message: { paddingVertical: theme.spacing.md },
  action: {
    minWidth: theme.size.touchTarget,
    minHeight: theme.size.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
}));
