import { removeDraftPhoto } from '@application/drafts/draft-photos';
import type { QueuedImage } from '@application/drafts/draft-store';
import type { Photo } from '@domain/photos/photo';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { Touchable } from '@presentation/components/buttons/touchable';
import { Icon } from '@presentation/components/media/icon';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { AppText } from '@presentation/components/text/app-text';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { editorStrings } from '@presentation/strings/editor';
import { photoStrings } from '@presentation/strings/photos';
import { createThemedStyles, useColors } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PhotoLabel } from './photo-label';
import { ReorderHandle } from './reorder-handle';

function RemoveButton({ id, index }: { id: string; index: number }): ReactNode {
  const styles = useStyles();
  const context = useAppContext();
  return (
    <IconButton
      icon="close"
      variant="overlay"
      diameter={26}
      label={editorStrings.formatRemoveLabel(photoStrings.formatPhotoLabel(index + 1))}
      onPress={() => void removeDraftPhoto(context, id)}
      style={styles.remove}
    />
  );
}

export function PhotoTile({ photo, index }: { photo: Photo; index: number }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <ReorderHandle
        itemLabel={photoStrings.formatPhotoLabel(index + 1)}
        index={index}
        style={[styles.tile, styles.photo]}
      >
        <Thumbnail fileUri={photo.fileUri} style={[StyleSheet.absoluteFill, styles.thumbnail]} />
        {index === 0 && <PhotoLabel text={photoStrings.cover} />}
      </ReorderHandle>
      <RemoveButton id={photo.id} index={index} />
    </View>
  );
}

export function QueuedImageTile({ image, index }: { image: QueuedImage; index: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isPending = image.status === 'pending';
  return (
    <View style={[styles.tile, isPending ? styles.pending : styles.failed]}>
      {isPending ? (
        <ActivityIndicator accessible accessibilityLabel={photoStrings.adding} color={colors.primary} />
      ) : (
        <View accessible role="img" aria-label={photoStrings.notAdded}>
          <Icon name="image-outline" size={28} color="error" />
        </View>
      )}
      <RemoveButton id={image.id} index={index} />
    </View>
  );
}

export function AddPhotosTile({ text, onPress }: { text: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={photoStrings.addPhotos} onPress={onPress} style={[styles.tile, styles.add]}>
      <Icon name="camera-outline" size={24} color="primary" />
      <AppText variant="calloutStrong" color="primary" isCentered>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
  },
  photo: { alignItems: 'flex-start', justifyContent: 'flex-end', padding: 6 },
  thumbnail: { borderRadius: RADII.control },
  pending: { backgroundColor: colors.surfaceVariant },
  failed: { backgroundColor: colors.errorContainer },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  remove: { position: 'absolute', top: 0, end: 0, paddingStart: 6, paddingBottom: 6 },
}));
