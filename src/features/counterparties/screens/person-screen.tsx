import { type ReactElement, useMemo } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { ListScreen } from "@/components/layout/list-screen";
import { Screen } from "@/components/layout/screen";
import { LoadingState } from "@/components/layout/screen-states";
import { AppText } from "@/components/ui/app-text";
import { useAccount, useAccountState } from "@/data/hooks/use-account";
import { useAllHistories } from "@/data/hooks/use-history";
import { type Person, findPerson } from "@/domain/counterparties/people";
import { AccountEmptyState } from "@/features/analytics/components/account-empty-state";
import { GroupHeading } from "@/features/analytics/components/group-heading";
import { PaymentEntryRow } from "@/features/analytics/components/payment-entry-row";
import { ActionableObligationRow } from "@/features/counterparties/components/actionable-obligation-row";
import { PersonSummary } from "@/features/counterparties/components/person-summary";
import {
  type PersonDetailRow,
  listPersonDetailRows,
} from "@/features/counterparties/lib/person-detail-rows";
import { formatMonth } from "@/lib/format-date";

function PersonDetail({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation("counterparties");
  const { userId, sync } = useAccount();
  const obligationIds = useMemo(
    () => person.items.map(({ obligation }) => obligation.id),
    [person],
  );
  const { value: getHistory, error } = useAllHistories(obligationIds);
  const rows = useMemo(
    () => listPersonDetailRows(person, getHistory, userId),
    [person, getHistory, userId],
  );

  const renderRow = (row: PersonDetailRow): ReactElement => {
    switch (row.type) {
      case "obligationsHeading":
        return <GroupHeading title={t("person.debts")} />;
      case "obligation":
        return <ActionableObligationRow item={row.item} />;
      case "monthHeading":
        return (
          <GroupHeading title={t("person.monthPayments", { month: formatMonth(row.month) })} />
        );
      case "payment":
        return <PaymentEntryRow entry={row.entry} />;
      case "historyPlaceholder":
        if (!getHistory) return <LoadingState error={error} />;
        return (
          <>
            <GroupHeading title={t("person.payments")} />
            <AppText color="muted">{t("person.noPayments")}</AppText>
          </>
        );
    }
  };

  return (
    <ListScreen
      title={person.name}
      header={<PersonSummary person={person} />}
      items={rows}
      getKey={(row) => `${row.type}/${row.key}`}
      getItemType={(row) => row.type}
      renderRow={renderRow}
      onRefresh={() => sync.refreshFromServer()}
    />
  );
}

export function PersonScreen({ payee }: { payee: string }): ReactElement {
  const { t } = useTranslation("counterparties");
  const { userId } = useAccount();
  const items = useAccountState((state) => state.items);
  const person = useMemo(() => findPerson(items, userId, payee), [items, userId, payee]);
  if (person) return <PersonDetail person={person} />;
  return (
    <Screen title={t("title")}>
      <AccountEmptyState
        title={t("person.missingTitle")}
        message={t("person.missingMessage")}
        action={{ label: t("person.showAll"), onPress: () => router.dismissTo("/people") }}
      />
    </Screen>
  );
}
