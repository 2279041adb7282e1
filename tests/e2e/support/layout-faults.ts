/**
 * Runs in the page. Returns one line for each text that is clipped, truncated, split inside a word
 * or drawn over another, each control under 44 points, and each scroll view too short to use.
 */
export function findLayoutFaults() {
  const TOLERANCE = 1;
  /** A fraction of a point is enough to bring an ellipsis. */
  const CLIPPING_TOLERANCE = 0.05;
  const MINIMUM_TARGET_SIZE = 44;
  const MINIMUM_SCROLL_HEIGHT = innerHeight / 3;
  const CONTROL_SELECTOR =
    "button, a, textarea, input:not([role=switch]), [role=button], [role=radio], [role=checkbox], [role=tab]";

  const faults = new Set<string>();
  const addFault = (kind, text) => faults.add(`${kind}: ${text.slice(0, 80)}`);
  const root = document.querySelector("[aria-modal=true]") ?? document.body;
  const isDisplayed = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const isScrollable = (overflow) => overflow === "auto" || overflow === "scroll";

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function listLineBoxes(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Checks `boxes` against each ancestor that clips or has a background, up to a scroll view. */
  function isOutsideAncestor(boxes, ancestors, overflowProperty, startEdge, endEdge, tolerance) {
    for (const ancestor of ancestors) {
      const style = getComputedStyle(ancestor);
      if (isScrollable(style[overflowProperty])) return false;
      if (style[overflowProperty] === "visible" && style.backgroundColor === "rgba(0, 0, 0, 0)")
        continue;
      const bounds = ancestor.getBoundingClientRect();
      const getExcess = (box) =>
        Math.max(bounds[startEdge] - box[startEdge], box[endEdge] - bounds[endEdge]);
      if (boxes.some((box) => getExcess(box) > tolerance)) return true;
    }
    return false;
  }

  function checkText(node) {
    const text = node.data;
    const ancestors = listAncestors(node.parentElement);
    const boxes = [...text.matchAll(/[−-]?₱\s?[\d,.]+|[^\s/–—-]+/g)].flatMap(
      ({ 0: word, index }) => {
        const wordBoxes = listLineBoxes(node, index, index + word.length);
        const isSplit = wordBoxes.some(({ top }) => top !== wordBoxes[0]!.top);
        // An email address may be longer than any line.
        if (isSplit && !word.includes("@")) addFault("split word", `${word} in ${text}`);
        return wordBoxes;
      },
    );
    // A glyph's box is taller than its line by up to a fifth.
    const verticalTolerance = (boxes[0]?.height ?? 0) / 5;
    if (
      isOutsideAncestor(boxes, ancestors, "overflowX", "left", "right", CLIPPING_TOLERANCE) ||
      isOutsideAncestor(boxes, ancestors, "overflowY", "top", "bottom", verticalTolerance)
    )
      addFault("clipped text", text);
    const scrollView = ancestors.find((ancestor) =>
      isScrollable(getComputedStyle(ancestor).overflowY),
    );
    return { text, boxes, scrollView };
  }

  const areOverlapping = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) >
      Math.min(first.height, second.height) / 4;

  const elements = [...root.querySelectorAll(":not([inert] *)")].filter(isDisplayed);
  const texts = elements
    .filter((element) => !element.closest("[data-testid=toast]"))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text)
    .map(checkText);
  texts.forEach((first, index) => {
    for (const second of texts.slice(index + 1)) {
      if (
        first.scrollView === second.scrollView &&
        first.boxes.some((box) => second.boxes.some((other) => areOverlapping(box, other)))
      )
        addFault("overlapping texts", `${first.text.slice(0, 38)} / ${second.text}`);
    }
  });

  for (const element of elements) {
    const { width, height } = element.getBoundingClientRect();
    if (
      element.matches(CONTROL_SELECTOR) &&
      Math.min(width, height) < MINIMUM_TARGET_SIZE - TOLERANCE
    )
      addFault("small control", element.ariaLabel ?? element.textContent);
    if (element.matches("[inputmode=decimal]") && element.scrollWidth > width + TOLERANCE)
      addFault("clipped amount input", element.ariaLabel);
    if (
      height < Math.min(MINIMUM_SCROLL_HEIGHT, element.scrollHeight - TOLERANCE) &&
      !element.matches("textarea") &&
      isScrollable(getComputedStyle(element).overflowY)
    )
      addFault("short scroll view", `${Math.round(height)} points`);
  }
  return [...faults];
}
