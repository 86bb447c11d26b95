import { failWith, succeedWith, type Result } from '@domain/result';
import Papa from 'papaparse';
import type { CollectionImportFailure } from '../collection-import-failure';
import { identifyColumns, type ColumnKind } from './csv-columns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 20_000;
const TOTAL_ROW = /^((grand |sub)?totals?|summe|sum)[\d.,: ]*$/i;
const NUMERIC_KINDS = new Set<ColumnKind | undefined>([
  'id',
  'servings',
  'createdAt',
  'protein',
  'nutrition',
]);

export interface CsvRow {
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface CsvHeader extends CsvRow {
  delimiter: string;
  columnKinds: ColumnKind[];
}

function countKnownKinds({ columnKinds }: CsvHeader): number {
  return new Set(columnKinds.filter((kind) => kind !== 'other')).size;
}

function isRecipeHeader({ columnKinds }: CsvHeader): boolean {
  const contentKinds: ColumnKind[] = ['ingredients', 'steps', 'notes', 'source', 'servings', 'tags'];
  return columnKinds.includes('title') && contentKinds.some((kind) => columnKinds.includes(kind));
}

/** Papa Parse guesses a delimiter from even row lengths, which a title above the header upsets. */
function findHeader(text: string): CsvHeader | undefined {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(leadingText, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, index) => ({
      rowNumber: index + 1,
      cells,
      delimiter,
      columnKinds: identifyColumns(cells),
    })),
  );
  return candidates
    .filter(isRecipeHeader)
    .sort((first, second) => countKnownKinds(second) - countKnownKinds(first))[0];
}

/** False for an empty row, a repeated header, and a row of nothing but numbers, units or totals. */
function isRecipeRow({ cells }: CsvRow, header: CsvHeader): boolean {
  if (header.cells.every((cell, index) => cell === cells[index])) return false;
  const texts = cells.map((cell) => cell.trim());
  if (TOTAL_ROW.test(texts.join(''))) return false;
  return texts.some((text, index) => text !== '' && !NUMERIC_KINDS.has(header.columnKinds[index]));
}

/** Returns the header and the recipe rows below it. */
export function parseCsvTable(
  csvText: string,
): Result<{ header: CsvHeader; rows: CsvRow[] }, CollectionImportFailure> {
  const text = csvText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (header === undefined) return failWith({ kind: 'csvHeaderMissing' });

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter, newline: '\n' });
  // After an unmatched quote the row boundaries are unknown, so the whole file fails.
  const [quoteError] = errors;
  if (quoteError) return failWith({ kind: 'csvQuoteInvalid', rowNumber: (quoteError.row ?? 0) + 1 });

  const rows = data.map((cells, index) => ({ rowNumber: index + 1, cells })).slice(header.rowNumber);
  return succeedWith({ header, rows: rows.filter((row) => isRecipeRow(row, header)) });
}
