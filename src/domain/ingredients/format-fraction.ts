import { EPSILON, roundToDecimals } from './round-quantity';

const FRACTION_GLYPHS: [value: number, glyph: string][] = [
  [1 / 8, '⅛'],
  [1 / 6, '⅙'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [5 / 6, '⅚'],
  [7 / 8, '⅞'],
];

function isNearInteger(value: number): boolean {
  return Math.abs(value - Math.round(value)) < value * EPSILON;
}

/**
 * Formats a quantity, a multiplier or a number of servings: "½", "1⅓", "3/16", "2". A `value` that is no
 * such fraction is shown with up to two decimals, so that a typed multiplier of 1.1 stays "1.1".
 */
export function formatFraction(value: number): string {
  const wholePart = Math.floor(value);
  const glyph = FRACTION_GLYPHS.find(([fraction]) => Math.abs(value - wholePart - fraction) < EPSILON)?.[1];
  if (glyph) return wholePart > 0 ? `${wholePart}${glyph}` : glyph;
  if (value < 1 / 8 && isNearInteger(1 / value)) return `1/${Math.round(1 / value)}`;
  if (value < 1 - EPSILON && isNearInteger(value * 16)) return `${Math.round(value * 16)}/16`;
  return String(roundToDecimals(value, 2));
}
