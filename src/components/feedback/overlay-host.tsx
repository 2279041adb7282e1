import { type ReactElement, type ReactNode, useEffect } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { useTransitionValue } from "@/lib/use-transition-value";

import { Dialog } from "./dialog";
import { closeDialog, closeSheet, useOverlayStore } from "./overlays";
import { Sheet } from "./sheet";
import { Toast } from "./toast";

/** Renders the sheet, the dialog and the toast above `children`, in the same view hierarchy. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { toast, dialog, sheet } = useOverlayStore();
  // A toast often accompanies a change of screen, which renders first.
  const deferredToast = useTransitionValue(toast);
  useEffect(
    () => () => {
      closeDialog();
      closeSheet();
    },
    [],
  );

  return (
    <View style={styles.container}>
      <View
        style={styles.container}
        collapsable={false}
        aria-hidden={dialog !== null || sheet !== null}
      >
        {children}
      </View>
      {toast && toast === deferredToast && <Toast toast={toast} />}
      {sheet && !dialog && (
        <Sheet
          key={sheet.key}
          title={sheet.title}
          content={sheet.content}
          hasDraggableContent={sheet.hasDraggableContent}
          actions={sheet.actions}
        />
      )}
      {dialog && <Dialog {...dialog} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
