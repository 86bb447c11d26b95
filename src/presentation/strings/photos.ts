import { formatCount } from './common';

export const photoStrings = {
  photos: 'Photos',
  add: 'Add',
  addPhotos: 'Add photos',
  cover: 'Cover',
  formatPhotoLabel: (position: number): string => (position === 1 ? 'Cover photo' : `Photo ${position}`),
  adding: 'Adding photo',
  notAdded: 'Photo not added yet',
  formatUnreadable: (count: number): string =>
    `${formatCount(count, 'photo')} couldn’t be read. Try another copy, or a screenshot.`,
  dismiss: 'Dismiss',

  takePhotos: 'Take photos',
  takePhotosDetail: 'One, or several in a row',
  choosePhotos: 'Choose from gallery',
  choosePhotosDetail: 'Photos and screenshots',
  galleryDenied: 'Keepspoon needs gallery access to add the photos you choose. You can allow it in Settings.',
  openSettings: 'Open Settings',
};

export const sourcePhotoStrings = {
  formatPosition: (position: number, count: number): string =>
    count === 1 ? 'Source photo' : `Source photo ${position} / ${count}`,
  nextHint: 'Shows the next source photo',
  hide: 'Hide source photo',
  show: 'Show source photo',
  openFullScreen: 'View full screen',
};

export const cameraStrings = {
  title: 'Camera',
  takePhoto: 'Take photo',
  sourceHint: 'Fill the frame with the page',
  formatTakenCount: (count: number): string => `${formatCount(count, 'photo')} taken`,
  turnLightOn: 'Turn the light on',
  turnLightOff: 'Turn the light off',
  deniedTitle: 'Camera access is off',
  deniedMessage:
    'Keepspoon uses the camera only to photograph your recipes and dishes. You can allow it in Settings.',
  unavailableTitle: 'The camera didn’t start',
  unavailableMessage: 'Another app may be using it. Try again, or go back and choose from your gallery.',
};

export const photoImportStrings = {
  title: 'From photo',
  heading: 'Keep the original',
  message: 'Your card or page stays in view while you type. A title is enough to save it.',
  progressTitle: 'Adding photos',
  formatProgress: (position: number, count: number): string => `Photo ${position} of ${count}`,
};
