import { collapseWhitespace } from '@domain/text/normalize-text';
import { INGREDIENT_PROPERTIES, INSTRUCTION_PROPERTIES } from './schema-node';

type Attributes = Record<string, string>;

interface ItemScope {
  /** The values by property name. A text value is its element's inner HTML. */
  item: Record<string, unknown[]>;
  depth: number;
  /** The properties whose elements are open. A repetition inside one is already part of its value. */
  openProperties: Set<string>;
}

export interface OpenElement {
  /** The scope that the element's descendants add their properties to. */
  scope: ItemScope;
  /** Adds the element's value to its parent's item. */
  onClose?: (html: string, contentEndIndex: number) => void;
}

const URL_PROPERTIES = ['image', 'photo', 'thumbnailUrl', 'url', 'contentUrl'];
const TEXT_PROPERTIES = [
  'name',
  'headline',
  'recipeYield',
  'yield',
  'itemListElement',
  'text',
  'description',
];
/** The properties that are read, by their names in lower case. */
const READ_PROPERTIES = new Map(
  [URL_PROPERTIES, INGREDIENT_PROPERTIES, INSTRUCTION_PROPERTIES, TEXT_PROPERTIES]
    .flat()
    .map((name) => [name.toLowerCase(), name]),
);
/** With READ_PROPERTIES, this bounds how many values can contain the same part of the page. */
const MAX_ITEM_DEPTH = 4;

export function createItemScope(depth: number): ItemScope {
  return { item: {}, depth, openProperties: new Set() };
}

export function hasRecipeContent({ item }: ItemScope): boolean {
  return [INGREDIENT_PROPERTIES, INSTRUCTION_PROPERTIES].every((names) => names.some((name) => name in item));
}

/** Starts an element inside `parentScope` whose content begins at `contentIndex` of the page. */
export function openElement(
  parentScope: ItemScope,
  attributes: Attributes,
  contentIndex: number,
): OpenElement {
  const { item, depth, openProperties } = parentScope;
  const scope = attributes.itemscope === undefined ? parentScope : createItemScope(depth + 1);
  if (attributes.itemprop === undefined || depth > MAX_ITEM_DEPTH) return { scope };

  const names = [...new Set(attributes.itemprop.toLowerCase().split(/\s+/))]
    .flatMap((name) => READ_PROPERTIES.get(name) ?? [])
    .filter((name) => !openProperties.has(name));
  for (const name of names) openProperties.add(name);

  const onClose = (html: string, contentEndIndex: number): void => {
    for (const name of names) {
      const text =
        readAttribute(name, attributes) ?? normalizeContent(name, html.slice(contentIndex, contentEndIndex));
      const value =
        scope === parentScope ? text : { '@type': attributes.itemtype, '@value': text, ...scope.item };
      (item[name] ??= []).push(value);
      openProperties.delete(name);
    }
  };
  return { scope, onClose };
}

function readAttribute(propertyName: string, attributes: Attributes): string | undefined {
  if (!URL_PROPERTIES.includes(propertyName)) return attributes.content;
  // A lazily loaded image has a placeholder in src.
  const source = attributes['data-lazy-src'] ?? attributes['data-src'] ?? attributes.src;
  return attributes.content ?? source ?? attributes.href ?? '';
}

/** Line breaks in HTML are layout, except in an ingredient list of bare text, which CSS shows as lines. */
function normalizeContent(propertyName: string, content: string): string {
  const isTextList = INGREDIENT_PROPERTIES.includes(propertyName) && !content.includes('<');
  return isTextList ? content : collapseWhitespace(content);
}
