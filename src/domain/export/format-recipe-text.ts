import type { ImportedRecipe } from '@domain/import/imported-recipe';
import { isHeadingLine } from '@domain/ingredients/heading';
import { collapseWhitespace } from '@domain/text/normalize-text';

/** Subheadings get no marker, and the numbering continues across them. */
function formatList(heading: string, lines: string[], createMarker: (itemNumber: number) => string): string {
  if (lines.length === 0) return '';
  let itemCount = 0;
  const rows = lines.map(collapseWhitespace).map((line, index) => {
    if (isHeadingLine(line)) return index === 0 ? line : `\n${line}`;
    itemCount += 1;
    return `${createMarker(itemCount)} ${line}`;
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
