import { describe, expect, it } from "vitest";

import { ACCENTS } from "@/domain/schemas/user-profile";

import { buildTheme } from "./themes";

const TONES = ["accent", "danger", "warning", "success"];
const TEXT_COLORS = ["text", "muted", "info", ...TONES];

/** For each background, the text colours that components place on it. */
const TEXT_COLORS_BY_BACKGROUND = {
  background: TEXT_COLORS,
  card: TEXT_COLORS,
  ...Object.fromEntries(TONES.map((tone) => [`${tone}Soft`, ["text", "muted", "accent", tone]])),
  accent: ["onAccent"],
  danger: ["onAccent"],
  hero: ["onHero", "onHeroMuted"],
  mango: ["onMango"],
  text: ["background"],
};

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"])("accessibility: contrast in the %s theme", (scheme) => {
  it.each(ACCENTS)("is at least 4.5:1 with the %s accent", (accent) => {
    const { colors } = buildTheme(scheme, accent);
    for (const [background, textColors] of Object.entries(TEXT_COLORS_BY_BACKGROUND)) {
      for (const textColor of textColors) {
        expect(
          computeContrast(colors[textColor], colors[background]),
          `${textColor} on ${background}`,
        ).toBeGreaterThanOrEqual(4.5);
      }
    }
  });
});
