import { decodeHTMLAttribute } from 'entities/decode';
import { Parser } from 'htmlparser2';

import { collapseWhitespace } from '@domain/text/normalize-text';

/** Sites encode text that is already encoded, as in "&amp;#39;" and "&amp;lt;p&amp;gt;". */
const MAX_DECODING_PASSES = 3;

// Plain text such as "<5 minutes" or "<optional>" must not be taken for markup.
const HTML_TAG = /<\/[a-z]|<!--|<(br|hr|p|li|img|div|span|b|i|em|strong)( ?\/?>|\s+[\w-]+=)|<a\s+[\w-]+=/i;
const BLOCK_TAG = /^(br|hr|p|div|li|[oud]l|d[dt]|h[1-6]|tr|table|section|article|header|blockquote)$/;
const CELL_TAG = /^t[dh]$/;
const NON_CONTENT_TAG = /^(script|style|noscript|svg|button|figcaption)$/;

/** Returns the non-empty lines of text in `html`, which may also be plain text. */
export function convertHtmlToLines(html: string): string[] {
  let text = html;
  for (let pass = 0; pass < MAX_DECODING_PASSES; pass += 1) {
    // Attribute rules leave an ampersand before a word alone, as in "salt&notes".
    text = decodeHTMLAttribute(text.includes('<') && HTML_TAG.test(text) ? removeTags(text) : text);
  }
  return text
    .replace(/[\u00ad\u200b]/g, '')
    .split(/[\r\n\u2028\u2029]/)
    .map(collapseWhitespace)
    .filter(Boolean);
}

function getSeparator(tagName: string): string {
  if (BLOCK_TAG.test(tagName)) return '\n';
  return CELL_TAG.test(tagName) ? ' ' : '';
}

function removeTags(html: string): string {
  const parts: string[] = [];
  let nonContentDepth = 0;
  const parser = new Parser(
    {
      onopentagname(tagName) {
        if (NON_CONTENT_TAG.test(tagName)) nonContentDepth += 1;
        parts.push(getSeparator(tagName));
      },
      ontext(text) {
        if (nonContentDepth === 0) parts.push(text);
      },
      onclosetag(tagName) {
        if (NON_CONTENT_TAG.test(tagName)) nonContentDepth -= 1;
        parts.push(getSeparator(tagName));
      },
    },
    { decodeEntities: false },
  );
  parser.end(html);
  return parts.join('');
}
