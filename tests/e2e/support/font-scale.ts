import { expect } from "./app";

/** Unistyles reports a constant font scale on the web, where a phone reports the user's setting. */
const FONT_SCALE_GETTER = "get fontScale(){return 1}";

/** Runs in the page. Scales every text as a phone does, by the props of its React Native component. */
function observeTexts(fontScale) {
  const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, h1, h2, h3";
  const SCALED_PROPERTIES = ["font-size", "line-height", "letter-spacing"];

  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"))!;
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleTexts(elements) {
    for (const { style } of elements)
      for (const property of SCALED_PROPERTIES) style.removeProperty(property);
    const lengths = elements.map((element) => {
      const style = getComputedStyle(element);
      return SCALED_PROPERTIES.map((property) => parseFloat(style.getPropertyValue(property)));
    });
    elements.forEach((element, elementIndex) => {
      SCALED_PROPERTIES.forEach((property, propertyIndex) => {
        const length = lengths[elementIndex][propertyIndex];
        if (length) element.style.setProperty(property, `${length * getMultiplier(element)}px`);
      });
    });
  }

  new MutationObserver((records) => {
    const elements = records
      .flatMap(({ type, target, addedNodes }) =>
        type === "attributes" ? [target] : [...addedNodes],
      )
      .filter((node) => node instanceof HTMLElement)
      .flatMap((element) => [element, ...element.querySelectorAll(TEXT_SELECTOR)]);
    scaleTexts(
      elements.filter((element) => element.matches(TEXT_SELECTOR) && getMultiplier(element) > 1),
    );
  }).observe(document, { subtree: true, childList: true, attributeFilter: ["class"] });
}

/** Emulates the phone's text size setting from the next page load on. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(observeTexts, fontScale);
  await page.route("**/_expo/static/js/web/index-*.js", async (route) => {
    const source = await (await route.fetch()).text();
    expect(source.includes(FONT_SCALE_GETTER), "bundle contains FONT_SCALE_GETTER").toBe(true);
    await route.fulfill({
      contentType: "text/javascript; charset=utf-8",
      body: source.replace(FONT_SCALE_GETTER, `get fontScale(){return ${fontScale}}`),
    });
  });
}
