// Usage: npm run test:rules-mutation [-- FIRST_LINE [LAST_LINE]]
import { startEmulators } from "../../../scripts/lib/emulators";
import { TEST_ENDPOINTS } from "../../../scripts/lib/endpoints";
import { runMain } from "../../../scripts/lib/processes";
import { CASES_BY_SUITE } from "../cases";
import { type RulesCase, formatCaseTitle } from "../support/rules-case";
import { type FindDenial, RULES_SOURCE, loadRules, runWithRules } from "../support/rules-runner";
import { type Mutant, applyMutant, generateMutants } from "./generate-mutants";
import { selectCases } from "./select-cases";

const ALL_CASES = Object.values(CASES_BY_SUITE).flat();
/** Alternatives that only save a billed read, so that removing one changes no outcome. */
const SHORT_CIRCUITS = ["sourceId == paymentId", "sourceId == receiptId"];

function getLineNumber({ span: [start] }: Mutant): number {
  return RULES_SOURCE.slice(0, start).split("\n").length;
}

function formatMutant(mutant: Mutant): string {
  const condition = RULES_SOURCE.slice(...mutant.span).replace(/\s+/g, " ");
  return `firestore.rules:${getLineNumber(mutant)} \`${condition}\` → \`${mutant.replacement}\``;
}

function listRequestedMutants(): Mutant[] {
  const args = process.argv.slice(2);
  const [firstLine, lastLine = firstLine] = args.length > 0 ? args.map(Number) : [1, Infinity];
  const mutants = generateMutants(RULES_SOURCE).filter(
    (mutant) => getLineNumber(mutant) >= firstLine && getLineNumber(mutant) <= lastLine,
  );
  if (mutants.length === 0)
    throw new Error(`FIRST_LINE [LAST_LINE] = "${args.join(" ")}" selects no condition`);
  return mutants.filter(({ span }) => !SHORT_CIRCUITS.includes(RULES_SOURCE.slice(...span)));
}

async function findFailingCase(findDenial: FindDenial, cases: readonly RulesCase[]) {
  for (const rulesCase of cases) {
    const isAllowed = (await findDenial(rulesCase)) === undefined;
    if (isAllowed !== rulesCase.isAllowed) return formatCaseTitle(rulesCase);
  }
  return undefined;
}

runMain(async () => {
  const mutants = listRequestedMutants();
  await startEmulators(TEST_ENDPOINTS, undefined, ["firestore"]);
  const survivors: Mutant[] = [];
  await runWithRules(async (findDenial) => {
    const baselineFailure = await findFailingCase(findDenial, ALL_CASES);
    if (baselineFailure) throw new Error(`A case fails without a mutation: ${baselineFailure}`);
    for (const mutant of mutants) {
      await loadRules(applyMutant(RULES_SOURCE, mutant));
      const cases = selectCases(RULES_SOURCE, mutant, ALL_CASES);
      const failure = await findFailingCase(findDenial, cases);
      console.log(`${formatMutant(mutant)}\n  ${failure ? `killed by ${failure}` : "SURVIVED"}`);
      if (!failure) survivors.push(mutant);
    }
  });
  console.log(`\n${mutants.length - survivors.length} of ${mutants.length} mutants killed`);
  if (survivors.length > 0)
    throw new Error(`No case detects these mutants:\n${survivors.map(formatMutant).join("\n")}`);
});
