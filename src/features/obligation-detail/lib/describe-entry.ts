import type { ListRowProps } from "@/components/ui/list-row";
import type { CalendarDate } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import type { HistoryEntry, StoredEntry } from "@/domain/payments/history";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import { getBalanceType } from "@/features/payments/lib/describe-balance";
import { describeMethod } from "@/lib/describe-obligation";
import { formatDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

export interface EntryContext {
  obligation: Obligation;
  userId: string;
  today: CalendarDate;
}

const KIND_APPEARANCE: Record<Payment["kind"], Pick<ListRowProps, "icon" | "tone">> = {
  payment: { icon: "checkmark", tone: "success" },
  charge: { icon: "add", tone: "warning" },
  waiver: { icon: "remove", tone: "accent" },
  void: { icon: "arrow-undo-outline", tone: "accent" },
};

function getRowTitle({ kind, reason }: Payment, obligation: Obligation): string {
  if (reason === "bill_difference")
    return i18n.t(`obligationDetail:history.${kind === "charge" ? "higherBill" : "lowerBill"}`);
  if (reason && reason !== "close") return i18n.t(`obligationDetail:history.${reason}`);
  const key = reason ?? (kind === "void" ? "payment" : kind);
  return i18n.t(`obligationDetail:${getBalanceType(obligation)}.rows.${key}`);
}

/** Returns who recorded `row`, or nothing for the user's own row on an obligation that was never shared. */
function describeRecorder(
  { recordedBy, kind }: Payment,
  { obligation, userId }: EntryContext,
): string | undefined {
  const { memberIds = [], memberNames = {} } = obligation;
  const verb = kind === "payment" && getBalanceType(obligation) === "payable" ? "paid" : "recorded";
  if (recordedBy !== userId) {
    const name = memberNames[recordedBy];
    return name
      ? i18n.t(`obligationDetail:history.${verb}ByName`, { name })
      : i18n.t(`obligationDetail:history.${verb}ByMember`);
  }
  const isShared = memberIds.length > 0 || Object.keys(memberNames).length > 1;
  return isShared ? i18n.t(`obligationDetail:history.${verb}ByYou`) : undefined;
}

function describeStoredEntry(
  { row, state, receipt }: StoredEntry,
  context: EntryContext,
): ListRowProps {
  const { obligation, today } = context;
  const isEffective = state === "effective";
  const title = getRowTitle(row, obligation);
  const skippedDue =
    row.reason === "skip" &&
    row.targetDueDate &&
    i18n.t("obligationDetail:history.skippedDue", { date: formatDate(row.targetDueDate, today) });
  return {
    ...KIND_APPEARANCE[isEffective ? row.kind : "void"],
    title: isEffective ? title : i18n.t(`obligationDetail:history.${state}`, { title }),
    subtitle: [
      describeRecorder(row, context),
      row.method && describeMethod(row.method),
      skippedDue,
      receipt && i18n.t("receipts:attached"),
    ]
      .filter(Boolean)
      .join(" · "),
    value:
      (row.kind === "charge" ? "+" : "") +
      formatAmount(row.kind === "waiver" ? -row.amount : row.amount),
    valueColor: isEffective ? "text" : "muted",
    detail: formatDate(row.paidOn, today),
  };
}

/** Maps a history entry to the text and the icon of its row. */
export function describeEntry(entry: HistoryEntry, context: EntryContext): ListRowProps {
  switch (entry.type) {
    case "stored":
      return describeStoredEntry(entry, context);
    case "interest":
      return {
        icon: "trending-up",
        tone: "warning",
        title: i18n.t("obligationDetail:history.interest"),
        subtitle: i18n.t("descriptions.interestRate", {
          rate: Number(entry.row.interestRatePct.toPrecision(4)),
        }),
        value: `+${formatAmount(entry.row.amount)}`,
        detail: formatDate(entry.row.paidOn, context.today),
      };
    case "prior":
      return {
        icon: "time-outline",
        title: i18n.t("obligationDetail:history.prior"),
        subtitle: i18n.t("obligationDetail:history.priorCount", {
          count: entry.row.installmentCount,
        }),
        value: formatAmount(entry.row.amount),
      };
  }
}
