import { type ReactElement, type ReactNode, useState } from "react";

import { View } from "react-native";

import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { TOKENS } from "@/styles/themes";

import { ContentColumn } from "./content-column";
import { BottomSpacer, ScreenFrame, type ScreenFrameProps } from "./screen-frame";
import { usePullToRefresh } from "./use-pull-to-refresh";

export interface ScreenProps extends ScreenFrameProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A scrolling screen whose children are spaced by the section gap. */
export function Screen({ footer, onRefresh, children, ...frameProps }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + TOKENS.size.touchTarget}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <ContentColumn style={styles.content}>{children}</ContentColumn>
        <BottomSpacer {...frameProps} />
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <ContentColumn style={styles.footerContent}>{footer}</ContentColumn>
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  content: { gap: theme.spacing.gutter },
  footer: {
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  footerContent: { gap: theme.spacing.sm, paddingVertical: theme.spacing.md },
}));
