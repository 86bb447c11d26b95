import type { PdfFailure } from '@domain/export/pdf-failure';
import type { Book, BookImages } from '@domain/export/pdf/book';
import { renderBookFragments } from '@domain/export/pdf/book-html';
import { createImageBudget } from '@domain/export/pdf/image-budget';
import { CANCELLED, failWith, succeedWith, type CancellableResult } from '@domain/result';
import type { AppContext } from '../app-context';
import { yieldToEventLoop } from '../long-operation';
import { encodeBookImages } from './encode-book-images';
import type { PdfOperationOptions, PdfPhase } from './pdf-progress';

const FRAGMENTS_PER_YIELD = 50;

interface BookHtml {
  html: string;
  missingPhotoCount: number;
}

/** The result is incomplete once `signal` aborts. */
async function renderBook(
  book: Book,
  images: BookImages,
  phase: PdfPhase,
  { signal, onProgress }: PdfOperationOptions,
): Promise<string> {
  const totalCount = book.recipes.length;
  const fragments: string[] = [];
  for (const fragment of renderBookFragments(book, images)) {
    if (signal.aborted) break;
    if (fragments.length % FRAGMENTS_PER_YIELD === 0) {
      onProgress({ phase, completedCount: Math.min(fragments.length, totalCount), totalCount });
      await yieldToEventLoop();
    }
    fragments.push(fragment);
  }
  return fragments.join('');
}

/** Renders `book` once without images, to measure the text and so compute the image budget. */
export async function createBookHtml(
  context: AppContext,
  book: Book,
  options: PdfOperationOptions,
): Promise<CancellableResult<BookHtml, PdfFailure>> {
  const textHtml = await renderBook(book, new Map(), 'measuring', options);
  if (options.signal.aborted) return CANCELLED;
  const budget = createImageBudget(book, new TextEncoder().encode(textHtml).length);
  if (budget === null) return failWith({ kind: 'pdfTooLarge' });

  const images = await encodeBookImages(context, budget, options);
  const html = await renderBook(book, images, 'rendering', options);
  if (options.signal.aborted) return CANCELLED;
  return succeedWith({ html, missingPhotoCount: budget.requests.length - images.size });
}
