import { parseIngredientLine } from './parse-ingredient-line';

function endsWithColon(text: string): boolean {
  const trimmedText = text.trimEnd();
  return trimmedText.endsWith(':') || trimmedText.endsWith('：');
}

/** True for an ingredient line or a step that ends in a colon and has no amount. */
export function isHeadingLine(text: string): boolean {
  return endsWithColon(text) && !parseIngredientLine(text).parsed;
}

/** True for an ingredient line that shows the "not understood" marker. */
export function isFlaggedLine(rawText: string): boolean {
  return rawText.trim() !== '' && !endsWithColon(rawText) && !parseIngredientLine(rawText).parsed;
}
