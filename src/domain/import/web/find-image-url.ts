import { parseWebUrl } from '../web-url';
import { isSchemaNode, listValues, type SchemaNode } from './schema-node';
import { readText } from './schema-text';

/** Returns the first http or https image of `recipe`. An `@id` reference is looked up in `pageNodes`. */
export function findImageUrl(recipe: SchemaNode, pageNodes: SchemaNode[], pageUrl: string): string | null {
  const nodesById = new Map(
    pageNodes
      .filter((node) => node['@id'] && (node.contentUrl ?? node.url))
      .map((node) => [node['@id'], node]),
  );
  for (const value of [recipe.image, recipe.photo, recipe.thumbnailUrl].flatMap(listValues)) {
    const image = nodesById.get(isSchemaNode(value) ? value['@id'] : value) ?? value;
    const imageUrl = resolveWebUrl(readImageLocation(image), pageUrl);
    if (imageUrl !== null) return imageUrl;
  }
  return null;
}

function readImageLocation(image: unknown): string {
  if (!isSchemaNode(image)) return readText(image);
  // An @id with a fragment names a node of the page; one without can be the file's own URL.
  const id = readText(image['@id']);
  return readText(image.contentUrl, image.url) || (id.includes('#') ? '' : id);
}

function resolveWebUrl(location: string, pageUrl: string): string | null {
  if (location === '' || location.startsWith('#') || !URL.canParse(location, pageUrl)) return null;
  return parseWebUrl(new URL(location, pageUrl).href);
}
