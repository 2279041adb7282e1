import { type ReactElement, type ReactNode, useEffect } from "react";

import { BackHandler, Platform, Pressable, View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

interface ModalLayerProps {
  role: "dialog" | "alertdialog";
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A full-screen backdrop that a tap, Android's back button or the escape gesture dismisses. */
export function ModalLayer({ role, label, onDismiss, children }: ModalLayerProps): ReactElement {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <View
      role={role}
      aria-label={label}
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={styles.layer}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={styles.backdrop}
        testID="backdrop"
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  layer: { position: "absolute", inset: 0, justifyContent: "center" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: theme.colors.backdrop },
}));
