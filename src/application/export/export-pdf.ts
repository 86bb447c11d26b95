import { createSafeFileName } from '@domain/export/file-name';
import type { PdfFailure } from '@domain/export/pdf-failure';
import type { Book, BookLabels } from '@domain/export/pdf/book';
import { getPaperSize, PAGE_LAYOUTS } from '@domain/export/pdf/page-layout';
import type { EntitlementFailure, StorageFailure } from '@domain/failure';
import type { Recipe } from '@domain/recipes/recipe';
import { CANCELLED, failWith, succeedWith, type CancellableResult } from '@domain/result';
import type { AppContext } from '../app-context';
import { requireEntitlement } from '../purchases/require-entitlement';
import { attemptCancellableWrite } from '../storage/cancellable-write';
import { createTemporaryDirectoryUri } from '../storage/temporary-files';
import { createBookHtml } from './create-book-html';
import type { PdfOperationOptions } from './pdf-progress';
import { readBookOutline } from './read-book-outline';

const RECIPES_PER_READ = 200;
const PRINTER_BASE_TIMEOUT_MS = 60_000;
const PRINTER_TIMEOUT_PER_RECIPE_MS = 500;

export interface PdfRequest {
  /** Null exports all recipes. */
  cookbookId: string | null;
  includesPhotos: boolean;
  destination: 'printDialog' | 'shareSheet';
  labels: BookLabels;
}

export type PdfResult = CancellableResult<
  { missingPhotoCount: number },
  PdfFailure | EntitlementFailure | StorageFailure
>;

/** The result is incomplete once `signal` aborts. */
async function readBook(
  { repositories, regionCode }: AppContext,
  { cookbookId, includesPhotos, labels }: PdfRequest,
  { signal, onProgress }: PdfOperationOptions,
): Promise<Book> {
  const { cookbookName, coverFileUri, recipeIds } = await readBookOutline(repositories, cookbookId);
  const recipes: Recipe[] = [];
  for (let offset = 0; offset < recipeIds.length && !signal.aborted; offset += RECIPES_PER_READ) {
    onProgress({ phase: 'reading', completedCount: offset, totalCount: recipeIds.length });
    recipes.push(
      ...(await repositories.recipes.getRecipes(recipeIds.slice(offset, offset + RECIPES_PER_READ))),
    );
  }
  return {
    title: cookbookName ?? labels.collectionTitle,
    coverFileUri: includesPhotos ? coverFileUri : null,
    pageLayout: PAGE_LAYOUTS[getPaperSize(regionCode)],
    recipes,
    includesPhotos,
    labels,
  };
}

/**
 * The printer cannot be aborted, and never settles if the system kills its web view. After a timeout
 * or a cancellation, the next start deletes any file that it still writes.
 */
async function renderPdf(
  { printer }: AppContext,
  book: Book,
  html: string,
  signal: AbortSignal,
): Promise<CancellableResult<string, PdfFailure>> {
  const timeoutMs = PRINTER_BASE_TIMEOUT_MS + book.recipes.length * PRINTER_TIMEOUT_PER_RECIPE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const interruption = new Promise<CancellableResult<never, PdfFailure>>((resolve) => {
    timer = setTimeout(() => resolve(failWith({ kind: 'pdfTimeout' })), timeoutMs);
    signal.addEventListener('abort', () => resolve(CANCELLED));
  });
  try {
    return await Promise.race([printer.createPdf(html, book.pageLayout).then(succeedWith), interruption]);
  } finally {
    clearTimeout(timer);
  }
}

async function createAndSendPdf(
  context: AppContext,
  request: PdfRequest,
  options: PdfOperationOptions,
): Promise<PdfResult> {
  const book = await readBook(context, request, options);
  if (options.signal.aborted) return CANCELLED;
  if (book.recipes.length === 0) return failWith({ kind: 'pdfEmpty' });

  const htmlResult = await createBookHtml(context, book, options);
  if (htmlResult.status !== 'ok') return htmlResult;
  const { html, missingPhotoCount } = htmlResult.value;

  const pdfResult = await renderPdf(context, book, html, options.signal);
  if (pdfResult.status !== 'ok') return pdfResult;

  // The print service or the receiving app reads the file later, so it stays until the next start.
  const pdfUri =
    createTemporaryDirectoryUri(context) + encodeURIComponent(createSafeFileName(book.title, 'pdf'));
  await context.fileSystem.moveFile(pdfResult.value, pdfUri);
  if (options.signal.aborted) return CANCELLED;

  // On iOS the next call lasts for as long as the dialog is open.
  options.onProgress({ phase: 'ready', completedCount: 1, totalCount: 1 });
  if (request.destination === 'printDialog') await context.printer.printPdf(pdfUri);
  else await context.shareSheet.shareFile(pdfUri, 'pdf');
  return succeedWith({ missingPhotoCount });
}

/** Makes a PDF of one cookbook or of all recipes, and opens the print dialog or the share sheet with it. */
export async function exportPdf(
  context: AppContext,
  request: PdfRequest,
  options: PdfOperationOptions,
): Promise<PdfResult> {
  const check = requireEntitlement(context);
  if (check.status === 'failed') return check;
  return attemptCancellableWrite(context, undefined, () => createAndSendPdf(context, request, options));
}
