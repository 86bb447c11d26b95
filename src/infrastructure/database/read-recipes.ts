import type { SqlConnection } from '@domain/device/sql-connection';
import type { Recipe } from '@domain/recipes/recipe';
import { selectValues } from './sql';

// SQLite builds each Recipe as JSON, so that one string per recipe crosses from native code.
const RECIPE_JSON = `json_object(
  'id', recipes.id, 'title', title, 'servings', servings, 'steps', json(steps), 'notes', notes,
  'sourceUrl', source_url, 'sourceKind', source_kind, 'createdAt', created_at, 'updatedAt', updated_at,
  'ingredients', json((
    SELECT json_group_array(json_object(
      'id', id, 'rawText', raw_text, 'quantity', quantity, 'quantityMax', quantity_max,
      'unit', unit, 'item', item, 'parsed', json(iif(parsed, 'true', 'false'))
    ) ORDER BY position) FROM ingredient_lines WHERE recipe_id = recipes.id
  )),
  'photos', json((
    SELECT json_group_array(json_object(
      'id', id, 'fileUri', file_uri, 'isSource', json(iif(is_source, 'true', 'false')),
      'width', width, 'height', height
    ) ORDER BY position) FROM photos WHERE recipe_id = recipes.id
  )),
  'tags', json((
    SELECT json_group_array(json_object('id', tags.id, 'name', tags.name) ORDER BY recipe_tags.rowid)
    FROM recipe_tags JOIN tags ON tags.id = recipe_tags.tag_id WHERE recipe_id = recipes.id
  ))
)`;

/** Returns the recipes in the order of `recipeIds`, with one statement. */
export async function readRecipes(
  connection: SqlConnection,
  recipeIds: readonly string[],
): Promise<Recipe[]> {
  const recipeJsonTexts = await selectValues<string>(
    connection,
    `SELECT ${RECIPE_JSON} AS value
     FROM json_each(?) AS requested JOIN recipes ON recipes.id = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(recipeIds)],
  );
  return recipeJsonTexts.map((jsonText) => JSON.parse(jsonText) as Recipe);
}
