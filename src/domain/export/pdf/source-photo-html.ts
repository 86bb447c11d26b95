import type { ImageSize } from '@domain/photos/image-encoder';
import type { BookImage } from './book';

// Heights as multiples of the image's width.
const UNSLICED_MAX_HEIGHT = 1.6;
const PAGE_HEIGHT = 1.4;
const SLICE_MAX_HEIGHT = 1.3;
// More than a line of text, so that a line which one slice cuts is whole in the other.
const SLICE_OVERLAP = 0.08;

interface Slice {
  top: number;
  height: number;
}

/** Divides an image that is too tall for a page, such as a long screenshot, into equal slices. */
export function sliceImage({ width, height }: ImageSize): Slice[] {
  if (height <= width * UNSLICED_MAX_HEIGHT) return [{ top: 0, height }];
  const overlap = width * SLICE_OVERLAP;
  const sliceCount = Math.ceil((height - overlap) / (width * SLICE_MAX_HEIGHT - overlap));
  const stride = (height - overlap) / sliceCount;
  return Array.from({ length: sliceCount }, (_, index) => ({
    top: Math.ceil(index * stride),
    height: Math.ceil(stride + overlap),
  }));
}

/**
 * Renders `image` at page width, with `headerHtml` on the same page as its top. The data is embedded
 * once, as the element `elementId`, and each further slice refers to it.
 */
export function renderSourcePhoto(image: BookImage, elementId: string, headerHtml: string): string {
  const { width, height } = image;
  const imageHtml = `<image id="${elementId}" width="${width}" height="${height}" href="${image.dataUri}"/>`;
  const blocks = sliceImage(image).map((slice, index) => {
    const contentHtml = index === 0 ? imageHtml : `<use href="#${elementId}"/>`;
    const sliceHtml = `<svg class="source-photo" viewBox="0 ${slice.top} ${width} ${slice.height}">${contentHtml}</svg>`;
    const leadingHtml = index === 0 ? headerHtml : '';
    // A full-page block shrinks its image just enough to fit, so that the page break cannot cut it.
    const canOverflow = slice.height > width * (leadingHtml ? 1 : PAGE_HEIGHT);
    return `<div class="${canOverflow ? 'full-page' : 'unbroken'}"><div>${leadingHtml}${sliceHtml}</div></div>`;
  });
  return blocks.join('');
}
