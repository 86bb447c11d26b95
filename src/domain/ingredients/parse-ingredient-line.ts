import type { ParsedIngredient } from './parsed-ingredient';

const LEADING_NUMBER = /^(?:(\d+) )?(\d+(?:\.\d+)?)(?:[/⁄](\d+))?/;

/** Reads the number at the start of `rawText`. */
export function parseIngredientLine(rawText: string): ParsedIngredient {
  const text = rawText.replace(/(\d)([¼-¾⅐-⅞])/, '$1 $2').normalize('NFKC').trim();
  const match = LEADING_NUMBER.exec(text);
  const quantity = match ? Number(match[1] ?? 0) + Number(match[2]) / Number(match[3] ?? 1) : 0;
  if (!match || quantity === 0 || !Number.isFinite(quantity)) {
    return { quantity: null, quantityMax: null, unit: null, item: rawText.trim(), parsed: false };
  }
  return { quantity, quantityMax: null, unit: null, item: text.slice(match[0].length).trim(), parsed: true };
}
