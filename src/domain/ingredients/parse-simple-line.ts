import type { ParsedIngredient } from './parsed-ingredient';
import { UNIT_BY_SPELLING } from './units';

/** An integer, a fraction or both; a word; and an item in ASCII that contains no digit. */
const SIMPLE_LINE = /^(?:([1-9]\d{0,2}) )?(?:([1-7])\/([2-8]) )?([a-z]{2,}) ([a-z]{3}[ -/:-~]*)$/;

/**
 * A fast path for the most common shape of line, "1 1/2 cups rye flour", which needs no tokens. Returns
 * what the full analysis would, or null for a line of any other shape.
 */
export function parseSimpleLine(rawText: string): ParsedIngredient | null {
  const match = SIMPLE_LINE.exec(rawText);
  const unit = match && UNIT_BY_SPELLING.get(match[4] ?? '');
  if (!unit) return null;

  const fraction = match[2] ? Number(match[2]) / Number(match[3]) : 0;
  const quantity = Number(match[1] ?? 0) + fraction;
  if (quantity === 0 || fraction >= 1) return null;
  return { quantity, quantityMax: null, unit: unit.symbol, item: (match[5] ?? '').trim(), parsed: true };
}
