import { useMemo, useState } from "react";

import { router } from "expo-router";

import { useMutation } from "@tanstack/react-query";

import { triggerHaptic } from "@/components/feedback/haptics";
import { showSaveError, showToast } from "@/components/feedback/overlays";
import { importObligations, previewImport } from "@/data/commands/import-obligations";
import { useAccount, useToday } from "@/data/hooks/use-account";
import type { ColumnMapping } from "@/domain/csv/columns";
import { inferMapping } from "@/domain/csv/infer-mapping";
import type { DateOrder, YearRule } from "@/domain/csv/parse-date";
import { type ParsedSheet, parseSheet } from "@/domain/csv/parse-sheet";
import type { ImportPlan } from "@/domain/csv/plan-import";
import type { Sheet } from "@/domain/csv/read-sheet";
import { formatCount } from "@/domain/money";
import { requestReminderPermission } from "@/features/reminders/lib/request-permission";
import { i18n } from "@/lib/i18n";

export interface ImportPreview extends ImportPlan, Omit<ParsedSheet, "rows"> {
  mapping: ColumnMapping;
  setMapping(mapping: ColumnMapping): void;
  dateOrder: DateOrder | undefined;
  setDateOrder(dateOrder: DateOrder): void;
  yearRule: YearRule;
  setYearRule(yearRule: YearRule): void;
  isImporting: boolean;
  confirmImport(): void;
}

export function useImportPreview(sheet: Sheet): ImportPreview {
  const account = useAccount();
  const today = useToday();
  const [mapping, setMapping] = useState(() => inferMapping(sheet, today));
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const [yearRule, setYearRule] = useState<YearRule>("nearest");
  const { rows, ...findings } = useMemo(
    () => parseSheet(sheet, { today, mapping, dateOrder, yearRule }),
    [sheet, today, mapping, dateOrder, yearRule],
  );
  // A snapshot, so that the rows do not turn into duplicates while the screen closes.
  const plan = useMemo(() => previewImport(account.store, rows), [account, rows]);

  const { mutate, isPending } = useMutation({
    mutationFn: () => importObligations(account.store, rows),
    onError: showSaveError,
    onSuccess({ addedCount, reminderCount }) {
      router.dismissTo("/debts");
      triggerHaptic("success");
      showToast(i18n.t("importExport:preview.imported", { rowCount: formatCount(addedCount) }));
      if (reminderCount > 0) void requestReminderPermission(account);
    },
  });

  return {
    ...plan,
    ...findings,
    mapping,
    setMapping,
    dateOrder,
    setDateOrder,
    yearRule,
    setYearRule,
    isImporting: isPending,
    confirmImport: () => mutate(),
  };
}
