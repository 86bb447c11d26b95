import type { ImportedRecipe } from '@domain/import/imported-recipe';
import { numberLines } from '@domain/recipes/number-lines';
import { collapseWhitespace } from '@domain/text/normalize-text';

/** Subheadings get no marker. */
function formatList(heading: string, lines: string[], createMarker: (itemNumber: number) => string): string {
  if (lines.length === 0) return '';
  const rows = numberLines(lines.map(collapseWhitespace)).map(({ text, itemNumber }, index) => {
    if (itemNumber === null) return index === 0 ? text : `\n${text}`;
    return `${createMarker(itemNumber)} ${text}`;
  });
  return [heading, ...rows].join('\n');
}

/** Returns `recipe` as plain text for a message, in a layout that parseRecipeText reads back. */
export function formatRecipeText(recipe: ImportedRecipe): string {
  const notes = recipe.notes.trim();
  const paragraphs = [
    recipe.servings === null ? recipe.title : `${recipe.title}\nServes ${recipe.servings}`,
    formatList('Ingredients', recipe.ingredients, () => '•'),
    formatList('Steps', recipe.steps, (itemNumber) => `${itemNumber}.`),
    notes && `Notes\n${notes}`,
    recipe.sourceUrl && `Source: ${recipe.sourceUrl}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
