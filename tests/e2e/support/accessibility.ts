import AxeBuilder from "@axe-core/playwright";

import { expect } from "./app";
import { findLayoutFaults } from "./layout-faults";
import { waitUntilStable } from "./navigation";

/** A small iPhone's keyboard with its suggestion bar. */
const KEYBOARD_HEIGHT = 253;

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, "")}`),
    );
}

async function listLayoutFaults(page) {
  await waitUntilStable(page);
  return page.evaluate(findLayoutFaults);
}

/** Resolves to false when no visible view could scroll further. */
function scrollToEnd(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll("div:not([inert] *)")].filter(
      (view) =>
        view.scrollHeight > view.clientHeight && getComputedStyle(view).overflowY === "auto",
    );
    for (const view of scrollViews) view.scrollTop = view.scrollHeight;
    return scrollViews.length > 0;
  });
}

async function listKeyboardFaults(page) {
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
  const faults = await listLayoutFaults(page);
  await page.setViewportSize(viewport);
  return faults.map((fault) => `with the keyboard, ${fault}`);
}

/** Softly asserts axe and the layout: as opened, scrolled to the end, and above a keyboard. */
export async function expectAccessibleScreen(page, screenName) {
  const faults = [...(await listLayoutFaults(page)), ...(await listAxeViolations(page))];
  if (await scrollToEnd(page)) faults.push(...(await listLayoutFaults(page)));
  if (await page.getByRole("textbox").count()) faults.push(...(await listKeyboardFaults(page)));
  expect.soft([...new Set(faults)], screenName).toEqual([]);
}
