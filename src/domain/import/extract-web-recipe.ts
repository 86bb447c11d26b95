import type { ImportedRecipe } from './imported-recipe';
import { parseWebUrl } from './web-url';
import { findImageUrl } from './web/find-image-url';
import { mapSchemaRecipe } from './web/map-schema-recipe';
import { readJsonLd } from './web/read-json-ld';
import { readMicrodata } from './web/read-microdata';
import { collectSchemaNodes, hasSchemaType, type SchemaNode } from './web/schema-node';

export interface WebRecipe extends ImportedRecipe {
  /** An absolute http or https URL, or null. */
  imageUrl: string | null;
}

/** Returns the fullest schema.org Recipe in `html`, or null if none has an ingredient or a step. */
export function extractWebRecipe(html: string, pageUrl: string): WebRecipe | null {
  const jsonLdRecipe = selectRecipe(collectSchemaNodes(readJsonLd(html)), pageUrl);
  if (jsonLdRecipe && isComplete(jsonLdRecipe)) return jsonLdRecipe;
  const microdataRecipe = selectRecipe(readMicrodata(html), pageUrl);
  return microdataRecipe && isFuller(microdataRecipe, jsonLdRecipe) ? microdataRecipe : jsonLdRecipe;
}

function selectRecipe(nodes: SchemaNode[], pageUrl: string): WebRecipe | null {
  let fullest: { node: SchemaNode; recipe: ImportedRecipe } | null = null;
  for (const node of nodes) {
    if (!hasSchemaType(node, 'Recipe')) continue;
    const recipe = mapSchemaRecipe(node);
    if (isFuller(recipe, fullest?.recipe ?? null)) fullest = { node, recipe };
  }
  if (fullest === null) return null;
  return {
    ...fullest.recipe,
    sourceUrl: parseWebUrl(pageUrl),
    imageUrl: findImageUrl(fullest.node, nodes, pageUrl),
  };
}

function isComplete({ ingredients, steps }: ImportedRecipe): boolean {
  return ingredients.length > 0 && steps.length > 0;
}

function countLines({ ingredients, steps }: ImportedRecipe): number {
  return ingredients.length + steps.length;
}

/** Having both ingredients and steps counts first, and the number of lines second. */
function isFuller(recipe: ImportedRecipe, other: ImportedRecipe | null): boolean {
  if (other === null) return countLines(recipe) > 0;
  if (isComplete(recipe) !== isComplete(other)) return isComplete(recipe);
  return countLines(recipe) > countLines(other);
}
