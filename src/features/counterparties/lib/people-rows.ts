import { toPayeeKey } from "@/domain/counterparties/payee-key";
import {
  type NetDirection,
  type PeopleModel,
  type Person,
  getNetDirection,
} from "@/domain/counterparties/people";
import type { ObligationItem } from "@/domain/ledger/summary";
import { createTextMatcher } from "@/domain/search-text";

type PeopleGroup = NetDirection | "unnamed";

export type PeopleRow = { key: string; group: PeopleGroup } & (
  | { type: "heading" }
  | { type: "person"; person: Person }
  | { type: "obligation"; item: ObligationItem }
);

/** Lists the people and unnamed loans that match `query`, each group after its heading. */
export function listPeopleRows({ people, unnamedItems }: PeopleModel, query: string): PeopleRow[] {
  const isMatch = createTextMatcher(query);
  // In display order.
  const rowsByGroup: Record<PeopleGroup, PeopleRow[]> = {
    receivable: [],
    unnamed: [],
    payable: [],
    even: [],
  };
  people.forEach((person) => {
    if (!isMatch(person.key)) return;
    const group = getNetDirection(person);
    rowsByGroup[group].push({ type: "person", key: person.key, group, person });
  });
  unnamedItems.forEach((item) => {
    const { id, name } = item.obligation;
    if (isMatch(toPayeeKey(name)))
      rowsByGroup.unnamed.push({ type: "obligation", key: id, group: "unnamed", item });
  });
  return Object.values(rowsByGroup).reduce((rows, groupRows) => {
    const group = groupRows[0]?.group;
    return group ? rows.concat({ type: "heading", key: group, group }, groupRows) : rows;
  }, []);
}
