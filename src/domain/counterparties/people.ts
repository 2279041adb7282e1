import { compareStrings } from "@/domain/compare-strings";
import { groupBy } from "@/domain/group-by";
import { compareByNextDue } from "@/domain/ledger/compare-items";
import type { ObligationItem } from "@/domain/ledger/summary";
import { memoize } from "@/domain/memoize";
import type { Centavos } from "@/domain/money";
import { computeTotals } from "@/domain/totals";

import { isCollectable } from "./follow-up";
import { toPayeeKey } from "./payee-key";

export interface Position {
  /** What the user owes. */
  owedAmount: Centavos;
  receivableAmount: Centavos;
}

export interface Person extends Position {
  key: string;
  /** The spelling on the most recently added obligation, as in the payee suggestions. */
  name: string;
  /** Paid and archived obligations included. */
  items: readonly ObligationItem[];
  /** `receivableAmount` − `owedAmount`. */
  netAmount: Centavos;
  /** The absolute value of `netAmount`. */
  netMagnitude: Centavos;
  isOverdue: boolean;
}

export interface PeopleModel extends Position {
  /** Overdue first, then by `netMagnitude`. */
  people: Person[];
  /** Outstanding money lent that has no payee. It counts in `receivableAmount`. */
  unnamedItems: ObligationItem[];
}

const NO_PAYEE_KEY = "";

function groupOwnItemsByPayee(
  items: readonly ObligationItem[],
  userId: string,
): Map<string, ObligationItem[]> {
  const getPayeeKey = memoize(toPayeeKey);
  return groupBy(
    items.filter(({ obligation }) => obligation.ownerId === userId),
    ({ obligation }) => (obligation.payee ? getPayeeKey(obligation.payee) : NO_PAYEE_KEY),
  );
}

function buildPerson(key: string, items: readonly ObligationItem[], userId: string): Person {
  const { owedAmount, receivableAmount } = computeTotals(items, userId);
  const netAmount = receivableAmount - owedAmount;
  const newestItem = items.reduce((newest, item) =>
    item.obligation.createdAt > newest.obligation.createdAt ? item : newest,
  );
  return {
    key,
    name: newestItem.obligation.payee!,
    items,
    owedAmount,
    receivableAmount,
    netAmount,
    netMagnitude: Math.abs(netAmount),
    isOverdue: items.some(({ summary }) => summary.status === "overdue"),
  };
}

function comparePeople(left: Person, right: Person): number {
  if (left.isOverdue !== right.isOverdue) return left.isOverdue ? -1 : 1;
  return right.netMagnitude - left.netMagnitude || compareStrings(left.key, right.key);
}

/** Groups the obligations that `userId` owns by payee. */
export function buildPeopleModel(items: readonly ObligationItem[], userId: string): PeopleModel {
  const itemsByKey = groupOwnItemsByPayee(items, userId);
  const unnamedItems = (itemsByKey.get(NO_PAYEE_KEY) ?? []).filter(isCollectable);
  itemsByKey.delete(NO_PAYEE_KEY);
  const people = Array.from(itemsByKey, ([key, group]) => buildPerson(key, group, userId));
  return {
    people: people.sort(comparePeople),
    unnamedItems: unnamedItems.sort(compareByNextDue),
    owedAmount: people.reduce((sum, person) => sum + person.owedAmount, 0),
    receivableAmount: computeTotals(items, userId).receivableAmount,
  };
}

/** Returns the person with any spelling of `payee`, or undefined when no own obligation has it. */
export function findPerson(
  items: readonly ObligationItem[],
  userId: string,
  payee: string,
): Person | undefined {
  const key = toPayeeKey(payee);
  const group = key === NO_PAYEE_KEY ? undefined : groupOwnItemsByPayee(items, userId).get(key);
  return group && buildPerson(key, group, userId);
}

export type NetDirection = "receivable" | "payable" | "even";

export function getNetDirection({ netAmount }: Person): NetDirection {
  if (netAmount === 0) return "even";
  return netAmount > 0 ? "receivable" : "payable";
}

export function isOpenItem({ summary }: ObligationItem): boolean {
  return summary.status === "active" || summary.status === "overdue";
}

/** Orders open obligations by next due, followed by paid and archived ones. */
export function sortPersonItems({ items }: Person): ObligationItem[] {
  return items
    .slice()
    .sort(
      (left, right) =>
        Number(isOpenItem(right)) - Number(isOpenItem(left)) || compareByNextDue(left, right),
    );
}
