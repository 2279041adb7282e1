import { getObligationIcon } from "@/components/obligations/obligation-appearance";
import type { ListRowProps } from "@/components/ui/list-row";
import { type CalendarDate, getMonthEnd } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import type { PayoffPlan, PlannedDebt } from "@/domain/payoff/payoff-plan";
import type { Obligation } from "@/domain/schemas/obligation";
import { formatDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";
import { openObligation } from "@/lib/navigation";

export type PlanRow = { key: string; heading: string } | { key: string; row: ListRowProps };

export function describeInterest({ interestAmount }: PayoffPlan): string {
  if (interestAmount === null) return i18n.t("payoff:endlessInterest");
  return interestAmount === 0
    ? i18n.t("payoff:noInterest")
    : i18n.t("payoff:interest", { amount: formatAmount(interestAmount) });
}

function describePrepayment({ type, category, interestBasis = "flat" }: Obligation): string {
  if (type === "monthly_interest") return i18n.t(`payoff:notes.${interestBasis}`);
  if (type === "installment") return i18n.t("payoff:notes.installment");
  return i18n.t(category === "credit_card" ? "payoff:notes.card" : "payoff:notes.plain");
}

function buildDebtRow(
  testID: string,
  { item: { obligation } }: PlannedDebt,
  fields: Partial<ListRowProps>,
): PlanRow {
  const onPress = (): void => openObligation(obligation.id);
  return {
    key: testID + obligation.id,
    row: {
      testID,
      icon: getObligationIcon(obligation),
      title: obligation.name,
      onPress,
      ...fields,
    },
  };
}

/** Returns the list's rows: this month's payments, then the debts in the order that they end. */
export function listPlanRows({ debts }: PayoffPlan, today: CalendarDate): PlanRow[] {
  const monthEnd = getMonthEnd(today);
  let totalAmount = 0;
  const paymentRows = debts.flatMap((debt) => {
    const amount = debt.payments.reduce(
      (sum, payment) => (payment.paidOn <= monthEnd ? sum + payment.amount : sum),
      0,
    );
    if (amount === 0) return [];
    totalAmount += amount;
    const extraAmount = amount - debt.item.summary.dueThisMonthAmount;
    const subtitle =
      extraAmount > 0
        ? i18n.t("payoff:includesExtra", { amount: formatAmount(extraAmount) })
        : undefined;
    return [buildDebtRow("planned-payment", debt, { subtitle, value: formatAmount(amount) })];
  });
  const orderRows = debts.map((debt) =>
    buildDebtRow("planned-debt", debt, {
      subtitle: debt.clearedOn
        ? describePrepayment(debt.item.obligation)
        : i18n.t("payoff:neverEnds"),
      tone: debt.clearedOn ? "accent" : "warning",
      value: formatAmount(debt.item.summary.remainingAmount),
      detail: debt.clearedOn ? formatDate(debt.clearedOn, today) : undefined,
    }),
  );
  return [
    { key: "month", heading: i18n.t("payoff:thisMonth") },
    ...paymentRows,
    {
      key: "total",
      row: {
        testID: "planned-total",
        title: i18n.t("payoff:thisMonthTotal"),
        value: formatAmount(totalAmount),
      },
    },
    { key: "order", heading: i18n.t("payoff:order") },
    ...orderRows,
  ];
}
