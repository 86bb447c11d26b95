import { Parser } from 'htmlparser2';

import { collapseWhitespace } from '../../text/normalize-text';
import type { SchemaNode } from './schema-node';

type MicrodataItem = Record<string, unknown[]>;

interface ItemScope {
  item: MicrodataItem;
  depth: number;
  /** The item's properties whose elements are open. A repetition inside one is already part of its value. */
  openProperties: Set<string>;
}

interface OpenElement {
  /** The scope that the element's descendants add their properties to. */
  scope: ItemScope;
  onClose?: (contentEndIndex: number) => void;
}

const RECIPE_ITEM_TYPE = /itemtype\s*=[^<>=]{0,200}?schema\.org\/Recipe\b/gi;
const URL_PROPERTIES = ['image', 'thumbnailUrl', 'url', 'contentUrl'];
const RECIPE_PROPERTIES = new Set([
  ...['name', 'headline', 'recipeYield', 'yield', 'value', 'unitText'],
  ...['recipeIngredient', 'ingredients', 'recipeInstructions', 'itemListElement', 'text', 'description'],
  ...URL_PROPERTIES,
]);
/** With RECIPE_PROPERTIES, this bounds how many values can contain the same part of the page. */
const MAX_ITEM_DEPTH = 4;
const CHUNK_LENGTH = 4096;

/** Returns the Recipe items of `html` in the shape of JSON-LD. A text value is its element's inner HTML. */
export function readMicrodata(html: string): SchemaNode[] {
  const recipes: SchemaNode[] = [];
  let parsedLength = 0;
  for (const match of html.matchAll(RECIPE_ITEM_TYPE)) {
    if (match.index < parsedLength) continue;
    const { item, endIndex } = parseItem(html, Math.max(parsedLength, html.lastIndexOf('<', match.index)));
    recipes.push({ ...item, '@type': 'Recipe' });
    parsedLength = endIndex;
  }
  return recipes;
}

function createScope(depth: number): ItemScope {
  return { item: {}, depth, openProperties: new Set() };
}

/** Parses the element that starts at `startIndex`, and nothing after it. */
function parseItem(html: string, startIndex: number): { item: MicrodataItem; endIndex: number } {
  const rootScope = createScope(0);
  const openElements: OpenElement[] = [];
  let endIndex = html.length;

  const parser = new Parser({
    onopentag(tagName, attributes) {
      const parent = openElements.at(-1);
      const contentIndex = startIndex + parser.endIndex + 1;
      const readContent = (contentEndIndex: number): string => html.slice(contentIndex, contentEndIndex);
      openElements.push(
        parent ? openElement(parent.scope, tagName, attributes, readContent) : { scope: rootScope },
      );
    },
    onclosetag() {
      openElements.pop()?.onClose?.(startIndex + parser.startIndex);
      if (openElements.length > 0) return;
      endIndex = startIndex + parser.endIndex;
      parser.pause();
    },
  });
  // Hermes copies a slice, so the rest of the page is fed in chunks instead of being sliced per recipe.
  for (let index = startIndex; index < endIndex; index += CHUNK_LENGTH) {
    parser.write(html.slice(index, index + CHUNK_LENGTH));
  }
  parser.end();
  return { item: rootScope.item, endIndex };
}

function openElement(
  parentScope: ItemScope,
  tagName: string,
  attributes: Record<string, string>,
  readContent: (contentEndIndex: number) => string,
): OpenElement {
  const { item, depth, openProperties } = parentScope;
  const scope = 'itemscope' in attributes ? createScope(depth + 1) : parentScope;
  if (attributes.itemprop === undefined || depth > MAX_ITEM_DEPTH) return { scope };

  const names = [...new Set(attributes.itemprop.split(/\s+/))].filter(
    (name) => RECIPE_PROPERTIES.has(name) && !openProperties.has(name),
  );
  for (const name of names) openProperties.add(name);

  function onClose(contentEndIndex: number): void {
    for (const name of names) {
      const text =
        readAttributeValue(name, tagName, attributes) ?? collapseWhitespace(readContent(contentEndIndex));
      const value =
        scope === parentScope ? text : { '@type': attributes.itemtype, '@value': text, ...scope.item };
      (item[name] ??= []).push(value);
      openProperties.delete(name);
    }
  }
  return { scope, onClose };
}

function readAttributeValue(
  propertyName: string,
  tagName: string,
  attributes: Record<string, string>,
): string | undefined {
  if (!URL_PROPERTIES.includes(propertyName))
    return attributes.content ?? (tagName === 'input' ? attributes.value : undefined);
  // A lazily loaded image has a placeholder in src.
  return (
    attributes.content ??
    attributes['data-lazy-src'] ??
    attributes['data-src'] ??
    attributes.src ??
    attributes.href
  );
}
