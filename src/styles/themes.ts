import type { TextStyle } from "react-native";

import type { Accent } from "@/domain/schemas/user-profile";

import { ACCENT_PALETTES, type ColorScheme, NEUTRAL_COLORS } from "./palettes";

const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: "700" },
  title: { fontSize: 26, lineHeight: 32, fontWeight: "700" },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  footnoteStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: "400" },
  captionStrong: { fontSize: 12, lineHeight: 17, fontWeight: "600" },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: "700",
    letterSpacing: 1.1,
    textTransform: "uppercase",
  },
  tab: { fontSize: 10, lineHeight: 13, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;

export const TOKENS = {
  typography: TYPOGRAPHY,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32 },
  radius: { tile: 12, card: 16, sheet: 24, pill: 999 },
  size: { touchTarget: 44, control: 50, tile: 40, addButton: 56, column: 560, inputFont: 16 },
} as const;

type ThemeColors = (typeof NEUTRAL_COLORS)["light"] &
  Record<"accent" | "accentSoft" | "hero", string>;

export type AppTheme = typeof TOKENS & { colors: ThemeColors };
export type ColorName = keyof ThemeColors;
export type TextVariant = keyof typeof TYPOGRAPHY;
export type Spacing = keyof typeof TOKENS.spacing;
/** A colour that has a `…Soft` background to go with it. */
export type Tone = "accent" | "danger" | "warning" | "success";

export function buildTheme(scheme: ColorScheme, accent: Accent): AppTheme {
  const { deep, bright, soft } = ACCENT_PALETTES[accent];
  const accentColors = {
    accent: scheme === "light" ? deep : bright,
    accentSoft: soft[scheme],
    hero: deep,
  };
  return { ...TOKENS, colors: { ...NEUTRAL_COLORS[scheme], ...accentColors } };
}
