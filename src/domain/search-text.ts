/** Folds case, accents and runs of spaces, so that "  Tita NIÑA" matches "tita nina". */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/** Returns a test of whether normalised text contains every word of `query`. */
export function createTextMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeText(query).split(" ");
  return (normalizedText) => {
    for (let index = 0; index < words.length; index++)
      if (!normalizedText.includes(words[index]!)) return false;
    return true;
  };
}
