import type { ImportedRecipe } from '../imported-recipe';
import { limitTitleLength } from '../limit-title';
import { parseServings } from '../parse-servings';
import { parseWebUrl } from '../web-url';
import { readIngredients } from './read-ingredients';
import { readSteps } from './read-steps';
import { isSchemaNode, listValues, type SchemaNode } from './schema-node';
import { readText } from './schema-text';

/**
 * Maps a schema.org Recipe onto an ImportedRecipe. It reads the name, yield, ingredients,
 * instructions and url, and never nutrition, keywords or diet labels.
 */
export function mapSchemaRecipe(recipe: SchemaNode): ImportedRecipe {
  const { servings, note } = parseServings(listValues(recipe.recipeYield ?? recipe.yield).map(readYield));
  return limitTitleLength({
    title: readText(recipe.name, recipe.headline),
    servings,
    ingredients: readIngredients(recipe.recipeIngredient ?? recipe.ingredients),
    steps: readSteps(recipe.recipeInstructions),
    notes: note ?? '',
    sourceUrl: parseWebUrl(readText(recipe.url)),
  });
}

/** A yield is a text, a number or a QuantitativeValue. */
function readYield(value: unknown): string {
  if (!isSchemaNode(value)) return readText(value);
  return `${readText(value.value, value.minValue, value['@value'])} ${readText(value.unitText)}`;
}
