import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { closeSheet, showSaveError } from "@/components/feedback/overlays";
import { Field } from "@/components/form/field";
import { CATEGORY_ICONS } from "@/components/obligations/obligation-appearance";
import { Button } from "@/components/ui/button";
import { PillGroup } from "@/components/ui/pills";
import { Column } from "@/components/ui/stack";
import { useAccount } from "@/data/hooks/use-account";
import { useLocalValue } from "@/data/hooks/use-local-value";
import { writeLocalValue } from "@/data/local-values";
import { CATEGORIES } from "@/domain/schemas/obligation";
import { type CategoryFilter, SORT_ORDERS } from "@/features/obligations/lib/list-model";
import { SORT_PREFERENCE } from "@/features/obligations/lib/sort-preference";

interface ListOptionsProps {
  initialCategory: CategoryFilter;
  onCategoryChange: (category: CategoryFilter) => void;
}

/** The content of the filter sheet. Choices apply at once; only the sort order is remembered. */
export function ListOptions({ initialCategory, onCategoryChange }: ListOptionsProps): ReactElement {
  const { t } = useTranslation(["obligations", "common"]);
  const { store } = useAccount();
  const sortOrder = useLocalValue(SORT_PREFERENCE);
  const [category, setCategory] = useState(initialCategory);
  const categoryOptions = CATEGORIES.map((value) => ({
    value,
    label: t(`common:categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <Column gap="lg">
      <Field label={t("filter.category")}>
        <PillGroup<CategoryFilter>
          label={t("filter.category")}
          options={[{ value: "all", label: t("filter.allCategories") }, ...categoryOptions]}
          value={category}
          onChange={(value) => {
            setCategory(value);
            onCategoryChange(value);
          }}
        />
      </Field>
      <Field label={t("filter.sort")}>
        <PillGroup
          label={t("filter.sort")}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
          value={sortOrder}
          onChange={(value) => writeLocalValue(store, SORT_PREFERENCE, value).catch(showSaveError)}
        />
      </Field>
      <Button label={t("common:actions.done")} onPress={closeSheet} />
    </Column>
  );
}
