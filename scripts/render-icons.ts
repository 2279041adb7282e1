// Writes the app, splash and notification icons to assets/ from the bird that the running app draws.
import { chromium } from "@playwright/test";

import { NEUTRAL_COLORS } from "@/styles/palettes";

import { getChromiumLaunchOptions } from "./lib/chromium";
import { TEST_ENDPOINTS } from "./lib/endpoints";
import { runMain } from "./lib/processes";
import { serveWebBuild } from "./lib/web-build";

const SUN_STYLE = `background: ${NEUTRAL_COLORS.light.mango}`;
const SILHOUETTE_STYLE = "filter: url(#silhouette)";
/** Paints the dark plumage white and makes the light eyes, beak and belly transparent. */
const SILHOUETTE_FILTER = `<svg><filter id="silhouette" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 -12 0 6 0" />
  <feComposite in2="SourceGraphic" operator="in" />
</filter></svg>`;

/** Android masks an adaptive icon to the middle 61% of its size. */
const IMAGES = [
  { name: "icon", size: 1024, birdScale: 0.98, style: SUN_STYLE },
  { name: "adaptive-icon", size: 1024, birdScale: 0.64, style: "" },
  { name: "monochrome-icon", size: 1024, birdScale: 0.64, style: SILHOUETTE_STYLE },
  { name: "splash", size: 1024, birdScale: 1, style: `${SUN_STYLE}; border-radius: 50%` },
  { name: "notification-icon", size: 96, birdScale: 1.1, style: SILHOUETTE_STYLE },
];

runMain(async () => {
  await serveWebBuild(TEST_ENDPOINTS);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const appPage = await browser.newPage({ reducedMotion: "reduce" });
  // The not-found screen shows the calm pose without an account.
  await appPage.goto(`${TEST_ENDPOINTS.appUrl}/not-found`);
  const birdMarkup = await appPage
    .getByTestId("bird-calm")
    .locator("svg")
    .evaluate((element) => element.outerHTML);

  const page = await browser.newPage();
  for (const { name, size, birdScale, style } of IMAGES) {
    await page.setContent(`<style>
      figure { width: ${size}px; height: ${size}px; ${style} }
      figure svg { width: 100%; height: 100%; scale: ${birdScale} }
    </style><figure>${birdMarkup}</figure>${SILHOUETTE_FILTER}`);
    await page.locator("figure").screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
