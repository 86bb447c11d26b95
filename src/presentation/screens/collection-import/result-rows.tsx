import type { AddedRecipe, SkippedRecipe, StagedRecipe } from '@application/collection-import/import-job';
import type { FailedItem } from '@domain/collection-import/collection-item';
import { countListItems } from '@domain/ingredients/count-list-items';
import { Icon } from '@presentation/components/media/icon';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { CompactRecipe } from '@presentation/components/recipes/compact-recipe';
import { AppText } from '@presentation/components/text/app-text';
import {
  skipReasonMessages,
  collectionImportStrings as strings,
} from '@presentation/strings/collection-import';
import { DURATIONS_MS, RADII, SPACING } from '@presentation/theme/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeImportFailure } from './describe-import-failure';

interface StatusRowProps {
  leading: ReactNode;
  title: string;
  detail: string;
}

function StatusRow({ leading, title, detail }: StatusRowProps): ReactNode {
  return (
    <View accessible style={styles.statusRow}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

/** The placeholder stays visible when `uri` is undefined or cannot be decoded. */
function StagedPhoto({ uri }: { uri: string | undefined }): ReactNode {
  return (
    <View style={styles.stagedPhoto}>
      <Thumbnail fileUri={null} logoSize={22} style={StyleSheet.absoluteFill} />
      {uri !== undefined && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="none"
          transition={DURATIONS_MS.imageFade}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function PendingRow({ item }: { item: StagedRecipe }): ReactNode {
  const detail = strings.formatContents(
    countListItems(item.ingredients),
    countListItems(item.steps),
    item.photoUris.length,
  );
  return <StatusRow leading={<StagedPhoto uri={item.photoUris[0]} />} title={item.title} detail={detail} />;
}

export function SkippedRow({ item }: { item: SkippedRecipe }): ReactNode {
  return (
    <StatusRow
      leading={<Icon name="copy-outline" color="textSecondary" />}
      title={item.title}
      detail={skipReasonMessages[item.reason]}
    />
  );
}

export function FailedRow({ item }: { item: FailedItem }): ReactNode {
  return (
    <StatusRow
      leading={<Icon name="alert-circle-outline" color="error" />}
      title={item.title || strings.unknownTitle}
      detail={describeImportFailure(item.failure)}
    />
  );
}

export function MissingPhotosRow({ item }: { item: AddedRecipe }): ReactNode {
  const detail = strings.formatMissingPhotos(item.missingPhotoCount);
  return (
    <StatusRow leading={<Icon name="image-outline" color="warning" />} title={item.title} detail={detail} />
  );
}

export function AddedRow({ item }: { item: AddedRecipe }): ReactNode {
  return (
    <View accessible style={styles.addedRow}>
      <CompactRecipe recipe={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  stagedPhoto: { width: 44, height: 44, overflow: 'hidden', borderRadius: RADII.control },
  texts: { flex: 1, gap: 1 },
  addedRow: { flexDirection: 'row', padding: SPACING.sm, paddingEnd: 14 },
});
