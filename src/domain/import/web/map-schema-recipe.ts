import type { ImportedRecipe } from '../imported-recipe';
import { limitTitleLength } from '../limit-title';
import { parseServings } from '../parse-servings';
import { parseWebUrl } from '../web-url';
import { markIngredientHeadings } from './mark-headings';
import { readIngredients } from './read-ingredients';
import { readSteps } from './read-steps';
import {
  INGREDIENT_PROPERTIES,
  INSTRUCTION_PROPERTIES,
  isSchemaNode,
  listValues,
  normalizeTerm,
  type SchemaNode,
} from './schema-node';
import { readText } from './schema-text';

type RecipeLines = Pick<ImportedRecipe, 'ingredients' | 'steps'>;

/**
 * Maps a schema.org Recipe onto an ImportedRecipe. It reads the name, yield, ingredients,
 * instructions and url, and never nutrition, keywords or diet labels.
 */
export function mapSchemaRecipe(recipe: SchemaNode): ImportedRecipe {
  const { servings, note } = parseServings(findValues(recipe, 'recipeYield', 'yield').map(readYield));
  const title = readText(findValues(recipe, 'name'), findValues(recipe, 'headline'));
  const { ingredients, steps } = removeDuplicateCopy({
    ingredients: readIngredients(findValues(recipe, ...INGREDIENT_PROPERTIES)),
    steps: readSteps(findValues(recipe, ...INSTRUCTION_PROPERTIES)),
  });
  return limitTitleLength({
    title,
    servings,
    ingredients: markIngredientHeadings(ingredients, steps),
    // Instructions that were copied from the page's body can start with its title.
    steps: steps.length > 1 && steps[0] === title ? steps.slice(1) : steps,
    notes: note ?? '',
    sourceUrl: parseWebUrl(readText(findValues(recipe, 'url'))),
  });
}

/** A page with one layout for phones and one for desktops can mark up every line in both. */
function removeDuplicateCopy({ ingredients, steps }: RecipeLines): RecipeLines {
  const getFirstHalf = (lines: string[]): string[] => lines.slice(0, lines.length / 2);
  const isDuplicated = (lines: string[]): boolean =>
    lines.length > 1 && getFirstHalf(lines).join('\n') === lines.slice(lines.length / 2).join('\n');
  // One list alone can repeat on purpose, as for two equal layers.
  return isDuplicated(ingredients) && isDuplicated(steps)
    ? { ingredients: getFirstHalf(ingredients), steps: getFirstHalf(steps) }
    : { ingredients, steps };
}

/** Returns the values of whichever of `propertyNames` has the most. Sites vary the names' letter case. */
function findValues(recipe: SchemaNode, ...propertyNames: string[]): unknown[] {
  const entries = Object.entries(recipe).map(([key, value]) => ({ term: normalizeTerm(key), value }));
  return propertyNames
    .map(normalizeTerm)
    .map((name) =>
      entries.flatMap(({ term, value }) => (term === name ? listValues(value) : [])).filter(Boolean),
    )
    .reduce((longest, values) => (values.length > longest.length ? values : longest));
}

/** A yield is a text, a number or a QuantitativeValue. */
function readYield(value: unknown): string {
  if (!isSchemaNode(value)) return readText(value);
  return `${readText(value.value, value.minValue, value['@value'])} ${readText(value.unitText)}`;
}
