import { parseWebUrl } from '../web-url';

/** Matches a URL in running text, without the punctuation that follows it. */
export const URL_IN_TEXT = /\b(?:https?:\/\/|www\.)[^\s<>"]*[^\s<>".,;:!?]/i;

/** Normalizes `urlText`, a match of URL_IN_TEXT or the target of a Markdown link. */
export function parseUrlMatch(urlText: string): string | null {
  // A closing parenthesis belongs to the URL only if the URL also has an opening one.
  const url = urlText.includes('(') ? urlText : urlText.replace(/\)$/, '');
  return parseWebUrl(url.replace(/^www\./i, 'https://www.'));
}
