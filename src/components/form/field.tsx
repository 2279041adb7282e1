import type { ReactElement, ReactNode } from "react";

import { View } from "react-native";

import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";

import { useAnnouncement } from "@/components/feedback/announcements";
import { AppText } from "@/components/ui/app-text";
import type { ColorName } from "@/styles/themes";

/** The props with which a field binds to a value of a form. */
export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      {children}
      {!!error && (
        <AppText variant="footnote" color="danger" role="alert">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The carded body of an input. */
export function InputBody({
  isInvalid,
  isFocused,
  children,
}: {
  isInvalid?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.body(isInvalid ? "danger" : isFocused ? "accent" : "border")}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  body: (borderColor: ColorName) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
    minHeight: theme.size.control,
    paddingHorizontal: 14,
    borderRadius: theme.radius.tile,
    borderWidth: 1,
    borderColor: theme.colors[borderColor],
    backgroundColor: theme.colors.card,
  }),
}));
