import { resolveFileUri } from '@application/photos/photo-files';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { DURATIONS_MS } from '@presentation/theme/tokens';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

type StoredImageProps = Omit<ImageProps, 'source'> & { fileUri: string };

/** Shows a file of the document directory. Without an accessibilityLabel it is decorative. */
export function StoredImage({ fileUri, ...imageProps }: StoredImageProps): ReactNode {
  const uri = resolveFileUri(useAppContext(), fileUri);
  return (
    <Image
      source={{ uri }}
      recyclingKey={fileUri}
      // A disk cache would keep a copy of a photo after the user has deleted it.
      cachePolicy="memory"
      transition={DURATIONS_MS.imageFade}
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
