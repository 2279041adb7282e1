import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import type { CalendarDate } from "@/domain/calendar-date";
import { type Person, isOpenItem, sortPersonItems } from "@/domain/counterparties/people";
import { formatAmount } from "@/domain/money";
import { openPerson } from "@/features/counterparties/lib/people-navigation";
import { formatRelativeDue } from "@/lib/format-date";

/** A lender or borrower with the net amount and the earliest due. */
export const PersonRow = memo(function PersonRow({
  person,
  today,
}: {
  person: Person;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation("counterparties");
  const { name, netAmount, netMagnitude, owedAmount, receivableAmount, isOverdue } = person;
  const [firstItem, ...otherItems] = sortPersonItems(person).filter(isOpenItem);
  const nextDue = firstItem?.summary.nextDue;

  const describeItems = (): string => {
    if (!firstItem) return t("row.nothingOpen");
    if (owedAmount > 0 && receivableAmount > 0)
      return t("row.mutual", {
        receivable: formatAmount(receivableAmount),
        owed: formatAmount(owedAmount),
      });
    return otherItems.length > 0
      ? t("row.several", { name: firstItem.obligation.name, otherCount: otherItems.length })
      : firstItem.obligation.name;
  };

  return (
    <ListRow
      testID="person-row"
      icon="person-outline"
      tone={netAmount > 0 ? "success" : "accent"}
      title={name}
      subtitle={describeItems()}
      value={formatAmount(netMagnitude)}
      valueColor={netAmount === 0 ? "muted" : undefined}
      detail={nextDue ? formatRelativeDue(nextDue.date, today) : undefined}
      detailColor={isOverdue ? "danger" : undefined}
      onPress={() => openPerson(name)}
    />
  );
});
