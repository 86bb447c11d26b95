import type { ImportedRecipe } from '../imported-recipe';
import { parseServings } from '../parse-servings';
import { parseWebUrl } from '../web-url';
import { isServingsPhrase, isSignOff } from './metadata-lines';
import { createExactPattern, createPhraseKey } from './phrase-pattern';
import { findHeadingSection } from './section-headings';
import type { TextLine } from './text-line';
import { parseUrlMatch, URL_IN_TEXT } from './url-in-text';

// "Prep: 10 min | Cook: 20 min | Serves 4"
const FIELD_SEPARATOR = /[|•·;]|[,.] | [-–—/] (?!\d)| (?=(?:serves|servings|yield) ?:)/i;
const HOME_PAGE_URL = /^(?:https?:\/\/)?[^/]+\/?$/i;
const SOURCE_LABEL = createExactPattern(['', 'source|link|url|from|quelle|fuente|fonte|bron']);
const SOURCE_WORDING = /\b(?:source|from|original|based on|via|found|full recipe)\b/;

function findServingsText(line: TextLine): string | undefined {
  // "Ingredients for 4", "Zutaten (4 Portionen)"
  const text =
    findHeadingSection(line) === 'ingredients'
      ? line.key.replace(/^\S+ /, '').replace(/^for (\d+)$/, 'serves $1')
      : line.text;
  return text.split(FIELD_SEPARATOR).find((field) => isServingsPhrase(createPhraseKey(field)));
}

function findUrl(line: TextLine): string | null {
  const urlText = URL_IN_TEXT.exec(line.text)?.[0] ?? line.linkTargets[0];
  return urlText === undefined || line.isImage ? null : parseUrlMatch(urlText);
}

/** True when `line` is one URL with at most a label such as "Source:". */
function isBareUrl(line: TextLine): boolean {
  return SOURCE_LABEL.test(createPhraseKey(line.text.replace(URL_IN_TEXT, '')));
}

function findSourceLine(lines: TextLine[]): TextLine | undefined {
  const urlLines = lines.filter((line) => findUrl(line) !== null);
  // In a signed message, an unlabeled home page is part of the signature.
  const isSigned = lines.some(isSignOff);
  return (
    urlLines.findLast((line) => SOURCE_WORDING.test(createPhraseKey(line.text.replace(URL_IN_TEXT, '')))) ??
    urlLines.find((line) => isBareUrl(line) && !(isSigned && HOME_PAGE_URL.test(line.text)))
  );
}

/** Returns the URLs of the Markdown links in `line`, which its text no longer shows. */
export function listLinkUrls(line: TextLine): string[] {
  return line.linkTargets.filter((target) => parseWebUrl(target) !== null);
}

function formatNotes(lines: TextLine[]): string {
  const noteLines = lines.map((line) => {
    const links = listLinkUrls(line).map((url) => ` (${url})`);
    return `${line.startsParagraph ? '\n' : ''}${line.listMarker}${line.text}${links.join('')}`;
  });
  return noteLines.join('\n').trim();
}

/** Reads the servings and the source from `lines`. A line stays in the notes unless a field holds all of it. */
export function readNotes(lines: TextLine[]): Pick<ImportedRecipe, 'servings' | 'notes' | 'sourceUrl'> {
  const servingsLines = lines.filter((line) => findServingsText(line) !== undefined);
  const { servings } = parseServings(servingsLines.map(findServingsText));
  const bareServingsLine = servingsLines.find((line) => {
    const parsedLine = parseServings(line.text);
    return parsedLine.servings === servings && parsedLine.note === null;
  });
  const sourceLine = findSourceLine(lines);
  const bareSourceLine = sourceLine && isBareUrl(sourceLine) ? sourceLine : undefined;
  return {
    servings,
    notes: formatNotes(lines.filter((line) => line !== bareServingsLine && line !== bareSourceLine)),
    sourceUrl: sourceLine ? findUrl(sourceLine) : null,
  };
}
