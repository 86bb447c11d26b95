import { Parser } from 'htmlparser2';

import { createItemScope, hasRecipeContent, openElement, type OpenElement } from './microdata-item';
import type { SchemaNode } from './schema-node';

const RECIPE_TYPE = /(?:schema|data-vocabulary)\.org\/Recipe\b/i;
const RECIPE_TYPE_ATTRIBUTE = new RegExp(String.raw`itemtype\s*=[^<>=]{0,200}?${RECIPE_TYPE.source}`, 'gi');
/** Hermes copies a slice, so the parser gets chunks instead of the whole rest of the page per item. */
const CHUNK_LENGTH = 4096;

/** Returns the Recipe items of `html` in the shape of JSON-LD. Only their part of the page is tokenized. */
export function readMicrodata(html: string): SchemaNode[] {
  const recipes: SchemaNode[] = [];
  let parsedLength = 0;
  let lastPropertyIndex: number | undefined;
  for (const match of html.matchAll(RECIPE_TYPE_ATTRIBUTE)) {
    if (match.index < parsedLength) continue;
    lastPropertyIndex ??= [...html.matchAll(/itemprop/gi)].at(-1)?.index ?? 0;
    const { item, endIndex } = parseRecipeItem(
      html,
      Math.max(parsedLength, html.lastIndexOf('<', match.index)),
      lastPropertyIndex,
    );
    recipes.push({ ...item, '@type': 'Recipe' });
    parsedLength = endIndex;
  }
  return recipes;
}

/**
 * Parses the element at `startIndex`. A surplus end tag can close it early, so an item that still
 * lacks ingredients or steps also takes the properties that follow it, up to the next Recipe.
 * The element can be the whole body, so parsing also ends once the page's last property is closed.
 */
function parseRecipeItem(
  html: string,
  startIndex: number,
  lastPropertyIndex: number,
): { item: SchemaNode; endIndex: number } {
  const rootScope = createItemScope(0);
  const rootElement: OpenElement = { scope: rootScope };
  const openElements: OpenElement[] = [];
  let isRootClosed = false;
  let endIndex = html.length;

  const stopParsing = (): void => {
    endIndex = startIndex + parser.startIndex;
    parser.pause();
  };
  const parser: Parser = new Parser(
    {
      onopentag(_tagName, attributes) {
        const parentScope = openElements[openElements.length - 1]?.scope;
        if (!isRootClosed && parentScope === undefined) openElements.push(rootElement);
        else if (isRootClosed && RECIPE_TYPE.test(attributes.itemtype ?? '')) stopParsing();
        else
          openElements.push(
            openElement(parentScope ?? rootScope, attributes, startIndex + parser.endIndex + 1),
          );
      },
      onclosetag() {
        const element = openElements.pop();
        const endTagIndex = startIndex + parser.startIndex;
        element?.onClose?.(html, endTagIndex);
        if (endTagIndex > lastPropertyIndex && rootScope.openProperties.size === 0) stopParsing();
        if (element !== rootElement) return;
        isRootClosed = true;
        if (hasRecipeContent(rootScope)) stopParsing();
      },
    },
    // Values are decoded when they are mapped, like those of JSON-LD.
    { decodeEntities: false, detachStrings: false },
  );
  for (let index = startIndex; index < endIndex; index += CHUNK_LENGTH) {
    parser.write(html.slice(index, index + CHUNK_LENGTH));
  }
  parser.end();
  return { item: rootScope.item, endIndex };
}
