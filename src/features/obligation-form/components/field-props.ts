import type { ObligationFormModel } from "@/features/obligation-form/hooks/use-obligation-form";
import type { FormValues, TextValueName } from "@/features/obligation-form/lib/form-values";

export interface FieldProps {
  model: ObligationFormModel;
  autoFocus?: boolean;
}

interface InputBinding {
  control: ObligationFormModel["form"]["control"];
  name: TextValueName;
  autoFocus: boolean | undefined;
  testID: string;
}

export function bindInput({ model, autoFocus }: FieldProps, name: TextValueName): InputBinding {
  return { control: model.form.control, name, autoFocus, testID: `input-${name}` };
}

/** Returns the i18next options that select the variant of a message for money lent or a template. */
export function getWording({ balanceType, templateId }: FormValues): Record<string, unknown> {
  return { context: balanceType === "receivable" ? balanceType : (templateId ?? undefined) };
}
