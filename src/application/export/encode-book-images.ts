import type { BookImage, BookImages } from '@domain/export/pdf/book';
import { getPrintedImageSize, sumWeights, type ImageBudget } from '@domain/export/pdf/image-budget';
import { getThumbnailFileUri } from '@domain/photos/photo';
import { THUMBNAIL_MAX_PIXEL_COUNT } from '@domain/photos/photo-size';
import type { AppContext } from '../app-context';
import { resolveFileUri } from '../photos/photo-files';
import { hasFreeSpace } from '../storage/attempt-write';
import type { PdfOperationOptions } from './pdf-progress';

const JPEG_QUALITY = 0.65;

/** The base64 size of a typical photo at JPEG_QUALITY. It only chooses the first size to try. */
const ESTIMATED_BYTES_PER_PIXEL = 0.24;

/** A smaller image takes more bytes per pixel, so a retry aims below the limit. */
const RETRY_SIZE_FACTOR = 0.8;
const MAX_ATTEMPT_COUNT = 5;

async function encodeImage(context: AppContext, fileUri: string, maxPixelCount: number): Promise<BookImage> {
  // In a long book the thumbnail has enough pixels, and it decodes much faster.
  const sourceFileUri = maxPixelCount <= THUMBNAIL_MAX_PIXEL_COUNT ? getThumbnailFileUri(fileUri) : fileUri;
  const { uri, width, height } = await context.imageEncoder.encodeJpeg(
    resolveFileUri(context, sourceFileUri),
    {
      getTargetSize: (size) => getPrintedImageSize(size, maxPixelCount),
      quality: JPEG_QUALITY,
    },
  );
  try {
    return { dataUri: `data:image/jpeg;base64,${await context.fileSystem.readBase64(uri)}`, width, height };
  } finally {
    await context.fileSystem.deleteFile(uri);
  }
}

/** Returns null for a photo that is missing or unreadable. Rejects only when the storage is full. */
async function encodeImageWithinLimit(
  context: AppContext,
  fileUri: string,
  maxByteCount: number,
): Promise<BookImage | null> {
  let maxPixelCount = maxByteCount / ESTIMATED_BYTES_PER_PIXEL;
  try {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      const image = await encodeImage(context, fileUri, maxPixelCount);
      if (image.dataUri.length <= maxByteCount) return image;
      maxPixelCount = image.width * image.height * (maxByteCount / image.dataUri.length) * RETRY_SIZE_FACTOR;
    }
  } catch (error) {
    if (!hasFreeSpace(context, 0)) throw error;
  }
  return null;
}

/**
 * The data URIs never exceed `budget.byteCount` in total: each image is limited to its share of what
 * remains, and what it leaves unused passes to the later ones. Returns early once `signal` aborts.
 */
export async function encodeBookImages(
  context: AppContext,
  budget: ImageBudget,
  { signal, onProgress }: PdfOperationOptions,
): Promise<BookImages> {
  const images = new Map<string, BookImage>();
  let remainingByteCount = budget.byteCount;
  let remainingWeight = sumWeights(budget.requests);

  for (const [index, { fileUri, weight, copyCount }] of budget.requests.entries()) {
    if (signal.aborted) break;
    onProgress({ phase: 'photos', completedCount: index, totalCount: budget.requests.length });
    const maxByteCount = (remainingByteCount * weight) / remainingWeight / copyCount;
    const image = await encodeImageWithinLimit(context, fileUri, maxByteCount);
    remainingWeight -= weight;
    if (image === null) continue;
    images.set(fileUri, image);
    remainingByteCount -= image.dataUri.length * copyCount;
  }
  return images;
}
