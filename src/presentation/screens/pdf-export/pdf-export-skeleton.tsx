import { Skeleton, SkeletonBlock } from '@presentation/components/feedback/skeleton';
import { Card } from '@presentation/components/layout/card';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCoverSize } from './use-cover-size';

export function PdfExportSkeleton(): ReactNode {
  const coverSize = useCoverSize();
  const option = (
    <Card isPadded>
      <SkeletonBlock style={styles.title} />
      <SkeletonBlock style={styles.subtitle} />
    </Card>
  );
  return (
    <ScreenBody>
      <Skeleton style={styles.skeleton}>
        <Card isPadded style={[styles.cover, coverSize]}>
          <SkeletonBlock style={styles.coverImage} />
        </Card>
        {option}
        {option}
      </Skeleton>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xxl },
  cover: { alignSelf: 'center', marginBottom: SPACING.xxl },
  coverImage: { flex: 1 },
  title: { width: '60%', height: 14 },
  subtitle: { width: '35%', height: 10 },
});
