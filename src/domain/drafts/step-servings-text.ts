import { SERVINGS_MAX } from '../recipes/recipe';
import { parseServingsText } from './parse-servings-text';

/** Returns the next whole number in `direction`. Below 1 the servings are empty. */
export function stepServingsText(text: string, direction: 1 | -1): string {
  const servings = parseServingsText(text) ?? 0;
  const nextServings = direction === 1 ? Math.floor(servings) + 1 : Math.ceil(servings) - 1;
  return nextServings < 1 ? '' : String(Math.min(nextServings, SERVINGS_MAX));
}
