import { type ReactElement, useMemo } from "react";

import { useTranslation } from "react-i18next";

import { closeSheet, showSheet } from "@/components/feedback/overlays";
import { AppText } from "@/components/ui/app-text";
import { Disclosure } from "@/components/ui/disclosure";
import { ListRow } from "@/components/ui/list-row";
import { PillGroup, type PillOption } from "@/components/ui/pills";
import { Column } from "@/components/ui/stack";
import {
  ASSIGNABLE_FIELDS,
  type ColumnMapping,
  type ImportField,
  assignColumn,
  hasRequiredColumns,
} from "@/domain/csv/columns";
import { truncateValue } from "@/domain/csv/import-error";
import type { Sheet } from "@/domain/csv/read-sheet";

interface ColumnEditorProps {
  sheet: Sheet;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** Returns the columns that have a header or a value, each with its first value. */
function listColumns({
  headers,
  rows,
}: Sheet): { index: number; header: string; sample: string }[] {
  return headers.flatMap((header, index) => {
    const sample = rows.find(({ cells }) => cells[index])?.cells[index] ?? "";
    return header || sample
      ? { index, header: truncateValue(header), sample: truncateValue(sample) }
      : [];
  });
}

export function ColumnEditor({ sheet, mapping, onChange }: ColumnEditorProps): ReactElement {
  const { t } = useTranslation("importExport");
  const columns = useMemo(() => listColumns(sheet), [sheet]);
  const describeField = (field: ImportField | undefined): string =>
    field ? t(`fields.${field}`) : t("columns.ignored");

  const showFieldChoices = (columnIndex: number, description: string): void => {
    const options = [...ASSIGNABLE_FIELDS, undefined].map(
      (field): PillOption<ImportField | ""> => ({
        value: field ?? "",
        label: describeField(field),
      }),
    );
    showSheet({
      title: t("columns.question"),
      content: (
        <Column>
          <AppText color="muted">{description}</AppText>
          <PillGroup
            label={t("columns.question")}
            options={options}
            value={mapping[columnIndex] ?? ""}
            onChange={(field) => {
              closeSheet();
              onChange(assignColumn(mapping, columnIndex, field || undefined));
            }}
          />
        </Column>
      ),
    });
  };

  const counts = { usedCount: mapping.filter(Boolean).length, totalCount: columns.length };
  const unusedHeaders = columns.flatMap(({ index, header, sample }) =>
    header && sample && !mapping[index] ? header : [],
  );
  return (
    <Column gap="none">
      <Disclosure
        label={t("columns.title", counts)}
        isExpansionRequired={!hasRequiredColumns(mapping)}
      >
        {columns.map(({ index, header, sample }) => {
          const title = header || t("columns.unnamed", { number: index + 1 });
          return (
            <ListRow
              key={index}
              testID="import-column"
              title={title}
              subtitle={sample}
              value={describeField(mapping[index])}
              valueColor={mapping[index] ? "accent" : "muted"}
              hasChevron
              onPress={() => showFieldChoices(index, sample ? `${title}: ${sample}` : title)}
            />
          );
        })}
      </Disclosure>
      {unusedHeaders.length > 0 && (
        <AppText variant="footnote" color="muted" numberOfLines={2}>
          {t("columns.unused", { headers: unusedHeaders.join(", ") })}
        </AppText>
      )}
    </Column>
  );
}
