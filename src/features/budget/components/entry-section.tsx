import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import { openEntryForm } from "@/features/budget/lib/entry-navigation";

import { EntryRow } from "./entry-row";

interface EntrySectionProps {
  kind: BudgetEntry["kind"];
  entries: readonly BudgetEntry[];
}

export function EntrySection({ kind, entries }: EntrySectionProps): ReactElement {
  const { t } = useTranslation(["budget", "common"]);
  const addEntry = (): void => openEntryForm({ kind });
  return (
    <Section
      title={t(`${kind}.title`)}
      action={{ label: t("common:actions.add"), "aria-label": t(`${kind}.add`), onPress: addEntry }}
    >
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <ListRow
          icon="add"
          title={t(`${kind}.emptyTitle`)}
          subtitle={t(`${kind}.emptyMessage`)}
          onPress={addEntry}
        />
      )}
    </Section>
  );
}
