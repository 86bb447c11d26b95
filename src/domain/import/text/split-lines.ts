import { removeListMarker } from './list-marker';
import { isMetadataLine } from './metadata-lines';
import { createPhraseKey, createPrefixPattern } from './phrase-pattern';
import { findLabelSection } from './section-headings';
import { createTextLine, type TextLine } from './text-line';

const PARAGRAPH_MIN_SENTENCES = 3;
const SENTENCE_BOUNDARY =
  /(?<=[.!?])(?<!(?:^|[ .(])(?:\p{L}|approx|ca|tbsp|tbs|tsp|oz|lbs?|el|tl|evtl|ggf|bzw|dr|st|mrs?|vs)\.) (?=\p{L})|(?<=\d ?[cf]\.) /iu;
// A comma without a following space is a decimal separator. Commas within parentheses are skipped.
const ITEM_SEPARATOR = /[,;] (?![^()]{0,80}\))/;
const ITEM_MODIFIER = createPrefixPattern([
  '(?:[a-z]+ly )?(?:[a-z]{2,}[^e ]ed|beaten|ground|torn)(?: and [a-z]+)?$',
  '(?:at )?room temperature|optional|to taste|to serve|for|plus|or|cut',
]);

/** Splits `text` at the commas between items. A modifier such as "finely chopped" stays with its item. */
export function splitIngredientList(text: string): string[] {
  const items: string[][] = [];
  for (const part of text.replace(/\.$/, '').split(ITEM_SEPARATOR).filter(Boolean)) {
    const lastItem = items.at(-1);
    if (lastItem && ITEM_MODIFIER.test(createPhraseKey(part))) lastItem.push(part);
    else items.push([part]);
  }
  return items.map((parts) => parts.join(', '));
}

function startsWithListLabel(text: string): boolean {
  const section = findLabelSection(text);
  return section === 'ingredients' || section === 'steps';
}

/** Splits `text` before each sentence that starts with "Ingredients:", "Method:" or the like. */
function splitBeforeLabels(text: string): string[] {
  const parts: string[][] = [];
  for (const sentence of text.split(SENTENCE_BOUNDARY)) {
    const lastPart = parts.at(-1);
    if (lastPart && !startsWithListLabel(sentence)) lastPart.push(sentence);
    else parts.push([sentence]);
  }
  return parts.map((sentences) => sentences.join(' '));
}

function splitAfterLabel(text: string): string[] {
  const contentIndex = text.indexOf(':') + 1;
  const content = text.slice(contentIndex).trim();
  if (content === '' || !startsWithListLabel(text)) return [text];
  const items = findLabelSection(text) === 'ingredients' ? splitIngredientList(content) : [content];
  return [text.slice(0, contentIndex), ...items];
}

/** Gives the heading and each item of "Ingredients: 2 eggs, salt. Method: Whisk." a line of its own. */
export function splitInlineSections(line: TextLine): TextLine[] {
  if (!line.text.includes(':') || line.listKind === 'number' || isMetadataLine(line)) return [line];
  const parts = splitBeforeLabels(line.text)
    .flatMap(splitAfterLabel)
    .filter((part) => removeListMarker(part) !== '');
  if (parts.length <= 1) return [line];
  return parts.map((part, index) => {
    const partLine = createTextLine(part, line.startsParagraph && index === 0);
    const isLastPart = index === parts.length - 1;
    return isLastPart ? { ...partLine, width: line.width, linkTargets: line.linkTargets } : partLine;
  });
}

/** Splits the text after "1." at " 2. ", " 3. " and so on, provided that the numbers are consecutive. */
function splitAtListNumbers(text: string): string[] {
  const steps: string[] = [];
  let stepStartIndex = 0;
  for (const match of text.matchAll(/(?<=[.!,;]) (\d{1,2})\. | (\d{1,2})\) /g)) {
    if (Number(match[1] ?? match[2]) !== steps.length + 2) continue;
    steps.push(text.slice(stepStartIndex, match.index));
    stepStartIndex = match.index + match[0].length;
  }
  return [...steps, text.slice(stepStartIndex)];
}

/** Splits a method that is written as the single paragraph `line` into steps. */
export function splitMethodParagraph(line: TextLine): string[] {
  if (line.listKind === 'number') return splitAtListNumbers(line.text);
  const sentences = line.text.split(SENTENCE_BOUNDARY);
  return sentences.length >= PARAGRAPH_MIN_SENTENCES ? sentences : [line.text];
}
