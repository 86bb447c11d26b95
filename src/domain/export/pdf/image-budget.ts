import type { ImageSize } from '@domain/photos/image-encoder';
import { limitPixelCount } from '@domain/photos/photo-size';
import type { Book } from './book';
import { selectPrintedPhotos } from './select-photos';
import { sliceImage } from './source-photo-html';

/** The printer holds the HTML and the PDF in memory. */
const HTML_MAX_BYTE_COUNT = 39_000_000;

/** An upper bound for the elements around one image or slice. */
const MARKUP_BYTE_COUNT = 300;

/** With fewer bytes, a header photo is blurred and the text of a source photo is illegible. */
const MIN_BYTE_COUNT_PER_WEIGHT = 4000;

/** About 230 pixels per inch at page width. */
const MAX_PIXEL_WIDTH = 1600;

/** A square source photo gets this many times the bytes of a header photo, because it is read. */
const SOURCE_PHOTO_WEIGHT = 4;

/** The cover's weight grows with the book, so that it stays sharp. */
const COVER_WEIGHT_FRACTION = 0.02;

interface ImageRequest {
  fileUri: string;
  /** The image's share of the budget, relative to the other requests. */
  weight: number;
  /** How often the HTML embeds the image: the cover can also be a recipe's photo. */
  copyCount: number;
}

export interface ImageBudget {
  requests: ImageRequest[];
  /** The limit for all data URIs together: HTML_MAX_BYTE_COUNT minus the text and the markup. */
  byteCount: number;
}

export function sumWeights(requests: readonly ImageRequest[]): number {
  return requests.reduce((sum, request) => sum + request.weight, 0);
}

function addCoverRequest(requests: ImageRequest[], fileUri: string): ImageRequest[] {
  const duplicates = requests.filter((request) => request.fileUri === fileUri);
  const weight = 1 + sumWeights(requests) * COVER_WEIGHT_FRACTION + sumWeights(duplicates);
  const otherRequests = requests.filter((request) => request.fileUri !== fileUri);
  return [{ fileUri, weight, copyCount: 1 + duplicates.length }, ...otherRequests];
}

/** `textByteCount` is the size of the HTML without images. Returns null when `book` cannot fit the limit. */
export function createImageBudget(book: Book, textByteCount: number): ImageBudget | null {
  const recipeRequests: ImageRequest[] = [];
  let sliceCount = 0;
  for (const recipe of book.recipes) {
    const { headerPhoto, sourcePhotos } = selectPrintedPhotos(recipe, book.includesPhotos);
    if (headerPhoto) recipeRequests.push({ fileUri: headerPhoto.fileUri, weight: 1, copyCount: 1 });
    for (const photo of sourcePhotos) {
      const weight = SOURCE_PHOTO_WEIGHT * Math.max(1, photo.height / photo.width);
      recipeRequests.push({ fileUri: photo.fileUri, weight, copyCount: 1 });
      sliceCount += sliceImage(photo).length;
    }
  }
  const requests =
    book.coverFileUri === null ? recipeRequests : addCoverRequest(recipeRequests, book.coverFileUri);
  const byteCount = HTML_MAX_BYTE_COUNT - textByteCount - (requests.length + sliceCount) * MARKUP_BYTE_COUNT;
  return byteCount >= sumWeights(requests) * MIN_BYTE_COUNT_PER_WEIGHT ? { requests, byteCount } : null;
}

/** The limit is on the width, not on the long edge, so that a long screenshot stays legible. */
export function getPrintedImageSize(size: ImageSize, maxPixelCount: number): ImageSize {
  const pixelCountAtMaxWidth = (MAX_PIXEL_WIDTH ** 2 * size.height) / size.width;
  return limitPixelCount(size, Math.min(maxPixelCount, pixelCountAtMaxWidth));
}
