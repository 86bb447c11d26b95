import { IconButton } from '@presentation/components/buttons/icon-button';
import { PhotoCounter } from '@presentation/components/media/photo-counter';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { commonStrings } from '@presentation/strings/common';
import { photoViewerStrings } from '@presentation/strings/recipe-detail';
import { createThemedStyles } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { MagnifiedPhoto } from './magnified-photo';
import { PhotoGallery } from './photo-gallery';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { photos, initialIndex } = route.params;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isMagnified, setIsMagnified] = useState(false);
  const photo = photos[index];
  const label = photoViewerStrings.formatPhotoLabel(index, photos.length);
  useAnnouncement(label);

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  function closeViewer(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View onAccessibilityEscape={closeViewer} style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      {isMagnified && photo !== undefined ? (
        <MagnifiedPhoto key={photo.id} photo={photo} label={label} />
      ) : (
        <PhotoGallery
          ref={galleryRef}
          photos={photos}
          initialIndex={index}
          label={label}
          onIndexChange={setIndex}
          onClose={closeViewer}
        />
      )}
      <View style={[styles.statusBarScrim, { height: top }]} />
      <View pointerEvents="box-none" style={[styles.bar, styles.topBar, { top, left, right }]}>
        <IconButton variant="overlay" icon="close" label={commonStrings.close} onPress={closeViewer} />
        <PhotoCounter index={index} count={photos.length} />
      </View>
      <View pointerEvents="box-none" style={[styles.bar, styles.bottomBar, { bottom, left, right }]}>
        {photos.length > 1 && (
          <IconButton
            variant="overlay"
            icon="chevron-back"
            label={photoViewerStrings.previous}
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
        )}
        <IconButton
          variant="overlay"
          icon={isMagnified ? 'contract-outline' : 'expand-outline'}
          label={isMagnified ? photoViewerStrings.zoomOut : photoViewerStrings.zoomIn}
          onPress={() => setIsMagnified(!isMagnified)}
        />
        {photos.length > 1 && (
          <IconButton
            variant="overlay"
            icon="chevron-forward"
            label={photoViewerStrings.next}
            isDisabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.photoBackground },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.photoOverlay },
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  topBar: { justifyContent: 'space-between', paddingTop: SPACING.sm },
  bottomBar: { justifyContent: 'center', gap: SPACING.xl, paddingBottom: SPACING.lg },
}));
