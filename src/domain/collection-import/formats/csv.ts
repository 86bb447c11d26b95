import { removeFormulaGuard } from '@domain/export/formula-guard';
import { parseServings } from '@domain/import/parse-servings';
import { readIngredients } from '@domain/import/web/read-ingredients';
import { splitJoinedSteps } from '@domain/import/web/step-boundaries';
import { SERVINGS_MAX, SERVINGS_MIN } from '@domain/recipes/recipe';
import { succeedWith, type Result } from '@domain/result';
import { collapseWhitespace } from '@domain/text/normalize-text';
import { z } from 'zod';
import type { CollectionImportFailure } from '../collection-import-failure';
import { createRecipeDocument, type CollectionItem, type RecipeDocument } from '../collection-item';
import { createCollectionItem } from '../create-collection-item';
import { splitIngredientText, splitStepText } from '../field-text';
import type { ColumnKind } from './csv-columns';
import { createDateParser } from './csv-dates';
import { parseCsvTable, type CsvHeader, type CsvRow } from './csv-table';

const uuidSchema = z.guid();

/** A cell without line breaks lists its ingredients with semicolons, bars or commas. */
function splitIngredientCell(cell: string): string[] {
  if (cell.includes('\n')) return splitIngredientText(cell);
  const parts = cell.split(/[;|](?![^()]{0,60}\))/);
  return splitIngredientText((parts.length > 1 ? parts : readIngredients(cell)).join('\n'));
}

function splitStepCell(cell: string): string[] {
  return splitStepText(cell.includes('\n') ? cell : cell.split('|').flatMap(splitJoinedSteps).join('\n'));
}

function splitExportedCell(cell: string): string[] {
  return cell.split('\n').filter((line) => line.trim() !== '');
}

function parseServingsCell(cell: string, isExported: boolean): ReturnType<typeof parseServings> {
  const servings = Number(cell.replace(',', '.'));
  // In a spreadsheet, "1.125" may have a thousands separator. In an export it has none.
  const isAmbiguous = !isExported && /[.,]\d{3}\b/.test(cell);
  const isExact = !isAmbiguous && servings >= SERVINGS_MIN && servings <= SERVINGS_MAX;
  return isExact ? { servings, note: null } : parseServings(cell);
}

/** False for an amount, and for a placeholder such as "-" or "n/a". */
function isFoodName(cell: string): boolean {
  return !/\d/.test(cell) && /\p{L}{2}/u.test(cell);
}

function mapCsvRow(
  { cells: headers, columnKinds }: CsvHeader,
  row: CsvRow,
  parseDate: ReturnType<typeof createDateParser>,
): CollectionItem {
  const cells = row.cells
    .map((cell, index) => ({
      kind: columnKinds[index],
      label: collapseWhitespace(headers[index] ?? '').replace(/:$/, ''),
      text: removeFormulaGuard(cell),
    }))
    .filter(({ text }) => text.trim() !== '');
  const readCells = (kind: ColumnKind): string[] =>
    cells.filter((cell) => cell.kind === kind).map(({ text }) => text);
  const readCell = (kind: ColumnKind): string => readCells(kind).join('\n').trim();

  // An unquoted delimiter in one cell has shifted the cells after it into the wrong columns.
  if (cells.some(({ kind }) => kind === undefined)) {
    return { title: readCell('title'), failure: { kind: 'csvRowTooWide', rowNumber: row.rowNumber } };
  }

  // A row of the app's own export keeps its id and its exact lines. Any other id, such as "1", is
  // unique only within its spreadsheet.
  const isExported = uuidSchema.safeParse(readCell('id')).success;
  const createdAt = parseDate(readCell('createdAt'));
  const detailCells = cells.filter(
    ({ kind, text }) =>
      kind === 'other' ||
      (kind === 'createdAt' && createdAt === undefined) ||
      (kind === 'protein' && isFoodName(text)),
  );
  return createCollectionItem('csv', {
    id: isExported ? readCell('id').toLowerCase() : undefined,
    sourceId: '',
    title: readCell('title'),
    yield: parseServingsCell(readCells('servings').join(', '), isExported),
    ingredients: (isExported ? splitExportedCell : splitIngredientCell)(readCell('ingredients')),
    steps: (isExported ? splitExportedCell : splitStepCell)(readCell('steps')),
    paragraphs: readCells('notes'),
    details: detailCells.map(({ label, text }) => [label, text]),
    sources: readCells('source'),
    categories: readCells('tags').flatMap((cell) => cell.split('\n')),
    createdAt,
    photoSources: [],
  });
}

export function parseRecipesCsv(text: string): Result<RecipeDocument, CollectionImportFailure> {
  const table = parseCsvTable(text);
  if (table.status === 'failed') return table;
  const { header, rows } = table.value;
  const dateIndex = header.columnKinds.indexOf('createdAt');
  const parseDate = createDateParser(rows.map(({ cells }) => cells[dateIndex]?.trim() ?? ''));
  return succeedWith(createRecipeDocument('csv', rows, (row) => mapCsvRow(header, row, parseDate)));
}
