/** The range `[start, end)` of the rules' source. */
type Span = [start: number, end: number];

export interface Mutant {
  span: Span;
  replacement: string;
  /** Whether the mutant can only allow more (`weaker`), only allow less (`stricter`) or do both. */
  effect: "weaker" | "stricter" | "either";
}

/** The expression of an `allow` or a `return`, unless it is a document's data. */
const CONDITION = /(?<=\breturn |: if )[^;]+(?<!\)\.data)(?=;)/g;
const BOUND_OFFSETS = { " <= ": "+ 1", " < ": "+ 1", " >= ": "- 1", " > ": "- 1" };

/** Blanks comments and the contents of strings, and keeps every offset. */
export function maskSource(source: string): string {
  return source.replace(/\/\/.*|'[^']*'/g, (text) =>
    (text.startsWith("'") ? "'" : " ").repeat(text.length),
  );
}

/** Splits `span` at each `separator` outside brackets, and trims the parts. */
function splitSpan(code: string, [start, end]: Span, separator: string): Span[] {
  const spans: Span[] = [[start, end]];
  for (let index = start, depth = 0; index < end; index++) {
    depth += Number("([{".includes(code[index])) - Number(")]}".includes(code[index]));
    if (depth > 0 || !code.startsWith(separator, index)) continue;
    spans.at(-1)[1] = index;
    spans.push([index + separator.length, end]);
  }
  return spans.map(([partStart, partEnd]) => {
    const text = code.slice(partStart, partEnd);
    return [partEnd - text.trimStart().length, partStart + text.trimEnd().length];
  });
}

/** `isAlternative` marks an operand of `||`, which is not set to true: its whole disjunction is. */
function mutateExpression(
  source: string,
  code: string,
  span: Span,
  isAlternative = false,
): Mutant[] {
  const mutatePart = (part: Span) => mutateExpression(source, code, part);

  const [condition, branches] = splitSpan(code, span, " ? ");
  if (branches)
    return ["true", "false"]
      .map((replacement) => ({ span: condition, replacement, effect: "either" }))
      .concat(splitSpan(code, branches, " : ").flatMap(mutatePart));

  const mutants = isAlternative ? [] : [{ span, replacement: "true", effect: "weaker" }];
  const alternatives = splitSpan(code, span, "||");
  if (alternatives.length > 1)
    return mutants.concat(
      alternatives.flatMap((part) => [
        { span: part, replacement: "false", effect: "stricter" },
        ...mutateExpression(source, code, part, true),
      ]),
    );

  const conjuncts = splitSpan(code, span, "&&");
  if (conjuncts.length > 1) return conjuncts.flatMap(mutatePart);
  if (code[span[0]] === "(") return mutatePart([span[0] + 1, span[1] - 1]);

  for (const [operator, offset] of Object.entries(BOUND_OFFSETS)) {
    if (splitSpan(code, span, operator).length > 1)
      mutants.push({ span, replacement: `${source.slice(...span)} ${offset}`, effect: "weaker" });
  }
  return mutants;
}

/**
 * Returns one mutant per change to `source`: a condition set to true, a bound widened by 1, an
 * alternative removed, or a branch forced.
 */
export function generateMutants(source: string): Mutant[] {
  const code = maskSource(source);
  return [...code.matchAll(CONDITION)].flatMap(({ 0: text, index }) =>
    mutateExpression(source, code, [index, index + text.length]),
  );
}

export function applyMutant(source: string, { span: [start, end], replacement }: Mutant): string {
  return source.slice(0, start) + replacement + source.slice(end);
}
