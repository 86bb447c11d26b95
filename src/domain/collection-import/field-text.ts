import dayjs from 'dayjs';
import { removeBareNumbers, type ListItem } from '../import/text/list-marker';
import { isDecorationLine } from '../import/text/markdown';
import { formatSubheading, isSubheading } from '../import/text/subheadings';
import { createTextLine } from '../import/text/text-line';
import { collapseWhitespace } from '../text/normalize-text';

const ISO_DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])([T ]\d|$)/;
const ISO_DURATION = /^P(?:0Y0M)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?)?$/;

interface ListLine extends ListItem {
  isHeading: boolean;
}

/** The text of each line is without Markdown or a list marker. A heading ends in a colon. */
function parseListLines(text: string): ListLine[] {
  const rawLines = text.split(/\r\n|[\r\n\u2028\u2029]/).map(collapseWhitespace);
  const lines = rawLines
    .flatMap((rawLine, index) => (rawLine === '' ? [] : createTextLine(rawLine, !rawLines[index - 1])))
    .filter((line) => line.text !== '' && !isDecorationLine(line.text));
  return lines.map((line, index) => {
    const isHeading = line.headingLevel !== null || isSubheading(line, index, lines);
    const linkedText = [line.text, ...line.linkTargets.map((target) => `(${target})`)].join(' ');
    return { ...line, isHeading, text: isHeading ? formatSubheading(line) : linkedText };
  });
}

/** Keeps a leading number, which is the amount in "(2) cans", unless the whole list is numbered. */
export function splitIngredientText(text: string): string[] {
  const lines = parseListLines(text);
  const listNumbers = lines.filter((line) => !line.isHeading).map((line) => line.listNumber);
  const isNumberedList = listNumbers[0] === 1 && listNumbers[1] === 2 && !listNumbers.includes(null);
  return lines.map((line) =>
    line.listKind === 'number' && !isNumberedList ? line.listMarker + line.text : line.text,
  );
}

export function splitStepText(text: string): string[] {
  return removeBareNumbers(parseListLines(text).map((line) => line.text));
}

/** Reads only ISO 8601, in local time if it has no offset: "01/02/2024" is ambiguous. */
export function parseIsoDate(text: string): string | undefined {
  if (!ISO_DATE.test(text)) return undefined;
  // Hermes reads an offset only as "Z" or "+01:00", not as " UTC", " +0100" or "+01".
  const date = dayjs(
    text
      .replace(/ (UTC|GMT)$/, 'Z')
      .replace(
        /(:[\d.]+) ?([+-]\d\d):?(\d\d)?$/,
        (_match, time: string, hours: string, minutes: string = '00') => `${time}${hours}:${minutes}`,
      ),
  );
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
