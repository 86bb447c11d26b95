export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** Maps the size of the upright source image to the size of the result. */
  getTargetSize: (sourceSize: ImageSize) => ImageSize;
  /** From 0 to 1. */
  quality: number;
}

export interface EncodedImage extends ImageSize {
  /** A new file in the cache directory, which the caller moves or deletes. */
  uri: string;
}

export interface ImageEncoder {
  /** Re-encodes an image as an upright JPEG without metadata. Rejects when it cannot be decoded. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
}
