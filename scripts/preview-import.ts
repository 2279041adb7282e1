import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { toCalendarDate } from "@/domain/calendar-date";
import { getImportIssue } from "@/domain/csv/import-error";
import { DATE_ORDERS, type DateOrder } from "@/domain/csv/parse-date";
import { type ParsedSheet, parseSheet } from "@/domain/csv/parse-sheet";
import { readSheet } from "@/domain/csv/read-sheet";
import { describeIssue } from "@/features/import-export/lib/describe-issue";

const USAGE = `Usage: npm run -s import:preview -- FILE [--date-order ${DATE_ORDERS.join("|")}]`;

function parseFile(bytes: Uint8Array, dateOrder: DateOrder | undefined): ParsedSheet {
  try {
    return parseSheet(readSheet(bytes), { today: toCalendarDate(Date.now()), dateOrder });
  } catch (error) {
    return { rows: [], errors: [getImportIssue(error)] };
  }
}

/** Prints the parse of the file that the command line names. Exits with 1 if no row is usable. */
function printPreview(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { "date-order": { type: "string" } },
  });
  const dateOrder = DATE_ORDERS.find((order) => order === values["date-order"]);
  if (dateOrder !== values["date-order"])
    throw new Error(`Unknown --date-order "${values["date-order"]}"`);
  if (positionals.length !== 1) throw new Error(`Expected 1 FILE, received ${positionals.length}`);

  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? "", positionals[0]!));
  const { rows, errors, ambiguousDate } = parseFile(bytes, dateOrder);
  const preview = {
    obligations: rows.map(({ fields, history, remainingAmount, nextDue }) => ({
      ...fields,
      history: history.length > 0 ? history : undefined,
      remainingAmount,
      nextDue,
    })),
    errors: errors.map((issue) => ({ ...issue, message: describeIssue(issue) })),
  };
  console.log(JSON.stringify(preview, null, 2));
  if (ambiguousDate && !dateOrder)
    console.error(`The date "${ambiguousDate}" requires --date-order.\n${USAGE}`);
  if (rows.length === 0) process.exitCode = 1;
}

try {
  printPreview();
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
