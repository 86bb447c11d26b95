import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { parseIsoDate } from '../field-text';

dayjs.extend(customParseFormat);

/** Each notation lists the patterns of one order of day, month and year. */
const DATE_NOTATIONS = [
  ['D/M/YYYY'],
  ['M/D/YYYY'],
  ['D.M.YYYY'],
  ['YYYY/M/D'],
  ['D MMM YYYY', 'D MMMM YYYY', 'D-MMM-YYYY', 'MMM D, YYYY', 'MMMM D, YYYY'],
];
const SAMPLE_CELL_COUNT = 100;
/** A date cell without a date format shows its count of days since SERIAL_EPOCH. */
const SERIAL_DATE = /^[345]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';

function parseDate(text: string, patterns: string[]): string | undefined {
  const date = dayjs(text.replace(/\b0(?=\d)/g, ''), patterns, true);
  return date.isValid() ? date.toISOString() : undefined;
}

function parseStandaloneDate(text: string): string | undefined {
  return SERIAL_DATE.test(text)
    ? dayjs(SERIAL_EPOCH).add(Number(text), 'day').toISOString()
    : parseIsoDate(text);
}

/**
 * Returns a parser for the dates of the column that holds `cells`. It reads "01/02/2024" only when
 * another cell, such as "15/03/2024", shows which number is the month.
 */
export function createDateParser(cells: string[]): (text: string) => string | undefined {
  const samples = cells.filter(Boolean).slice(0, SAMPLE_CELL_COUNT);
  const [notation, ...otherNotations] = DATE_NOTATIONS.filter((patterns) =>
    samples.every((text) => parseDate(text, patterns)),
  );
  return notation && otherNotations.length === 0 ? (text) => parseDate(text, notation) : parseStandaloneDate;
}
