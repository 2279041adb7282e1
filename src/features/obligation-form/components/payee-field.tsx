import { type ReactElement, useMemo } from "react";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { TextField } from "@/components/form/text-fields";
import { Pill } from "@/components/ui/pills";
import { Row } from "@/components/ui/stack";
import { useAccountState } from "@/data/hooks/use-account";
import { indexPayees, suggestPayees } from "@/domain/counterparties/payee-suggestions";

import { type FieldProps, bindInput, getWording } from "./field-props";

export function PayeeField(props: FieldProps): ReactElement {
  const { t } = useTranslation("obligationForm");
  const { form, values } = props.model;
  const items = useAccountState((state) => state.items);
  const payeeIndex = useMemo(() => indexPayees(items.map((item) => item.obligation)), [items]);
  const suggestions = suggestPayees(payeeIndex, values.payee);
  return (
    <TextField
      {...bindInput(props, "payee")}
      label={t("labels.payee", getWording(values))}
      autoCapitalize="words"
      autoCorrect={false}
    >
      {suggestions.length > 0 && (
        <Row gap="none" isWrapping style={styles.suggestions} testID="payee-suggestions">
          {suggestions.map((payee) => (
            <Pill
              key={payee}
              icon="person-outline"
              label={payee}
              onPress={() => form.setValue("payee", payee, { shouldDirty: true })}
            />
          ))}
        </Row>
      )}
    </TextField>
  );
}

const styles = StyleSheet.create((theme) => ({
  suggestions: { columnGap: theme.spacing.sm },
}));
