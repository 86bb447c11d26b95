import { Skeleton, SkeletonBlock } from '@presentation/components/feedback/skeleton';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COVER_PREVIEW_SIZE } from './cover-preview';

export function PdfExportSkeleton(): ReactNode {
  return (
    <ScreenBody>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock style={styles.cover} />
        <SkeletonBlock style={styles.summary} />
        <SkeletonBlock style={styles.label} />
        <SkeletonBlock style={styles.row} />
        <SkeletonBlock style={styles.label} />
        <SkeletonBlock style={styles.control} />
      </Skeleton>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  cover: { ...COVER_PREVIEW_SIZE, alignSelf: 'center' },
  summary: { width: 220, height: 14, alignSelf: 'center', marginTop: SPACING.xs, marginBottom: SPACING.xl },
  label: { width: 72, height: 14, marginTop: SPACING.md },
  row: { height: 68, borderRadius: RADII.card },
  control: { height: SIZES.touchTarget, borderRadius: RADII.control },
});
