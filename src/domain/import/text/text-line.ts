import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { parseListItem, type ListItem } from './list-marker';
import { parseMarkdownLine, type MarkdownLine } from './markdown';
import { createPhraseKey } from './phrase-pattern';

export type Section = 'ingredients' | 'steps' | 'notes';

interface LineContent {
  /** The line without Markdown syntax or a list marker. */
  text: string;
  /** The phrase key of `text`, which every vocabulary pattern is tested against. */
  key: string;
  wordCount: number;
  hasAmount: boolean;
  hasUnit: boolean;
}

/** A non-blank line of pasted text. Rules ignore its case and indentation, which vary by source. */
export interface TextLine extends MarkdownLine, ListItem, LineContent {
  startsParagraph: boolean;
  /** The length as pasted, which shows whether the line reached the margin of hard-wrapped text. */
  width: number;
}

export interface AssignedLine extends TextLine {
  section: Section;
}

function analyzeText(text: string): LineContent {
  const { parsed, unit } = parseIngredientLine(text);
  return {
    text,
    key: createPhraseKey(text),
    wordCount: text.split(' ').length,
    hasAmount: parsed,
    hasUnit: unit !== null,
  };
}

export function createTextLine(rawLine: string, startsParagraph: boolean): TextLine {
  const markdownLine = parseMarkdownLine(rawLine);
  const listItem = parseListItem(markdownLine.text);
  return {
    ...markdownLine,
    ...listItem,
    ...analyzeText(listItem.text),
    startsParagraph,
    width: rawLine.length,
  };
}

/** Returns one line with the text of all `lines` and the layout of the first. */
export function mergeLines(lines: [TextLine, ...TextLine[]]): TextLine {
  const [firstLine] = lines;
  if (lines.length === 1) return firstLine;
  const text = lines.map((line) => line.text).join(' ');
  return {
    ...firstLine,
    ...analyzeText(text.trim()),
    linkTargets: lines.flatMap((line) => line.linkTargets),
  };
}

/** Splits `lines` into consecutive groups. `startsGroup` is called for every line but the first. */
export function groupLines<Line extends TextLine>(
  lines: Line[],
  startsGroup: (line: Line, index: number, currentGroup: [Line, ...Line[]]) => boolean,
): [Line, ...Line[]][] {
  const groups: [Line, ...Line[]][] = [];
  lines.forEach((line, index) => {
    const currentGroup = groups.at(-1);
    if (currentGroup && !startsGroup(line, index, currentGroup)) currentGroup.push(line);
    else groups.push([line]);
  });
  return groups;
}
