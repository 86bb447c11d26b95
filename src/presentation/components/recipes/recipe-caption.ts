import type { RecipeSummary } from '@domain/recipes/recipe';
import { formatServings } from '@presentation/strings/common';

const NO_BREAK_SPACE = '\u00a0';

/** Returns, for example, "4 servings · italian, +2"; empty for a recipe with neither. */
export function formatRecipeCaption({ servings, tagNames }: RecipeSummary): string {
  const [firstTagName, ...otherTagNames] = tagNames;
  const parts: string[] = [];
  if (servings !== null) parts.push(formatServings(servings));
  if (firstTagName !== undefined) {
    parts.push(
      otherTagNames.length > 0 ? `${firstTagName},${NO_BREAK_SPACE}+${otherTagNames.length}` : firstTagName,
    );
  }
  return parts.join(' · ');
}
