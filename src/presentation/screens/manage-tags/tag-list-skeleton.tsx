import { Skeleton, SkeletonBlock } from '@presentation/components/feedback/skeleton';
import { RowGroup } from '@presentation/components/lists/row-group';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const NAME_WIDTHS = ['36%', '52%', '28%', '44%', '32%', '48%'] as const;

export function TagListSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.container}>
      <SkeletonBlock style={styles.searchField} />
      <SkeletonBlock style={styles.sectionLabel} />
      <RowGroup>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonBlock style={[styles.name, { width }]} />
            <SkeletonBlock style={styles.count} />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  searchField: { height: SIZES.touchTarget, borderRadius: RADII.pill },
  sectionLabel: { width: 80, height: 12, marginTop: 6 },
  row: { gap: 6, padding: 14 },
  name: { height: 15 },
  count: { width: '20%', height: 11 },
});
