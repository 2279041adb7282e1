import { toPayeeKey } from "@/domain/counterparties/payee-key";
import {
  type NetDirection,
  type PeopleModel,
  type Person,
  getNetDirection,
} from "@/domain/counterparties/people";
import { groupBy } from "@/domain/group-by";
import type { ObligationItem } from "@/domain/ledger/summary";
import { createTextMatcher } from "@/domain/search-text";

type PeopleGroup = NetDirection | "unnamed";

const GROUP_ORDER: readonly PeopleGroup[] = ["receivable", "unnamed", "payable", "even"];

export type PeopleRow = { key: string; group: PeopleGroup } & (
  | { type: "heading" }
  | { type: "person"; person: Person }
  | { type: "obligation"; item: ObligationItem }
);

/** Lists the people and unnamed loans that match `query`, each group after its heading. */
export function listPeopleRows({ people, unnamedItems }: PeopleModel, query: string): PeopleRow[] {
  const isMatch = createTextMatcher(query);
  const personRows = people
    .filter(({ key }) => isMatch(key))
    .map((person): PeopleRow => ({
      type: "person",
      key: person.key,
      group: getNetDirection(person),
      person,
    }));
  const obligationRows = unnamedItems
    .filter(({ obligation }) => isMatch(toPayeeKey(obligation.name)))
    .map((item): PeopleRow => ({
      type: "obligation",
      key: item.obligation.id,
      group: "unnamed",
      item,
    }));
  const rowsByGroup = groupBy(personRows.concat(obligationRows), (row) => row.group);
  return GROUP_ORDER.flatMap((group): PeopleRow[] => {
    const rows = rowsByGroup.get(group);
    return rows ? [{ type: "heading", key: group, group }, ...rows] : [];
  });
}
