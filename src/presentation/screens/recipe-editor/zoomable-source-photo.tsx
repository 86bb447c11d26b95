import type { Photo } from '@domain/photos/photo';
import { StoredImage } from '@presentation/components/media/stored-image';
import { SIZES } from '@presentation/theme/tokens';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

/** A double tap zooms to this scale. The full-screen viewer goes further. */
const MAX_SCALE = 3;

interface ZoomableSourcePhotoProps {
  photo: Photo;
  label: string;
  width: number;
  onSwipe: (offset: 1 | -1) => void;
}

/** A whole page would be illegible in the pane, so the photo fills the width and pans. */
export function ZoomableSourcePhoto({ photo, label, width, onSwipe }: ZoomableSourcePhotoProps): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const size = { width, height: (width * photo.height) / photo.width };

  function panToStart(): void {
    // A page is read from its top, while a card lies in the middle of a landscape photo.
    const translateY = (photo.height > photo.width ? size.height : styles.page.paddingBottom) / 2;
    zoomRef.current?.setTransformState({ scale: 1, translateX: 0, translateY }, false);
  }

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      onSwipe={(direction) => {
        if (direction === 'left' || direction === 'right') onSwipe(direction === 'left' ? 1 : -1);
      }}
    >
      {/* The pan is clamped to the sizes that ResumableZoom measures in the same layout pass. */}
      <View onLayout={() => requestAnimationFrame(panToStart)} style={styles.page}>
        <StoredImage
          fileUri={photo.fileUri}
          accessible
          accessibilityLabel={label}
          allowDownscaling={false}
          style={size}
        />
      </View>
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  // Lets the last lines of the page pan clear of the buttons on the photo.
  page: { paddingBottom: SIZES.row },
});
