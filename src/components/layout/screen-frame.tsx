import type { ReactElement, ReactNode } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { closeScreen } from "@/lib/navigation";
import { LONG_TEXT_LENGTH } from "@/styles/text-scale";

import { ContentColumn } from "./content-column";

/** The header does not scroll, so its text grows less than the content's. */
const MAXIMUM_FONT_SCALE = 1.2;

export interface ScreenFrameProps {
  title: string;
  /** `tab` has a large title, `detail` a back button and `modal` a close button. */
  kind?: "tab" | "detail" | "modal";
  /** A small label above the title. */
  eyebrow?: string;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  /** Shows the round Add button. */
  onAdd?: () => void;
  testID?: string;
}

/** The background, safe area and header of every screen. */
export function ScreenFrame({
  title,
  kind = "detail",
  eyebrow,
  headerActions,
  onAdd,
  testID,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isTab = kind === "tab";
  const align = isTab ? "left" : "center";
  const detailVariant = title.length >= LONG_TEXT_LENGTH ? "footnoteStrong" : "heading";
  return (
    <View style={styles.screen} testID={testID}>
      <ContentColumn style={styles.header}>
        {kind === "detail" && (
          <IconButton icon="chevron-back" label={t("actions.back")} onPress={closeScreen} />
        )}
        {kind === "modal" && (
          <IconButton icon="close" label={t("actions.close")} onPress={closeScreen} />
        )}
        <Column gap="none" isFlexible>
          {!!eyebrow && (
            <AppText
              variant="label"
              color="muted"
              align={align}
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            >
              {eyebrow}
            </AppText>
          )}
          <AppText
            variant={isTab ? "title" : detailVariant}
            align={align}
            maxFontSizeMultiplier={isTab ? 1 : MAXIMUM_FONT_SCALE}
            role="heading"
          >
            {title}
          </AppText>
        </Column>
        <Row justify="flex-end" style={styles.actions}>
          {headerActions}
        </Row>
      </ContentColumn>
      {children}
      {onAdd && (
        <ContentColumn>
          <Touchable aria-label={t("addDebt")} onPress={onAdd} style={styles.addButton}>
            <Icon name="add" color="onAccent" size={28} />
          </Touchable>
        </ContentColumn>
      )}
    </View>
  );
}

/** The space after scrolling content that keeps it clear of the Add button and the home bar. */
export function BottomSpacer({ kind, onAdd }: ScreenFrameProps): ReactElement {
  return <View style={styles.spacer(kind === "tab", onAdd !== undefined)} />;
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.lg,
    paddingBottom: theme.spacing.md,
  },
  actions: { minWidth: theme.size.touchTarget, minHeight: theme.size.touchTarget },
  addButton: {
    position: "absolute",
    right: theme.spacing.gutter,
    bottom: theme.spacing.lg,
    width: theme.size.addButton,
    height: theme.size.addButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
    boxShadow: "0 4px 12px rgba(0, 0, 0, 0.22)",
  },
  spacer: (isTab: boolean, hasAddButton: boolean) => ({
    height:
      theme.spacing.xl +
      (hasAddButton ? theme.size.addButton : 0) +
      (isTab ? 0 : runtime.insets.bottom),
  }),
}));
