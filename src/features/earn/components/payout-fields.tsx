import type { ReactElement } from "react";

import type { InputModeOptions } from "react-native";

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-fields";
import { AmountField, TextField } from "@/components/form/text-fields";
import { PillGroup } from "@/components/ui/pills";
import { PROGRAM_TERMS } from "@/domain/earnings/program";
import { PAYOUT_METHODS, type PayoutMethod } from "@/domain/earnings/records";
import { type Centavos, formatAmount } from "@/domain/money";
import type { PayoutForm } from "@/features/earn/hooks/use-payout-form";

const METHOD_INPUTS: Record<PayoutMethod, { providers: string[]; inputMode: InputModeOptions }> = {
  mobile_wallet: { providers: ["GCash", "Maya"], inputMode: "tel" },
  bank: { providers: ["BDO", "BPI", "Landbank", "Metrobank"], inputMode: "numeric" },
  e_wallet: { providers: ["GrabPay", "ShopeePay", "PayPal"], inputMode: "email" },
};

interface PayoutFieldsProps {
  form: PayoutForm;
  availableAmount: Centavos;
}

export function PayoutFields({ form, availableAmount }: PayoutFieldsProps): ReactElement {
  const { t } = useTranslation("earn");
  const { control } = form;
  const [method, providerName] = useWatch({ control, name: ["method", "providerName"] });
  const { providers, inputMode } = METHOD_INPUTS[method];
  const handleMethodChange = (selectedMethod: PayoutMethod): void => {
    if (selectedMethod === method) return;
    if (providers.includes(providerName)) form.setValue("providerName", "");
    form.clearErrors("accountNumber");
  };
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label={t("payout.amount")}
        hint={t("payout.amountHint", {
          available: formatAmount(availableAmount),
          minimum: formatAmount(PROGRAM_TERMS.minimumPayoutAmount),
        })}
        isLarge
      />
      <ChoiceField
        control={control}
        name="method"
        label={t("payout.method")}
        options={PAYOUT_METHODS.map((value) => ({
          value,
          label: t(`payout.methods.${value}.name`),
        }))}
        onSelect={handleMethodChange}
      />
      <TextField
        control={control}
        name="providerName"
        label={t(`payout.methods.${method}.provider`)}
        autoCapitalize="words"
        autoCorrect={false}
      >
        <PillGroup
          label={t("payout.suggestions")}
          options={providers.map((value) => ({ value, label: value }))}
          value={providerName}
          onChange={(value) =>
            form.setValue("providerName", value, { shouldDirty: true, shouldValidate: true })
          }
        />
      </TextField>
      <TextField
        control={control}
        name="accountName"
        label={t("payout.accountName")}
        hint={t("payout.accountNameHint")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="accountNumber"
        label={t("payout.accountNumber")}
        hint={t(`payout.methods.${method}.numberHint`)}
        inputMode={inputMode}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
