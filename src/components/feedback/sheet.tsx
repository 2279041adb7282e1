import type { ReactElement } from "react";

import { View } from "react-native";

import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { ContentColumn } from "@/components/layout/content-column";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Row } from "@/components/ui/stack";
import { TOKENS } from "@/styles/themes";

import { ModalLayer } from "./modal-layer";
import { type SheetRequest, closeSheet } from "./overlays";

function SheetBackground(): ReactElement {
  return <View style={styles.background} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

export function Sheet({
  title,
  content,
  hasDraggableContent,
  actions,
}: SheetRequest): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer role="dialog" label={title} onDismiss={closeSheet}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!hasDraggableContent}
        topInset={insets.top + TOKENS.spacing.xl}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={closeSheet}
      >
        <BottomSheetScrollView>
          <ContentColumn style={styles.content}>
            <Row justify="space-between" style={styles.header}>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              <IconButton icon="close" label={t("actions.close")} onPress={closeSheet} />
            </Row>
            {content}
            {actions?.map(({ label, description, icon, isDestructive, onPress }) => (
              <ListRow
                key={label}
                icon={icon}
                tone={isDestructive ? "danger" : "accent"}
                title={label}
                subtitle={description}
                onPress={() => {
                  closeSheet();
                  onPress();
                }}
              />
            ))}
          </ContentColumn>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: theme.spacing.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.control,
  },
  header: { marginBottom: theme.spacing.sm },
  content: { paddingBottom: runtime.insets.bottom + theme.spacing.gutter },
}));
