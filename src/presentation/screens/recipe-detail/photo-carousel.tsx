import type { Photo } from '@domain/photos/photo';
import { PhotoCounter } from '@presentation/components/media/photo-counter';
import { StoredImage } from '@presentation/components/media/stored-image';
import { photoViewerStrings } from '@presentation/strings/recipe-detail';
import { SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { HERO_OVERLAP } from './use-recipe-layout';

const MOUNTED_PHOTO_COUNT = 5;
const SWIPE_ACTIVATION_DISTANCE = 10;
const SWIPE_BACK_EDGE_WIDTH = 24;

/** Ignores vertical drags, which scroll the page, and the leading edge, which starts the swipe-back. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .hitSlop({ left: -SWIPE_BACK_EDGE_WIDTH });
}

interface PhotoCarouselProps {
  photos: Photo[];
  size: { width: number; height: number };
}

/** One button to a screen reader, which pages through the photos in the viewer. */
export function PhotoCarousel({ photos, size }: PhotoCarouselProps): ReactNode {
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);

  return (
    <>
      {/* A Touchable would dim at the start of every swipe. */}
      <Pressable
        role="button"
        aria-label={photoViewerStrings.formatPhotoLabel(index, photos.length)}
        accessibilityHint={photoViewerStrings.openHint}
        onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
      >
        <Carousel
          // Carousel keeps its first `itemSize`, so after a rotation the photos would overlap.
          key={size.width}
          defaultIndex={index}
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={({ item: photo }) => (
            <View>
              <StoredImage fileUri={photo.fileUri} style={size} />
            </View>
          )}
          loop={false}
          overscrollEnabled={false}
          scrollEnabled={photos.length > 1}
          renderWindowSize={MOUNTED_PHOTO_COUNT}
          itemSize={size.width}
          onConfigurePanGesture={configurePanGesture}
          onSnapToItem={setIndex}
          style={size}
        />
      </Pressable>
      <PhotoCounter index={index} count={photos.length} style={styles.counter} />
    </>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', end: SPACING.gutter, bottom: HERO_OVERLAP + SPACING.md },
});
