import { type ReactElement, type ReactNode, useState } from "react";

import { Platform, View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

interface ConcealableViewProps {
  isConcealed: boolean;
  children: ReactNode;
}

/**
 * Removes `children` from drawing, touch, focus and screen readers, but keeps their state and layout.
 * Under `display: none` a list would measure every row as 0 high and mount them all, and iOS would
 * destroy the navigation stack's native views.
 */
export function ConcealableView({ isConcealed, children }: ConcealableViewProps): ReactElement {
  // Android lets a hardware keyboard focus a transparent view, which only `display: none` prevents.
  const [containsFocus, setContainsFocus] = useState(false);
  const [isFocusBlocked, setIsFocusBlocked] = useState(false);
  const shouldBlockFocus =
    Platform.OS === "android" && isConcealed && (containsFocus || isFocusBlocked);
  if (shouldBlockFocus !== isFocusBlocked) setIsFocusBlocked(shouldBlockFocus);

  return (
    <View
      collapsable={false}
      aria-hidden={isConcealed}
      onFocus={() => setContainsFocus(true)}
      onBlur={() => setContainsFocus(false)}
      style={[styles.view, isConcealed && styles.concealed, isFocusBlocked && styles.unfocusable]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: "none", _web: { visibility: "hidden" } },
  unfocusable: { display: "none" },
});
