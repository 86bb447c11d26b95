import { parseRecipeText } from './parse-recipe-text';
import { parseUrlMatch, URL_IN_TEXT } from './text/url-in-text';
import { parseWebUrl } from './web-url';

/** Room for the page title and description that browsers and apps put beside a URL. */
const CAPTION_MAX_LENGTH = 300;
const CAPTION_MAX_LINE_COUNT = 2;

/** Longer text is not searched, because the paste screen asks on every keystroke. */
const TEXT_MAX_LENGTH = 8000;

function isCaption(text: string): boolean {
  if (text.length > CAPTION_MAX_LENGTH || URL_IN_TEXT.test(text)) return false;
  const lineCount = text.split(/[\r\n]/).filter((line) => line.trim() !== '').length;
  // One line can look like an ingredient by chance, as in "30 minutes, one pan".
  return lineCount <= CAPTION_MAX_LINE_COUNT && parseRecipeText(text).ingredients.length <= 1;
}

/** Returns the URL if `text` is one link with at most a caption, and null if it has content of its own. */
export function findPageUrl(text: string): string | null {
  if (text.length > TEXT_MAX_LENGTH) return null;
  const urlText = URL_IN_TEXT.exec(text)?.[0];
  if (urlText === undefined || !isCaption(text.replaceAll(urlText, '').trim())) return null;
  // A URL on its own keeps the punctuation at its end.
  return parseWebUrl(text) ?? parseUrlMatch(urlText);
}
