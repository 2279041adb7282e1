import { globSync, readFileSync } from "node:fs";

import { aroundAll, describe, expect, it } from "vitest";

import { CASES_BY_SUITE } from "./cases";
import { MATRIX_CASES } from "./cases/access-matrix";
import { formatCaseTitle } from "./support/rules-case";
import { RULES_SOURCE, runWithRules } from "./support/rules-runner";

const COLLECTION_REFERENCE = /(?:match \/|\b(?:collection|doc)\((?:firestore, )?["`])(\w+)/g;

let findDenial;
aroundAll((runSuite) =>
  runWithRules((runner) => {
    findDenial = runner;
    return runSuite();
  }),
);

it("has an access matrix entry for each collection that the rules, app or functions name", () => {
  const sources = globSync("{functions/src,src/services}/**/*.ts").map((path) =>
    readFileSync(path, "utf8"),
  );
  const references = [RULES_SOURCE, ...sources].join().matchAll(COLLECTION_REFERENCE);
  const names = new Set(Array.from(references, ([, name]) => name));
  const testedNames = new Set(MATRIX_CASES.map(({ collection }) => collection));
  expect(names.difference(testedNames)).toEqual(new Set(["databases", "chunks"]));
});

describe.each(Object.entries(CASES_BY_SUITE))("%s", (_suite, cases) => {
  for (const rulesCase of cases)
    it(formatCaseTitle(rulesCase), async () => {
      const denial = await findDenial(rulesCase);
      expect(denial === undefined, denial).toBe(rulesCase.isAllowed);
    });
});
