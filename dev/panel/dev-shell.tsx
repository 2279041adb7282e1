import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { DevSettings, Platform, View, useWindowDimensions } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { DevPanel } from "./dev-panel";

/** From this window width on, the panel is docked beside the app. */
const DOCKING_WIDTH = 900;

/** Calls `listener` from the phone's developer menu, or on Alt+Shift+D in a browser. */
function subscribeToToggle(listener: () => void): (() => void) | undefined {
  if (Platform.OS !== "web") return void DevSettings.addMenuItem("Siloy dev panel", listener);
  const handleKey = (event: KeyboardEvent): void => {
    if (event.altKey && event.shiftKey && event.code === "KeyD") listener();
  };
  window.addEventListener("keydown", handleKey, true);
  return () => window.removeEventListener("keydown", handleKey, true);
}

/** Places the dev panel outside the app's own screens. */
export function DevShell({ children }: { children: ReactNode }): ReactElement {
  const isDocked = useWindowDimensions().width >= DOCKING_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => subscribeToToggle(() => setIsOpen((wasOpen) => !wasOpen)), []);
  return (
    <View style={styles.shell}>
      <View style={styles.app}>{children}</View>
      {(isDocked || isOpen) && (
        <View
          role="complementary"
          aria-label="Dev panel"
          style={[styles.panel, isDocked ? styles.docked : styles.overlaid]}
        >
          <DevPanel onClose={isDocked ? undefined : () => setIsOpen(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  shell: { flex: 1, flexDirection: "row" },
  app: { flex: 1, minWidth: 0 },
  panel: { paddingTop: runtime.insets.top, backgroundColor: theme.colors.card },
  docked: { width: 340, borderLeftWidth: 1, borderColor: theme.colors.border },
  overlaid: { position: "absolute", inset: 0 },
}));
