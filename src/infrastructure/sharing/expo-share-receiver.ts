import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import type { SharePayload, ShareType } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';

import type { IncomingShare, ShareReceiver } from '@domain/device/sharing';
import { prepareTargetFile } from '@infrastructure/files/expo-file-system';

function readPayloads(): SharePayload[] {
  try {
    return getSharedPayloads();
  } catch {
    // iOS throws in a binary without the share extension, such as Expo Go, which receives no shares.
    return [];
  }
}

/**
 * The copy is synchronous, so that no share arrives between reading and clearing the payloads.
 * APFS clones the file, which takes the same short time for any size.
 */
function copyImageToCache(sourceUri: string): string {
  const targetUri = Paths.join(Paths.cache, 'shared-images', randomUUID());
  try {
    new File(sourceUri).copySync(prepareTargetFile(targetUri));
    return targetUri;
  } catch {
    // The listener then fails to read `sourceUri` and reports that image, while the others arrive.
    return sourceUri;
  }
}

/** Returns URIs that stay readable after clearSharedPayloads, which deletes the shared files on iOS. */
function retainImages(uris: string[]): string[] {
  if (Platform.OS === 'ios') return uris.map(copyImageToCache);
  // The sending app chooses the URI, and a file URI could name one of this app's private files.
  return uris.filter((uri) => uri.startsWith('content://'));
}

function createShare(payloads: SharePayload[]): IncomingShare | null {
  const getValues = (shareType: ShareType): string[] =>
    payloads.filter((payload) => payload.shareType === shareType).map((payload) => payload.value);
  const urls = getValues('url');
  const texts = getValues('text');

  // An image that accompanies a URL is the preview of that page.
  const imageUris = urls.length === 0 ? retainImages(getValues('image')) : [];
  if (imageUris.length > 0) return { kind: 'images', uris: imageUris };

  const additionalUrls = urls.filter((url) => !texts.some((text) => text.includes(url)));
  const text = [...texts, ...additionalUrls].join('\n').trim();
  return text === '' ? null : { kind: 'text', text };
}

export const expoShareReceiver: ShareReceiver = {
  onShareReceived(listener) {
    function deliverPendingShare(): void {
      const payloads = readPayloads();
      if (payloads.length === 0) return;
      const share = createShare(payloads);
      clearSharedPayloads();
      if (share) listener(share);
    }

    const subscriptions = [
      // A share opens the app's URL scheme, also when the app is already active in split screen.
      Linking.addEventListener('url', deliverPendingShare),
      // If iOS does not let the share extension open that URL, the share waits for the next activation.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') deliverPendingShare();
      }),
    ];
    deliverPendingShare();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
