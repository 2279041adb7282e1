import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-fields";
import { AmountField, TextField } from "@/components/form/text-fields";
import { CATEGORY_ICONS } from "@/components/obligations/obligation-appearance";
import { CATEGORIES, FREQUENCIES, OBLIGATION_TYPES } from "@/domain/schemas/obligation";
import type { FieldId } from "@/features/obligation-form/lib/field-layout";

import { InterestRateField, MainAmountField } from "./amount-fields";
import { DueField, EndDateField } from "./date-fields";
import { BillSplitNotice, ChangeScopeField } from "./edit-effects";
import { type FieldProps, bindInput, getWording } from "./field-props";
import { PayeeField } from "./payee-field";

const INTEREST_BASES = ["flat", "diminishing"] as const;
const BALANCE_TYPES = ["payable", "receivable"] as const;

export function ObligationField({
  fieldId,
  ...props
}: FieldProps & { fieldId: FieldId }): ReactElement {
  const { t } = useTranslation(["obligationForm", "common"]);
  const { form, values } = props.model;
  const { control } = form;
  const wording = getWording(values);

  switch (fieldId) {
    case "payee":
      return <PayeeField {...props} />;
    case "amount":
      return (
        <>
          <MainAmountField {...props} />
          {values.type === "recurring" && <ChangeScopeField {...props.model} />}
        </>
      );
    case "interestRate":
      return (
        <>
          <InterestRateField {...props} />
          <ChangeScopeField {...props.model} />
        </>
      );
    case "due":
      return <DueField {...props} />;
    case "endDate":
      return <EndDateField {...props} />;
    case "name":
      return (
        <TextField
          {...bindInput(props, fieldId)}
          label={t("labels.name")}
          placeholder={t("hints.name")}
        />
      );
    case "notes":
      return <TextField {...bindInput(props, fieldId)} label={t("labels.notes")} multiline />;
    case "principal":
    case "scheduledPayment":
      return (
        <AmountField
          {...bindInput(props, fieldId)}
          label={t(`labels.${fieldId}`, wording)}
          hint={t(`hints.${fieldId}`, wording)}
        />
      );
    case "installmentCount":
    case "priorInstallmentCount":
      return (
        <TextField
          {...bindInput(props, fieldId)}
          label={t(`labels.${fieldId}`, wording)}
          hint={t(`hints.${fieldId}`, wording)}
          inputMode="numeric"
          selectTextOnFocus
        />
      );
    case "type":
      return (
        <ChoiceField
          control={control}
          name={fieldId}
          label={t("labels.type")}
          hint={t(`typeHints.${values.type}`)}
          options={OBLIGATION_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        />
      );
    case "interestBasis":
      return (
        <ChoiceField
          control={control}
          name={fieldId}
          label={t("labels.interestBasis")}
          hint={t(`interestBasisHints.${values.interestBasis}`)}
          options={INTEREST_BASES.map((value) => ({ value, label: t(`interestBases.${value}`) }))}
        />
      );
    case "frequency":
      return (
        <>
          <ChoiceField
            control={control}
            name={fieldId}
            label={t("labels.frequency")}
            options={FREQUENCIES.map((value) => ({
              value,
              label: t(`common:frequencies.${value}`),
            }))}
          />
          <BillSplitNotice {...props.model} />
        </>
      );
    case "balanceType":
      return (
        <ChoiceField
          control={control}
          name={fieldId}
          label={t("labels.balanceType")}
          options={BALANCE_TYPES.map((value) => ({ value, label: t(`balanceTypes.${value}`) }))}
        />
      );
    case "category":
      return (
        <ChoiceField
          control={control}
          name={fieldId}
          label={t("labels.category")}
          options={CATEGORIES.map((value) => ({
            value,
            label: t(`common:categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
        />
      );
  }
}
