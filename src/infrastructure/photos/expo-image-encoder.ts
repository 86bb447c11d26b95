import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageManipulatorContext } from 'expo-image-manipulator';

import type { EncodedImage, ImageEncoder, ImageSize, JpegOptions } from '@domain/photos/image-encoder';

// A wider image is downsampled while it decodes: 200 megapixels would take 800 MB. This width still
// yields 16 megapixels at 16:9, and the height has no limit, so that long screenshots stay whole.
const MAX_DECODED_WIDTH = 6000;

async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<EncodedImage> {
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri, width, height };
  } finally {
    image.release();
  }
}

async function encodeJpeg(sourceUri: string, { getTargetSize, quality }: JpegOptions): Promise<EncodedImage> {
  // The context decodes once and applies the EXIF orientation; saving writes pixels only.
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: MAX_DECODED_WIDTH });
  try {
    const sourceSize = await measureImage(context);
    const { width, height } = getTargetSize(sourceSize);
    if (width !== sourceSize.width || height !== sourceSize.height) context.resize({ width, height });
    return await saveJpeg(context, quality);
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released or collected.
    context.release();
  }
}

export const expoImageEncoder: ImageEncoder = { encodeJpeg };
