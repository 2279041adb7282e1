import { useEffect, useRef } from "react";

import { useToday } from "@/data/hooks/use-account";
import type { TemplateId } from "@/domain/schemas/obligation";
import { TEXT_VALUE_NAMES } from "@/features/obligation-form/lib/form-values";
import {
  DERIVED_VALUE_NAMES,
  createTemplateValues,
  deriveValues,
} from "@/features/obligation-form/lib/templates";

import type { ObligationFormModel } from "./use-obligation-form";

/**
 * Keeps the derived values of a new obligation current, and returns the function that applies a
 * template. Text that the user typed survives a change of template.
 */
export function useTemplates({
  form,
  values,
}: ObligationFormModel): (templateId: TemplateId | null) => void {
  const today = useToday();
  const { setValue, reset } = form;
  const previousDerivedValues = useRef(deriveValues(values));

  useEffect(() => {
    const derivedValues = deriveValues(values);
    DERIVED_VALUE_NAMES.forEach((name) => {
      const isUnedited = values[name] === previousDerivedValues.current[name];
      if (isUnedited && values[name] !== derivedValues[name]) setValue(name, derivedValues[name]);
    });
    previousDerivedValues.current = derivedValues;
  }, [values, setValue]);

  return (templateId) => {
    const uneditedValues = { ...form.formState.defaultValues, ...deriveValues(values) };
    const templateValues = createTemplateValues(templateId, uneditedValues.payee ?? "", today);
    previousDerivedValues.current = deriveValues(templateValues);
    reset(templateValues);
    TEXT_VALUE_NAMES.forEach((name) => {
      if (values[name] !== "" && values[name] !== uneditedValues[name])
        setValue(name, values[name], { shouldDirty: true });
    });
  };
}
