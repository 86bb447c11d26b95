import { IconButton } from '@presentation/components/buttons/icon-button';
import { Touchable } from '@presentation/components/buttons/touchable';
import { Icon } from '@presentation/components/media/icon';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { AppText } from '@presentation/components/text/app-text';
import { sourcePhotoStrings } from '@presentation/strings/photos';
import { createThemedStyles } from '@presentation/theme/theme';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDraftState, useEditor } from './editor-context';
import { PhotoLabel } from './photo-label';
import { ZoomableSourcePhoto } from './zoomable-source-photo';

/** The status bar and the keyboard. */
const SYSTEM_UI_HEIGHT = 300;
const HEADER_HEIGHT = 64;
const MIN_PANE_HEIGHT = 120;

/** The photo takes half the height above the keyboard, and less where large text makes the rows taller. */
function getPaneHeight(windowHeight: number, fontScale: number): number {
  const freeHeight = windowHeight - SYSTEM_UI_HEIGHT - HEADER_HEIGHT;
  return Math.max(MIN_PANE_HEIGHT, Math.round(freeHeight / (1 + Math.max(1, fontScale))));
}

/** Keeps the source photos above the form, outside its scroll view. Renders nothing without any. */
export function SourcePhotoPane(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { scrollRef } = useEditor();
  const { width, height, fontScale } = useWindowDimensions();
  const photos = useDraftState(({ draft }) => draft.photos).filter((photo) => photo.isSource);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  if (photo === undefined) return null;

  if (isCollapsed) {
    return (
      <Touchable aria-expanded={false} onPress={() => setIsCollapsed(false)} style={styles.bar}>
        <Thumbnail fileUri={photo.fileUri} style={styles.thumbnail} />
        <AppText variant="calloutStrong" color="primary" style={styles.barLabel}>
          {sourcePhotoStrings.show}
        </AppText>
        <Icon name="chevron-down" size={20} color="primary" />
      </Touchable>
    );
  }

  const label = sourcePhotoStrings.formatPosition(index + 1, photos.length);
  const stepPhoto = (offset: number): void =>
    setSelectedIndex((index + offset + photos.length) % photos.length);

  function openViewer(): void {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { photos, initialIndex: index });
  }

  return (
    <View
      // Expanding pushes the form down, and with it the focused row.
      onLayout={() => scrollRef.current?.assureFocusedInputVisible()}
      style={[styles.pane, { height: getPaneHeight(height, fontScale) }]}
    >
      <ZoomableSourcePhoto
        key={photo.id}
        photo={photo}
        label={label}
        width={Math.min(width, SIZES.contentMaxWidth)}
        onSwipe={stepPhoto}
      />
      <View pointerEvents="box-none" style={styles.controls}>
        {photos.length === 1 ? (
          <PhotoLabel text={label} />
        ) : (
          <Touchable
            accessibilityHint={sourcePhotoStrings.nextHint}
            onPress={() => stepPhoto(1)}
            style={styles.next}
          >
            <PhotoLabel text={label} trailingIcon="chevron-forward" />
          </Touchable>
        )}
        <IconButton
          icon="chevron-up"
          variant="overlay"
          diameter={36}
          label={sourcePhotoStrings.hide}
          onPress={() => setIsCollapsed(true)}
          style={styles.collapse}
        />
        <IconButton
          icon="expand-outline"
          variant="overlay"
          diameter={36}
          label={sourcePhotoStrings.openFullScreen}
          onPress={openViewer}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.photoBackground,
  },
  controls: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.sm,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  next: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  collapse: { marginStart: 'auto' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: SIZES.touchTarget, height: 34, borderRadius: 6 },
  barLabel: { flex: 1 },
}));
