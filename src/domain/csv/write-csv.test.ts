import { expect, it } from "vitest";

import { encodeCsv } from "./write-csv";

it.each([0, 100, 101, 250])("encodeCsv writes the header once and %i rows in order", (rowCount) => {
  const values = Array.from({ length: rowCount }, (_, index) => index);
  const bytes = encodeCsv(["Index", "Sign"], values, (index) => [index, "₱"]);
  const expected = `\uFEFFIndex,Sign\r\n${values.map((index) => `${index},₱\r\n`).join("")}`;
  expect(Buffer.from(bytes).toString()).toBe(expected);
});
