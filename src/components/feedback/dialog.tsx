import type { ReactElement } from "react";

import { ScrollView } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/stack";

import { ModalLayer } from "./modal-layer";
import { type DialogRequest, closeDialog } from "./overlays";

export function Dialog({ title, message, choices, cancelLabel }: DialogRequest): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalLayer role="alertdialog" label={title} onDismiss={() => closeDialog()}>
      <ScrollView style={styles.panel} bounces={false}>
        <Column gap="gutter" style={styles.content}>
          <Column>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {!!message && <AppText color="muted">{message}</AppText>}
          </Column>
          <Column>
            {choices.map(({ label, value, variant }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => closeDialog(value)}
              />
            ))}
            <Button
              label={cancelLabel ?? t("actions.cancel")}
              variant="secondary"
              onPress={() => closeDialog()}
            />
          </Column>
        </Column>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    flexGrow: 0,
    alignSelf: "center",
    width: "88%",
    maxWidth: 400,
    maxHeight: "84%",
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.card,
  },
  content: { padding: theme.spacing.gutter },
}));
