import { failWith, succeedWith, type Result } from '@domain/result';
import Papa from 'papaparse';
import type { CollectionImportFailure } from '../collection-import-failure';
import { identifyColumns, type ColumnKind } from './csv-columns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 20_000;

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

function isDataRow({ cells }: CsvRow, header: CsvHeader): boolean {
  const repeatsHeader = header.cells.every((cell, index) => cell === cells[index]);
  return !repeatsHeader && cells.some((cell) => cell.trim() !== '');
}

/** Returns the header and the non-empty rows below it. */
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
  return succeedWith({ header, rows: rows.filter((row) => isDataRow(row, header)) });
}
