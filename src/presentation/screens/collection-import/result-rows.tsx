import type { AddedRecipe, SkippedRecipe, StagedRecipe } from '@application/collection-import/import-job';
import type { FailedItem } from '@domain/collection-import/collection-item';
import { countListItems } from '@domain/ingredients/count-list-items';
import { Icon, type IconName } from '@presentation/components/media/icon';
import { CompactRecipe } from '@presentation/components/recipes/compact-recipe';
import { AppText } from '@presentation/components/text/app-text';
import {
  skipReasonMessages,
  collectionImportStrings as strings,
} from '@presentation/strings/collection-import';
import type { ColorName } from '@presentation/theme/colors';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeImportFailure } from './describe-import-failure';

interface StatusRowProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  detail: string;
}

function StatusRow({ icon, iconColor, title, detail }: StatusRowProps): ReactNode {
  return (
    <View accessible style={styles.statusRow}>
      <Icon name={icon} color={iconColor} />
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

export function PendingRow({ item }: { item: StagedRecipe }): ReactNode {
  const detail = strings.formatContents(
    countListItems(item.ingredients),
    countListItems(item.steps),
    item.photoUris.length,
  );
  return <StatusRow icon="document-text-outline" iconColor="primary" title={item.title} detail={detail} />;
}

export function SkippedRow({ item }: { item: SkippedRecipe }): ReactNode {
  return (
    <StatusRow
      icon="copy-outline"
      iconColor="textSecondary"
      title={item.title}
      detail={skipReasonMessages[item.reason]}
    />
  );
}

export function FailedRow({ item }: { item: FailedItem }): ReactNode {
  return (
    <StatusRow
      icon="alert-circle-outline"
      iconColor="error"
      title={item.title || strings.unknownTitle}
      detail={describeImportFailure(item.failure)}
    />
  );
}

export function MissingPhotosRow({ item }: { item: AddedRecipe }): ReactNode {
  const detail = strings.formatMissingPhotos(item.missingPhotoCount);
  return <StatusRow icon="image-outline" iconColor="warning" title={item.title} detail={detail} />;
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
  texts: { flex: 1, gap: 1 },
  addedRow: { flexDirection: 'row', padding: SPACING.sm, paddingEnd: 14 },
});
