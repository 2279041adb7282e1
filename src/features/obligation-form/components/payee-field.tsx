import { type ReactElement, useMemo } from "react";

import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-fields";
import { Pill, PillRow } from "@/components/ui/pills";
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
        <PillRow testID="payee-suggestions">
          {suggestions.map((payee) => (
            <Pill
              key={payee}
              icon="person-outline"
              label={payee}
              onPress={() => form.setValue("payee", payee, { shouldDirty: true })}
            />
          ))}
        </PillRow>
      )}
    </TextField>
  );
}
