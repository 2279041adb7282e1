/** Orders by UTF-16 code unit, which sorts dates and ids and is much cheaper than `localeCompare`. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}
