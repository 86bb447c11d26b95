import type { StagedBackup } from '@application/backup/stage-backup';
import { countCollection } from '@domain/backup/collection';
import { getThumbnailFileUri } from '@domain/photos/photo';
import { Card } from '@presentation/components/layout/card';
import { AppText } from '@presentation/components/text/app-text';
import { restoreStrings } from '@presentation/strings/restore';
import { DURATIONS_MS, SPACING } from '@presentation/theme/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountGrid } from '../export-backup/count-grid';

const PREVIEW_PHOTO_COUNT = 4;
const PREVIEW_TITLE_COUNT = 20;

interface BackupContentsProps {
  backup: StagedBackup;
  showsPhotos: boolean;
}

/** Shows the date, the counts and the latest recipes, so that the user can recognize the backup. */
export function BackupContents({ backup, showsPhotos }: BackupContentsProps): ReactNode {
  const { collection, contentUri } = backup;
  const latestRecipes = [...collection.recipes].reverse();
  const photos = latestRecipes.flatMap((recipe) => recipe.photos[0] ?? []).slice(0, PREVIEW_PHOTO_COUNT);
  const titles = latestRecipes.slice(0, PREVIEW_TITLE_COUNT).map((recipe) => recipe.title);

  return (
    <Card>
      {showsPhotos && photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo) => (
            <Image
              key={photo.id}
              source={{ uri: contentUri + getThumbnailFileUri(photo.fileUri) }}
              // A cache would keep decrypted content after the staged files are deleted.
              cachePolicy="none"
              transition={DURATIONS_MS.imageFade}
              accessibilityLabel=""
              style={styles.photo}
            />
          ))}
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="cardTitle">{restoreStrings.formatCreatedAt(collection.exportedAt)}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {titles.join(' · ')}
          </AppText>
        </View>
        <CountGrid counts={countCollection(collection)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { width: '100%', aspectRatio: 3.4, flexDirection: 'row', gap: 2 },
  photo: { flex: 1 },
  body: { gap: SPACING.md, padding: 14 },
  texts: { gap: SPACING.xs },
});
