import { AMOUNT_FIELDS } from "./columns";
import type { RowReader } from "./row-reader";
import { type Section, findSection } from "./table-context";
import { toKeyword } from "./vocabulary";

/** `ignored` is a total, a heading or a note. */
type RowRole = Section | "possible_total" | "ignored";

const TOTAL_WORD_PATTERN = /\b(?:(?:grand|sub)?totals?|kabuuang?|overall|lahat)\b|^sum\W*$/i;
const TOTAL_KEYWORD_PATTERN =
  /^(?:grand|sub|overall)?(?:totals?|kabuuang?|sum|overall|lahat)(?:ng)?(?:amount|balance|dues?|owed|debts?|bills|expenses|paid|unpaid|utang|halaga|bayarin|bayad|gastos|lahat)?$/;
/** The lines of a budget that are money in hand. */
const INCOME_KEYWORD_PATTERN =
  /^(?:su?weldo|sahod|salary|income|kita|budget|netpay|cashonhand|natira|natitira(?:ngpera)?|tira|sobra|sukli|(?:remaining)?balance|remaining|moneyleft)$/;
const NOTE_PATTERN = /^(?:\*|(?:notes?|nb|paalala|reminder|as of|updated|last updated)\b)/i;
const DETAIL_FIELDS = ["dueDate", "dueDay", "frequency", "direction"] as const;

function getName(row: RowReader): string {
  return row.getCell("name") || row.getCell("payee");
}

function findRowAmount(row: RowReader | undefined): number {
  return AMOUNT_FIELDS.reduce((amount, field) => amount || (row?.findAmount(field) ?? 0), 0);
}

function findTotalLabel(row: RowReader): string | undefined {
  const name = getName(row);
  const labels = name ? [name, row.cells.find(Boolean)!] : row.cells;
  return labels.find((cell) => TOTAL_WORD_PATTERN.test(cell));
}

/** Returns undefined when the row is a debt whose name contains a word such as "Total". */
function classifyTotal(
  row: RowReader,
  label: string,
  { isSum, isBelowAdjacentAmount }: Record<"isSum" | "isBelowAdjacentAmount", boolean>,
): RowRole | undefined {
  const hasDetails = DETAIL_FIELDS.some((field) => ![label, ""].includes(row.getCell(field)));
  if (TOTAL_KEYWORD_PATTERN.test(toKeyword(label)))
    return isSum || !hasDetails ? "ignored" : "possible_total";
  if (isSum) return hasDetails ? "possible_total" : "ignored";
  return hasDetails || isBelowAdjacentAmount ? undefined : "possible_total";
}

/** Returns the role of each of one table's `rows`, from its text and the rows around it. */
export function classifyRows(rows: readonly RowReader[], tableSection: Section): RowRole[] {
  const defaultSection = tableSection === "income" ? "payable" : tableSection;
  const hasAmountCell = (row: RowReader): boolean =>
    AMOUNT_FIELDS.some((field) => row.getCell(field));
  const lastAmountIndex = rows.findLastIndex(hasAmountCell);
  let section = tableSection;
  let runningSum = 0;
  /** The amount of the previous row, or 0 after a total or a heading. */
  let previousAmount = 0;
  /** The values of `runningSum` from which a total can count. */
  const groupStarts = new Set([0]);
  const startGroup = (nextSection: Section): void => {
    section = nextSection;
    previousAmount = 0;
    groupStarts.add(runningSum);
  };

  return rows.map((row, index): RowRole => {
    if (row.getCell("sourceId")) return defaultSection;
    const name = getName(row);
    const texts = row.cells.filter(Boolean);
    if (texts.length === 1 && !findRowAmount(row)) {
      const heading = findSection(texts[0]!);
      if (heading) startGroup(heading);
      const isBelowTotal = index > lastAmountIndex && runningSum > 0 && previousAmount === 0;
      return heading || !name || isBelowTotal || NOTE_PATTERN.test(name) ? "ignored" : section;
    }

    const amount = findRowAmount(row);
    const isSum = amount > previousAmount && groupStarts.has(runningSum - amount);
    const label = findTotalLabel(row) ?? (isSum && !name ? "" : undefined);
    const isBelowAdjacentAmount = amount < (index === 0 ? findRowAmount(rows[1]) : previousAmount);
    const role = label !== undefined && classifyTotal(row, label, { isSum, isBelowAdjacentAmount });
    if (role) {
      startGroup(section === "income" ? defaultSection : section);
      return role;
    }
    if (INCOME_KEYWORD_PATTERN.test(toKeyword(name))) return "income";
    runningSum += amount;
    previousAmount = amount;
    return section;
  });
}
