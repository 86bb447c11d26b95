import type { ImageSize } from './image-encoder';

const PHOTO_MAX_EDGE = 2048;
const SOURCE_PHOTO_MAX_PIXEL_COUNT = 16_000_000;
export const THUMBNAIL_MAX_PIXEL_COUNT = 640 * 480;

/** Scales `size` by `factor`, but never up and never below one pixel. */
function shrinkSize(size: ImageSize, factor: number, roundEdge: (edge: number) => number): ImageSize {
  if (factor >= 1) return { width: size.width, height: size.height };
  return {
    width: Math.max(1, roundEdge(size.width * factor)),
    height: Math.max(1, roundEdge(size.height * factor)),
  };
}

function limitLongEdge(size: ImageSize, maxEdge: number): ImageSize {
  return shrinkSize(size, maxEdge / Math.max(size.width, size.height), Math.round);
}

export function limitPixelCount(size: ImageSize, maxPixelCount: number): ImageSize {
  return shrinkSize(size, Math.sqrt(maxPixelCount / (size.width * size.height)), Math.floor);
}

/** A source photo is limited by area, not by its long edge, so that a long screenshot stays legible. */
export function getStoredPhotoSize(size: ImageSize, isSource: boolean): ImageSize {
  return isSource ? limitPixelCount(size, SOURCE_PHOTO_MAX_PIXEL_COUNT) : limitLongEdge(size, PHOTO_MAX_EDGE);
}

export function getThumbnailSize(size: ImageSize): ImageSize {
  return limitPixelCount(size, THUMBNAIL_MAX_PIXEL_COUNT);
}
