import type { ImageSize } from '@domain/photos/image-encoder';
import type { Recipe } from '@domain/recipes/recipe';
import type { PageLayout } from '../printer';
import { getPrintableSize } from './page-layout';

/** With fewer pixels, a photo looks blurred at page width. */
const BANNER_MIN_PIXEL_WIDTH = 720;
const BANNER_MIN_ASPECT_RATIO = 1.5;
const BANNER_MAX_ASPECT_RATIO = 2.6;
const SIDE_MIN_ASPECT_RATIO = 0.8;

// Approximate metrics of book-styles.ts, in points. An underestimate only adds a page.
const FIXED_HEIGHT = 125;
const TITLE_METRICS = { charactersPerLine: 30, lineHeight: 33, gap: 0 };
const INGREDIENT_METRICS = { charactersPerLine: 30, lineHeight: 14, gap: 7 };
const STEP_METRICS = { charactersPerLine: 50, lineHeight: 16, gap: 8 };
const NOTE_METRICS = { charactersPerLine: 88, lineHeight: 15, gap: 60 };
const SOURCE_METRICS = { charactersPerLine: 110, lineHeight: 12, gap: 14 };

interface HeaderPhotoLayout {
  /** A banner spans the page below the title; a side photo is next to the title. */
  position: 'banner' | 'side';
  aspectRatio: number;
}

function estimateHeight(paragraphs: string[], metrics: typeof STEP_METRICS): number {
  const printedParagraphs = paragraphs.filter(Boolean);
  const lineCount = printedParagraphs
    .flatMap((paragraph) => paragraph.split('\n'))
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / metrics.charactersPerLine)), 0);
  return lineCount * metrics.lineHeight + printedParagraphs.length * metrics.gap;
}

function estimateTextHeight(recipe: Recipe): number {
  const ingredientTexts = recipe.ingredients.map((line) => line.rawText);
  return (
    FIXED_HEIGHT +
    estimateHeight([recipe.title], TITLE_METRICS) +
    Math.max(
      estimateHeight(ingredientTexts, INGREDIENT_METRICS),
      estimateHeight(recipe.steps, STEP_METRICS),
    ) +
    estimateHeight([recipe.notes], NOTE_METRICS) +
    estimateHeight([recipe.sourceUrl ?? ''], SOURCE_METRICS)
  );
}

export function getSideLayout({ width, height }: ImageSize): HeaderPhotoLayout {
  return { position: 'side', aspectRatio: Math.max(SIDE_MIN_ASPECT_RATIO, width / height) };
}

/** Gives a photo of the dish the height that the text leaves, so that most recipes fit one page. */
export function getDishPhotoLayout(
  size: ImageSize,
  recipe: Recipe,
  pageLayout: PageLayout,
): HeaderPhotoLayout {
  if (size.width <= size.height || size.width < BANNER_MIN_PIXEL_WIDTH) return getSideLayout(size);
  const page = getPrintableSize(pageLayout);
  const freeHeight = page.height - estimateTextHeight(recipe);
  if (freeHeight <= 0) return { position: 'banner', aspectRatio: BANNER_MIN_ASPECT_RATIO };
  const aspectRatio = Math.max(BANNER_MIN_ASPECT_RATIO, page.width / freeHeight);
  return aspectRatio > BANNER_MAX_ASPECT_RATIO ? getSideLayout(size) : { position: 'banner', aspectRatio };
}
