import { expect } from "./app";

/** Runs in the page. Resolves once no spinner shows and no text has changed or moved for a while. */
async function waitForStableFrames() {
  const STABLE_FRAME_COUNT = 4;
  let previousSnapshot;
  for (let frameCount = 0; frameCount < STABLE_FRAME_COUNT;) {
    await new Promise(requestAnimationFrame);
    const snapshot = [...document.querySelectorAll("[dir=auto]:not([inert] *)")]
      .map((element) => `${element.textContent} ${element.getBoundingClientRect().bottom}`)
      .join();
    const isLoading = [
      ...document.querySelectorAll("[role=progressbar]:not([aria-valuenow])"),
    ].some((spinner) => spinner.checkVisibility());
    frameCount = snapshot === previousSnapshot && !isLoading ? frameCount + 1 : 0;
    previousSnapshot = snapshot;
  }
}

export const waitUntilStable = (page) => page.evaluate(waitForStableFrames);

/** Opens `href` as a link would, without restarting the app. */
export async function openRoute(page, href) {
  await page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, href);
  await waitUntilStable(page);
  await expect(page.getByRole("heading").first()).toBeVisible();
}
