import type { ImageSize } from '@domain/photos/image-encoder';
import type { Recipe } from '@domain/recipes/recipe';
import type { PageLayout } from '../printer';
import { LONG_TITLE_MIN_LENGTH, SIDE_PHOTO_WIDTH_FRACTION, TEXT_WIDTH_FRACTION } from './book-styles';
import { getPrintableSize } from './page-layout';

/** With fewer pixels, a photo looks blurred at page width. */
const BANNER_MIN_PIXEL_WIDTH = 720;
const BANNER_ASPECT_RATIOS = { min: 1.5, max: 2.5 };
const SIDE_ASPECT_RATIOS = { min: 0.8, max: 1.9 };

// Approximate metrics of book-styles.ts, in points. An underestimate only adds a page.
const FIXED_HEIGHT = 90;
const META_LINE_HEIGHT = 35;
const TITLE_METRICS = { charactersPerLine: 33, lineHeight: 33, gap: META_LINE_HEIGHT };
const LONG_TITLE_METRICS = { charactersPerLine: 48, lineHeight: 23, gap: META_LINE_HEIGHT };
const INGREDIENT_METRICS = { charactersPerLine: 31, lineHeight: 14, gap: 7 };
const STEP_METRICS = { charactersPerLine: 52, lineHeight: 16, gap: 8 };
const NOTE_METRICS = { charactersPerLine: 88, lineHeight: 15, gap: 58 };
const SOURCE_METRICS = { charactersPerLine: 110, lineHeight: 12, gap: 12 };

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

function estimateTitleHeight({ title }: Recipe): number {
  return estimateHeight([title], title.length < LONG_TITLE_MIN_LENGTH ? TITLE_METRICS : LONG_TITLE_METRICS);
}

function estimateBodyHeight({ ingredients, steps, notes, sourceUrl }: Recipe): number {
  const ingredientTexts = ingredients.map((line) => line.rawText);
  return (
    FIXED_HEIGHT +
    Math.max(estimateHeight(ingredientTexts, INGREDIENT_METRICS), estimateHeight(steps, STEP_METRICS)) +
    estimateHeight([notes], NOTE_METRICS) +
    estimateHeight([sourceUrl ?? ''], SOURCE_METRICS)
  );
}

/** A picture of a card or a page is cropped as little as possible. */
export function getSourcePhotoLayout({ width, height }: ImageSize): HeaderPhotoLayout {
  return { position: 'side', aspectRatio: Math.max(SIDE_ASPECT_RATIOS.min, width / height) };
}

/** Returns the largest layout with which `recipe` fits one page, or the largest of all if none does. */
export function getDishPhotoLayout(
  size: ImageSize,
  recipe: Recipe,
  pageLayout: PageLayout,
): HeaderPhotoLayout {
  const page = getPrintableSize(pageLayout);
  const textWidth = page.width * TEXT_WIDTH_FRACTION;
  const headerHeight = page.height - estimateBodyHeight(recipe);
  const bannerRatio = textWidth / Math.max(1, headerHeight - estimateTitleHeight(recipe));
  const sideRatio = (textWidth * SIDE_PHOTO_WIDTH_FRACTION) / Math.max(1, headerHeight);
  const canBeBanner = size.width > size.height && size.width >= BANNER_MIN_PIXEL_WIDTH;
  const minSideRatio = size.width < size.height ? SIDE_ASPECT_RATIOS.min : 1;

  if (canBeBanner && bannerRatio <= BANNER_ASPECT_RATIOS.max) {
    return { position: 'banner', aspectRatio: Math.max(BANNER_ASPECT_RATIOS.min, bannerRatio) };
  }
  if (sideRatio <= SIDE_ASPECT_RATIOS.max) {
    return { position: 'side', aspectRatio: Math.max(minSideRatio, sideRatio) };
  }
  return canBeBanner
    ? { position: 'banner', aspectRatio: BANNER_ASPECT_RATIOS.min }
    : { position: 'side', aspectRatio: minSideRatio };
}
