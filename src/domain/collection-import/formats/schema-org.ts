import { parseWebUrl } from '@domain/import/web-url';
import { mapSchemaRecipe } from '@domain/import/web/map-schema-recipe';
import {
  collectSchemaNodes,
  hasSchemaType,
  isSchemaNode,
  listValues,
  type SchemaNode,
} from '@domain/import/web/schema-node';
import { readLines, readText } from '@domain/import/web/schema-text';
import type { CollectionItem, PhotoSource } from '../collection-item';
import { createCollectionItem } from '../create-collection-item';
import { formatDuration, parseIsoDate } from '../field-text';
import { createCorruptItem } from './json-fields';

const NEXTCLOUD_PHOTO: PhotoSource = { kind: 'file', path: 'full.jpg', isOptional: true };
const DATA_URL_PREFIX = /^data:[^,]{0,100};base64,/;
const ABSOLUTE_URL = /^([a-z]+:|\/)/i;

function isRecipeNode(value: unknown): value is SchemaNode {
  return isSchemaNode(value) && (hasSchemaType(value, 'Recipe') || 'recipeIngredient' in value);
}

/** Returns the recipes in `root`, without those that another one refers to, as its reviews do. */
export function findRecipeNodes(root: unknown): SchemaNode[] {
  if (isRecipeNode(root)) return [root];
  const nestedNodes = new Set<SchemaNode>();
  return collectSchemaNodes(root).filter((node) => {
    if (nestedNodes.has(node) || !isRecipeNode(node)) return false;
    for (const nestedNode of collectSchemaNodes(node)) nestedNodes.add(nestedNode);
    return true;
  });
}

/** Each value is a text, or an item with a name. */
function readNames(property: unknown): string[] {
  return listValues(property)
    .map((value) => readText(isSchemaNode(value) ? value.name : value))
    .filter(Boolean);
}

/** An image on the web is left out, because a collection import makes no network request. */
function readPhotoSource(image: unknown): PhotoSource[] {
  const url = isSchemaNode(image) ? (image.url ?? image.contentUrl) : image;
  if (typeof url !== 'string' || url === '') return [];
  if (DATA_URL_PREFIX.test(url)) return [{ kind: 'base64', data: url.slice(url.indexOf(',') + 1) }];
  return ABSOLUTE_URL.test(url) ? [] : [{ kind: 'file', path: url, isOptional: false }];
}

export function mapSchemaOrgRecipe(node: unknown): CollectionItem {
  if (!isRecipeNode(node)) return createCorruptItem(node);
  const { title, servings, ingredients, steps, notes } = mapSchemaRecipe(node);
  const photoSources = listValues(node.image).flatMap(readPhotoSource);
  return createCollectionItem('schemaOrg', {
    // Only a full URL identifies a recipe outside its own file.
    sourceId: parseWebUrl(readText(node['@id'])) ?? '',
    title,
    yield: { servings, note: notes },
    ingredients,
    steps,
    paragraphs: [node.description, node.notes].map((property) => readLines(property).join('\n')),
    details: [
      ['Prep time', formatDuration(readText(node.prepTime))],
      ['Cook time', formatDuration(readText(node.cookTime))],
      ['Total time', formatDuration(readText(node.totalTime))],
      ['Tools', readNames(node.tool).join(', ')],
      ['Cuisine', readNames(node.recipeCuisine).join(', ')],
      // Keywords are often a publisher's, so they must not appear as the user's own tags.
      ['Keywords', readNames(node.keywords).join(',').replace(/, ?/g, ', ')],
      ['Author', readNames(node.author).join(', ')],
    ],
    sources: [readText(node.url), readText(node.isBasedOn)],
    categories: readNames(node.recipeCategory),
    createdAt: parseIsoDate(readText(node.dateCreated)),
    photoSources: photoSources.length > 0 ? photoSources : [NEXTCLOUD_PHOTO],
  });
}
