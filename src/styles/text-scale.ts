import type { TextVariant } from "./themes";

/** Large variants are legible already, and would otherwise push amounts off a narrow screen. */
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  title: 1.3,
  figure: 1.3,
  tab: 1.1,
};
/** The screen width, divided by the font scale, that text needs beside a decoration. */
const DECORATED_WIDTH = 270;
/** From this many characters on, a name takes several lines on a narrow screen. */
export const LONG_TEXT_LENGTH = 32;

export function getMaximumFontScale(variant: TextVariant): number {
  return MAXIMUM_FONT_SCALES[variant] ?? 2;
}

/** True when the text is so large for the screen that it needs the whole width of a row. */
export function isTextOversized(screenWidth: number, fontScale: number): boolean {
  return screenWidth / fontScale < DECORATED_WIDTH;
}

/** Returns the unscaled width that `text` keeps in a row before the value beside it wraps below. */
export function getReservedWidth(text: string): number {
  return text.length >= LONG_TEXT_LENGTH ? 140 : Math.min(96, text.length * 11);
}
