import type { Photo } from '@domain/photos/photo';
import { Button } from '@presentation/components/buttons/button';
import { PressableCard } from '@presentation/components/buttons/pressable-card';
import { Section } from '@presentation/components/layout/section';
import { StoredImage } from '@presentation/components/media/stored-image';
import { photoViewerStrings, recipeDetailStrings } from '@presentation/strings/recipe-detail';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Bounds the memory of the page. The viewer shows the rest, a few at a time. */
const INLINE_PHOTO_COUNT = 4;

/** Pictures of the recipe's text, uncropped and at the full width so that they can be read. */
export function SourcePhotos({ photos }: { photos: Photo[] }): ReactNode {
  const navigation = useNavigation();

  function openViewer(initialIndex: number): void {
    navigation.navigate('PhotoViewer', { photos, initialIndex });
  }

  return (
    <Section label={recipeDetailStrings.formatSourcePhotosLabel(photos.length)}>
      {photos.slice(0, INLINE_PHOTO_COUNT).map((photo, index) => (
        <PressableCard
          key={photo.id}
          aria-label={recipeDetailStrings.formatSourcePhotoLabel(index, photos.length)}
          accessibilityHint={photoViewerStrings.openHint}
          onPress={() => openViewer(index)}
        >
          <StoredImage fileUri={photo.fileUri} style={{ aspectRatio: photo.width / photo.height }} />
        </PressableCard>
      ))}
      {photos.length > INLINE_PHOTO_COUNT && (
        <Button
          variant="neutral"
          icon="images-outline"
          label={recipeDetailStrings.formatMorePhotos(photos.length - INLINE_PHOTO_COUNT)}
          onPress={() => openViewer(INLINE_PHOTO_COUNT)}
        />
      )}
    </Section>
  );
}
