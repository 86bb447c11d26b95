import type { FileSystem } from '@domain/device/file-system';
import type { ImageEncoder, ImageSize } from '@domain/photos/image-encoder';

const FAKE_IMAGE = /^fake-image (\d+)x(\d+) (.*)$/s;

/** Returns bytes that the fake encoder decodes. `label` makes them differ from other fake images. */
export function createFakeImage(
  label: string,
  { width, height }: ImageSize = { width: 1200, height: 900 },
): Uint8Array {
  return new TextEncoder().encode(`fake-image ${width}x${height} ${label}`);
}

/** Resizes the output of createFakeImage, and rejects every other file as undecodable. */
export function createFakeImageEncoder(fileSystem: FileSystem): ImageEncoder {
  let encodedCount = 0;
  return {
    async encodeJpeg(sourceUri, { getTargetSize }) {
      const match = FAKE_IMAGE.exec(await fileSystem.readText(sourceUri));
      if (match === null) throw new Error(`The file ${sourceUri} is not a fake image`);
      const [, width, height, label = ''] = match;
      const size = getTargetSize({ width: Number(width), height: Number(height) });
      encodedCount += 1;
      const uri = `${fileSystem.cacheDirectoryUri}ImageManipulator/${encodedCount}.jpg`;
      await fileSystem.writeBytes(uri, createFakeImage(label, size));
      return { uri, ...size };
    },
  };
}
