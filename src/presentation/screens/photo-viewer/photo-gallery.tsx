import type { Photo } from '@domain/photos/photo';
import { StoredImage } from '@presentation/components/media/stored-image';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { getFittedSize, getZoomedSize } from './photo-sizes';

const CLOSE_PULL_DISTANCE = 120;

/** The current photo and its two neighbors, since each is decoded at full size. */
const MOUNTED_PHOTO_COUNT = 3;

interface PhotoGalleryProps {
  ref: RefObject<GalleryRefType | null>;
  photos: Photo[];
  initialIndex: number;
  /** The accessible name of the current photo. */
  label: string;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Swipe between photos, pinch or double-tap to zoom, and pull up or down to close. */
export function PhotoGallery({
  ref,
  photos,
  initialIndex,
  label,
  onIndexChange,
  onClose,
}: PhotoGalleryProps): ReactNode {
  const viewport = useWindowDimensions();
  const pullDistance = useSharedValue(0);

  function renderPhoto(photo: Photo): ReactElement {
    // A bitmap downscaled to the fitted size would blur when zoomed.
    return (
      <StoredImage fileUri={photo.fileUri} allowDownscaling={false} style={getFittedSize(photo, viewport)} />
    );
  }

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    // After the release this runs on every frame, with a `translateY` that is already returning to 0.
    if (released && pullDistance.get() > CLOSE_PULL_DISTANCE) scheduleOnRN(onClose);
    pullDistance.set(released ? 0 : Math.abs(translateY));
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.gallery}>
      <Gallery
        ref={ref}
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={SPACING.lg}
        maxScale={photos.map((photo) => getZoomedSize(photo, viewport, 'maximum'))}
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
        onVerticalPull={handleVerticalPull}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
});
