export interface Photo {
  id: string;
  /** Relative to the document directory, whose absolute path changes between iOS app updates. */
  fileUri: string;
  /** True for a picture of the recipe's text, such as a card or a cookbook page. */
  isSource: boolean;
  width: number;
  height: number;
}

/** Holds recipe photos, gallery covers of cookbooks, and the thumbnail of each. */
export const PHOTO_DIRECTORY = 'photos/';

const PHOTO_EXTENSION = '.jpg';
const THUMBNAIL_EXTENSION = '.thumb.jpg';

export function createPhotoFileUri(fileId: string): string {
  return `${PHOTO_DIRECTORY}${fileId}${PHOTO_EXTENSION}`;
}

export function getThumbnailFileUri(fileUri: string): string {
  return fileUri.slice(0, -PHOTO_EXTENSION.length) + THUMBNAIL_EXTENSION;
}

/** Returns the fileUri of the photo that owns `fileName`, a photo or thumbnail in PHOTO_DIRECTORY. */
export function getOwnerFileUri(fileName: string): string {
  return PHOTO_DIRECTORY + fileName.replace(THUMBNAIL_EXTENSION, PHOTO_EXTENSION);
}
