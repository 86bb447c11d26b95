import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../feedback/skeleton';
import { Card } from '../layout/card';

const TITLE_WIDTHS = ['62%', '84%', '48%', '72%', '56%', '78%'] as const;

export function RecipeListSkeleton({ thumbnailSize }: { thumbnailSize: number }): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <SkeletonBlock style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]} />
          <View style={styles.texts}>
            <SkeletonBlock style={[styles.title, { width }]} />
            <SkeletonBlock style={styles.caption} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 10, overflow: 'hidden', paddingHorizontal: SPACING.gutter, paddingTop: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.sm },
  thumbnail: { borderRadius: RADII.control },
  texts: { flex: 1, gap: SPACING.sm },
  title: { height: 16 },
  caption: { width: '34%', height: 12 },
});
