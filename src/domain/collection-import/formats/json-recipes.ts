import { isSchemaNode, type SchemaNode } from '@domain/import/web/schema-node';
import { createRecipeDocument, type RecipeDocument } from '../collection-item';
import { mapCroutonRecipe } from './crouton';
import { mapMelaRecipe } from './mela';
import { mapPaprikaRecipe } from './paprika';
import { findRecipeNodes, mapSchemaOrgRecipe } from './schema-org';

/** A format is recognized by its extension or, in a renamed file, by a record with all of its `keys`. */
const APP_FORMATS = [
  { format: 'paprika', extension: 'paprikarecipe', keys: ['uid', 'name'], mapRecipe: mapPaprikaRecipe },
  { format: 'mela', extension: 'melarecipe', keys: ['id', 'title', 'images'], mapRecipe: mapMelaRecipe },
  { format: 'crouton', extension: 'crumb', keys: ['uuid', 'name', 'steps'], mapRecipe: mapCroutonRecipe },
] as const;

export const APP_RECIPE_EXTENSIONS: string[] = APP_FORMATS.map(({ extension }) => extension);

/** An element that is neither a recipe nor another schema.org item is kept, so that it is reported. */
function listSchemaSources(element: unknown, recipeNodes: SchemaNode[]): unknown[] {
  return recipeNodes.length > 0 || (isSchemaNode(element) && '@type' in element) ? recipeNodes : [element];
}

/** `root` is one recipe or an array of recipes. Returns null when it is in no known format. */
export function parseJsonRecipes(root: unknown, fileExtension: string): RecipeDocument | null {
  const elements: unknown[] = Array.isArray(root) ? root : [root];
  const nodesPerElement = elements.map(findRecipeNodes);
  if (nodesPerElement.some((nodes) => nodes.length > 0)) {
    const sources = nodesPerElement.flatMap((nodes, index) => listSchemaSources(elements[index], nodes));
    return createRecipeDocument('schemaOrg', sources, mapSchemaOrgRecipe);
  }

  const records = elements.filter(isSchemaNode);
  const appFormat =
    APP_FORMATS.find(({ extension }) => extension === fileExtension) ??
    APP_FORMATS.find(({ keys }) => records.some((record) => keys.every((key) => key in record)));
  return appFormat ? createRecipeDocument(appFormat.format, elements, appFormat.mapRecipe) : null;
}
