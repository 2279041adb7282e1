import { readFileSync } from "node:fs";

import { parseSheet } from "@/domain/csv/parse-sheet";
import { readSheet } from "@/domain/csv/read-sheet";

export const readSample = (fileName) => readFileSync(`tests/fixtures/import/${fileName}`);

/** Parses `content`, a string or bytes, on the test clock's date unless `options` gives another. */
export const parseCsv = (content, options = {}) =>
  parseSheet(readSheet(Buffer.from(content)), { today: "2027-01-07", ...options });
