import { isHeadingLine } from '@domain/ingredients/heading';

export interface ListItem {
  listKind: 'bullet' | 'number' | null;
  /** The number of a numbered item. */
  listNumber: number | null;
  /** What precedes `text`, as typed. */
  listMarker: string;
  text: string;
}

const BULLET_SOURCES = [
  '[•◦‣⁃∙·●○◉■□▢▪▫◻◼◽◾⬜◆◇▸►▶➤➢➡→⇒☐☑☒✓✔✅❏❑🔸🔹🔘👉\uF0A7\uF0B7]\uFE0F?',
  String.raw`\[[ x✓]?\](?!\()`,
  '[*+](?= |$)',
  '[-–—](?![-–—])',
  // An emoji before an amount would hide the amount from the ingredient parser.
  String.raw`\p{Extended_Pictographic}\uFE0F?(?= ?\p{N})`,
];
// Bullets can be stacked, as in the Markdown task item "- [ ]".
const BULLETS = new RegExp(`^(?:(?:${BULLET_SOURCES.join('|')}) ?){1,3}`, 'iu');

const NUMBER_PATTERNS = [
  /^(?:step|schritt|[eé]tape|paso|passo|passaggio|stap) ?#?(\d{1,2})(?: ?[.):–—-]+|(?= |$))/i,
  // The lookahead excludes amounts such as "1.5 cups".
  /^\(?(\d{1,3})(?:\.?\)|\.-|\.(?!\d))/,
  /^(\d{1,2})\uFE0F?\u20E3/,
];

/** Separates `line` from its leading bullet, check box or list number. */
export function parseListItem(line: string): ListItem {
  const trimmedLine = line.replace(/[^\S\n]+/g, ' ').trim();
  const unbulletedLine = trimmedLine.replace(BULLETS, '');
  const numberMatch = NUMBER_PATTERNS.map((pattern) => pattern.exec(unbulletedLine)).find(Boolean);
  const text = unbulletedLine.slice(numberMatch?.[0].length).trimStart();
  const listMarker = trimmedLine.slice(0, trimmedLine.length - text.length);
  if (numberMatch) return { listKind: 'number', listNumber: Number(numberMatch[1]), listMarker, text };
  return { listKind: listMarker === '' ? null : 'bullet', listNumber: null, listMarker, text };
}

/** Returns `line` without its leading bullet, check box, "1." or "Step 1". An amount is kept. */
export function removeListMarker(line: string): string {
  return parseListItem(line).text;
}

/** Removes the numbers from "1 Mix", "2 Bake". Only their sequence tells them apart from amounts. */
export function removeBareNumbers(steps: string[]): string[] {
  const items = steps.filter((step) => !isHeadingLine(step));
  const isSequence = items.length > 1 && items.every((item, index) => item.startsWith(`${index + 1} `));
  return isSequence ? steps.map((step) => step.replace(/^\d+ (?:[-–—] )?/, '')) : steps;
}
