import { type ReactElement, useMemo, useState } from "react";

import { useTranslation } from "react-i18next";

import { SearchBox } from "@/components/form/search-box";
import { ListScreen } from "@/components/layout/list-screen";
import { EmptyState } from "@/components/layout/screen-states";
import { AppText } from "@/components/ui/app-text";
import { Card, Divider } from "@/components/ui/card";
import { useAccount, useAccountState, useToday } from "@/data/hooks/use-account";
import { buildPeopleModel } from "@/domain/counterparties/people";
import { AccountEmptyState } from "@/features/analytics/components/account-empty-state";
import { GroupHeading } from "@/features/analytics/components/group-heading";
import { ActionableObligationRow } from "@/features/counterparties/components/actionable-obligation-row";
import { PersonRow } from "@/features/counterparties/components/person-row";
import { PositionFigures } from "@/features/counterparties/components/position-figures";
import { type PeopleRow, listPeopleRows } from "@/features/counterparties/lib/people-rows";
import { openAddForm } from "@/lib/navigation";

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation(["counterparties", "common"]);
  const { userId, sync } = useAccount();
  const today = useToday();
  const items = useAccountState((state) => state.items);
  const [query, setQuery] = useState("");
  const model = useMemo(() => buildPeopleModel(items, userId), [items, userId]);
  const rows = useMemo(() => listPeopleRows(model, query), [model, query]);
  const hasEntries = model.people.length + model.unnamedItems.length > 0;

  const renderRow = (row: PeopleRow): ReactElement => {
    if (row.type === "heading") return <GroupHeading title={t(`groups.${row.group}`)} />;
    if (row.type === "person") return <PersonRow person={row.person} today={today} />;
    return <ActionableObligationRow item={row.item} />;
  };

  return (
    <ListScreen
      title={t("title")}
      toolbar={hasEntries && <SearchBox label={t("search")} onQueryChange={setQuery} />}
      header={
        hasEntries &&
        query === "" && (
          <Card variant="hero">
            <PositionFigures position={model} />
            <Divider isOnHero />
            <AppText variant="footnote" color="onHero">
              {t("position.hint")}
            </AppText>
          </Card>
        )
      }
      items={rows}
      getKey={(row) => `${row.type}/${row.key}`}
      getItemType={(row) => row.type}
      renderRow={renderRow}
      emptyState={
        hasEntries ? (
          <EmptyState title={t("noMatch.title")} message={t("noMatch.message")} />
        ) : (
          <AccountEmptyState
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("common:addDebt"), onPress: openAddForm }}
          />
        )
      }
      onRefresh={() => sync.refreshFromServer()}
    />
  );
}
