import dayjs from 'dayjs';
import { removeBareNumbers } from '../import/text/list-marker';
import { formatSubheading, isSubheading } from '../import/text/subheadings';
import { createTextLine } from '../import/text/text-line';
import { collapseWhitespace } from '../text/normalize-text';

const ISO_DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])([T ]\d|$)/;
const ISO_DURATION = /^P(?:0Y0M)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?)?$/;

/** Splits the text of an ingredient list into lines without list markers. A heading ends in a colon. */
export function splitListText(text: string): string[] {
  const rawLines = text.split(/\r\n|[\r\n\u2028\u2029]/).map(collapseWhitespace);
  const lines = rawLines
    .flatMap((rawLine, index) => (rawLine === '' ? [] : createTextLine(rawLine, !rawLines[index - 1])))
    .filter((line) => line.text !== '');
  return lines.map((line, index) =>
    line.headingLevel !== null || isSubheading(line, index, lines)
      ? formatSubheading(line)
      : [line.text, ...line.linkTargets.map((target) => `(${target})`)].join(' '),
  );
}

export function splitStepText(text: string): string[] {
  return removeBareNumbers(splitListText(text));
}

/** Reads only ISO 8601, in local time if it has no offset: "01/02/2024" is ambiguous. */
export function parseIsoDate(text: string): string | undefined {
  if (!ISO_DATE.test(text)) return undefined;
  // ECMAScript's date format requires the colon that an offset such as "+0100" lacks.
  const date = dayjs(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
  return date.isValid() ? date.toISOString() : undefined;
}

/** Returns, for example, "1 hr 5 min"; empty for 0. */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Formats an ISO 8601 duration such as "PT1H5M". Any other `text` is returned unchanged. */
export function formatDuration(text: string): string {
  const match = ISO_DURATION.exec(text);
  if (match === null) return text;
  const [, days = 0, hours = 0, minutes = 0, seconds = 0] = match;
  return formatMinutes((Number(days) * 24 + Number(hours)) * 60 + Number(minutes) + Number(seconds) / 60);
}

/** Apps write 0 stars for a recipe without a rating. */
export function formatRating(starCount: string): string {
  return Number(starCount) > 0 ? `${starCount} of 5` : '';
}
