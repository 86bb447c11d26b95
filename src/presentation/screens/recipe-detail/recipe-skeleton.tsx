import { IconButton } from '@presentation/components/buttons/icon-button';
import { Skeleton, SkeletonBlock } from '@presentation/components/feedback/skeleton';
import { Card } from '@presentation/components/layout/card';
import { RowGroup } from '@presentation/components/lists/row-group';
import { commonStrings } from '@presentation/strings/common';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentPanel } from './content-panel';
import { HERO_OVERLAP, useRecipeLayout } from './use-recipe-layout';

const LINE_WIDTHS = ['55%', '70%', '45%', '62%', '50%'] as const;

export function RecipeSkeleton(): ReactNode {
  const navigation = useNavigation();
  const { top, left } = useSafeAreaInsets();
  const { heroSize, canFitTwoColumns } = useRecipeLayout({ hasPhoto: true });
  return (
    <View style={styles.page}>
      <Skeleton>
        <SkeletonBlock style={[styles.hero, heroSize]} />
        <ContentPanel isWide={canFitTwoColumns}>
          <SkeletonBlock style={styles.title} />
          <SkeletonBlock style={styles.tags} />
          <Card isPadded>
            <SkeletonBlock style={styles.stepper} />
            <SkeletonBlock style={styles.units} />
          </Card>
          <SkeletonBlock style={styles.sectionLabel} />
          <RowGroup>
            {LINE_WIDTHS.map((width) => (
              <SkeletonBlock key={width} style={[styles.line, { width }]} />
            ))}
          </RowGroup>
        </ContentPanel>
      </Skeleton>
      <IconButton
        icon="chevron-back"
        label={commonStrings.back}
        onPress={() => navigation.goBack()}
        style={[styles.back, { top, left }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  back: { position: 'absolute', marginTop: SPACING.sm, marginLeft: SPACING.gutter },
  hero: { marginBottom: -HERO_OVERLAP, borderRadius: 0 },
  title: { width: '65%', height: 30 },
  tags: { width: '40%', height: 36, borderRadius: RADII.pill },
  stepper: { width: '45%', height: 36 },
  units: { height: SIZES.touchTarget, borderRadius: RADII.control },
  sectionLabel: { width: 100, height: 14, marginTop: SPACING.md },
  line: { height: 16, margin: SPACING.lg },
});
