import { expect, it } from "vitest";

import { applyMutant, generateMutants } from "./generate-mutants";

it.each([
  ["a && f(b && c, ';||')", ["true && f(b && c, ';||')", "a && true"]],
  [
    "a || (b && c)",
    ["true", "false || (b && c)", "a || false", "a || (true && c)", "a || (b && true)"],
  ],
  [
    "a ? b[0:1] : c",
    ["true ? b[0:1] : c", "false ? b[0:1] : c", "a ? true : c", "a ? b[0:1] : true"],
  ],
  ["get(/a/$(b)).data", []],
  ["a <= 9", ["true", "a <= 9 + 1"]],
  ["a > 0", ["true", "a > 0 - 1"]],
  ["a // b's; && c\n && d", ["true // b's; && c\n && d", "a // b's; && c\n && true"]],
])("mutates each condition of %j once", (expression, expectedExpressions) => {
  for (const prefix of ["return ", "allow get: if "]) {
    const source = `${prefix}${expression};`;
    expect(generateMutants(source).map((mutant) => applyMutant(source, mutant))).toEqual(
      expectedExpressions.map((expectedExpression) => `${prefix}${expectedExpression};`),
    );
  }
});
