import type { RulesCase } from "../support/rules-case";
import { type Mutant, maskSource } from "./generate-mutants";

/** A shared function or a collection's `match` block, which are indented by 4 spaces. */
const TOP_LEVEL_BLOCK = /^ {4}(function |match \/)(\w+)[^]*?^ {4}}/gm;

/** Returns the names of the block that contains `offset` and of the blocks that call it, transitively. */
function listDependentBlocks(source: string, offset: number): Set<string> {
  const blocks = [...maskSource(source).matchAll(TOP_LEVEL_BLOCK)];
  const names = new Set([blocks.findLast(({ index }) => index <= offset)[2]]);
  for (const name of names)
    for (const [text, , callerName] of blocks) if (text.includes(`${name}(`)) names.add(callerName);
  return names;
}

/** Returns the cases whose outcome `mutant` can change. Those that name its fields come first. */
export function selectCases(
  source: string,
  { span, effect }: Mutant,
  cases: readonly RulesCase[],
): RulesCase[] {
  const blockNames = listDependentBlocks(source, span[0]);
  const identifiers = new Set(source.slice(...span).match(/[a-z]\w{3,}/gi));
  const countMatches = ({ action }: RulesCase) =>
    identifiers.intersection(new Set(action.match(/\w+/g))).size;
  return cases
    .filter(({ collection }) => blockNames.has(collection))
    .filter(({ isAllowed }) => effect === "either" || isAllowed === (effect === "stricter"))
    .sort((left, right) => countMatches(right) - countMatches(left));
}
