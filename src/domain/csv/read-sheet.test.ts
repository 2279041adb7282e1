import { zipSync } from "fflate";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { LIMITS } from "@/domain/limits";

import { parseCsv, readSample } from "../../../tests/support/csv";
import { assignColumn } from "./columns";
import { readSheet } from "./read-sheet";

const CLEAN_TEXT = readSample("clean.csv").toString();
const CLEAN_TABLE = Papa.parse(CLEAN_TEXT.trim()).data;
const formatTable = (options, mapRow = (row) => row) =>
  Papa.unparse(CLEAN_TABLE.map(mapRow), options);
const listFields = ({ rows }) => rows.map(({ fields }) => fields);

describe("samples", () => {
  it.each(Object.entries(JSON.parse(readSample("expected.json")).files))(
    "reads %s",
    (fileName, { obligations, errorCount }) => {
      const result = parseCsv(readSample(fileName));
      expect(listFields(result)).toMatchObject(obligations);
      expect(result.errors).toHaveLength(errorCount);
    },
  );

  it.each(
    Object.entries({
      semicolons: formatTable({ delimiter: ";" }).replace(/\.(\d\d);/g, ",$1;"),
      tabs: formatTable({ delimiter: "\t" }),
      pipes: formatTable({ delimiter: "|" }),
      "a space before each quote": formatTable({ delimiter: ", ", quotes: true }),
      "mixed line endings": CLEAN_TEXT.replace("\n", "\r").replace("\n", "\r\n"),
      "a BOM, a sep line and a title": `\uFEFFsep=,\nMy debts,2027\n\n${CLEAN_TEXT}`,
      "a Markdown fence": `\`\`\`csv\n${CLEAN_TEXT}\`\`\``,
      "a units row": CLEAN_TEXT.replace("\n", "\n,PHP,,,\n"),
      "a repeated header": `${CLEAN_TEXT}${CLEAN_TABLE[0]}\n`,
      "decomposed accents": CLEAN_TEXT.normalize("NFD"),
      "full-width digits": CLEAN_TEXT.replace("480.00", "４８０．００"),
      "peso words": CLEAN_TEXT.replace("480.00", "480 pesos").replace("Amount", "AMOUNT (₱)"),
      "reversed columns and a total": `${formatTable({}, (row) => row.toReversed())}\n,,,12980.50,Kabuuan:`,
    }),
  )("reads clean.csv with %s", (_name, text) => {
    const result = parseCsv(text);
    expect(result.errors).toEqual([]);
    expect(listFields(result)).toEqual(listFields(parseCsv(CLEAN_TEXT)));
  });
});

describe("readSheet", () => {
  it.each([
    ["Windows-1252", Buffer.from(CLEAN_TEXT, "latin1"), { code: "not_utf8_csv" }],
    ["UTF-16", Buffer.from(`\uFEFF${CLEAN_TEXT}`, "utf16le"), { code: "not_utf8_csv" }],
    ["UTF-16 without a BOM", Buffer.from("Name,Amount\nA,1", "utf16le"), { code: "not_utf8_csv" }],
    ["a workbook", zipSync({ "xl/workbook.xml": Buffer.from("<x/>") }), { code: "not_utf8_csv" }],
    ["an empty file", "", { code: "no_rows" }],
    ["a header alone", "Name,Amount\n", { code: "no_rows" }],
    ["an oversized file", Buffer.alloc(LIMITS.csvBytes + 1, "a"), { code: "file_too_large" }],
    ["a million rows", `Name,Amount\n${"A,1\n".repeat(1e6)}`, { code: "too_many_rows" }],
    ["a million columns", `Name,Amount\n${"A,".repeat(1e6)}`, { code: "too_many_columns" }],
    ["an unclosed quote", 'Name,Amount\nA,1\n"B,2\nC,3', { code: "unbalanced_quote", line: 3 }],
  ])("refuses %s", (_name, content, issue) => {
    expect(() => parseCsv(content)).toThrow(
      expect.objectContaining({ issue: expect.objectContaining(issue) }),
    );
  });

  it.each([
    ["unknown headers", "Listahan;\nKinsa;Pila\nAte;1,500.50", ["Kinsa", "Pila"]],
    ["no header", "Ate;1,500.50", ["", ""]],
  ])("reads a sheet with %s once its columns are assigned", (_name, text, headers) => {
    expect(readSheet(Buffer.from(text)).headers).toEqual(headers);
    expect(parseCsv(text).errors).toEqual([{ code: "missing_columns" }]);
    const mapping = assignColumn(assignColumn(["amount", undefined], 1, "amount"), 0, "name");
    expect(listFields(parseCsv(text, { mapping }))).toMatchObject([
      { name: "Ate", startBalance: 150_050 },
    ]);
  });

  it("numbers lines across empty rows and line breaks in cells", () => {
    const { errors } = parseCsv('\nTitle\nName,Amount,Notes\nA,1,"x\r\ny"\n\nB,abc,');
    expect(errors).toEqual([{ line: 7, field: "amount", code: "amount_malformed", value: "abc" }]);
  });
});
