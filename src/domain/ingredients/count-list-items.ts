import { isHeadingLine } from './heading';

/** Counts the ingredients or steps among `lines`. Headings and blank lines do not count. */
export function countListItems(lines: readonly string[]): number {
  return lines.filter((line) => line.trim() !== '' && !isHeadingLine(line)).length;
}
