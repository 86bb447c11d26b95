import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import { Skeleton } from '@presentation/components/feedback/skeleton';
import { useColumnLayout } from '@presentation/hooks/use-column-layout';
import { GRID_TILE, SPACING } from '@presentation/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CookbookTile, CookbookTileSkeleton, NewCookbookTile } from './cookbook-tiles';

const CELL_PADDING = 6;
const SKELETON_ROW_COUNT = 3;

type GridItem = CookbookSummary | 'newCookbook';

interface CookbookGridProps {
  /** Undefined while loading. */
  cookbooks: readonly CookbookSummary[] | undefined;
  onOpen: (cookbookId: string) => void;
  onCreate: () => void;
}

export function CookbookGrid({ cookbooks, onOpen, onCreate }: CookbookGridProps): ReactNode {
  const { columnCount } = useColumnLayout(GRID_TILE.targetWidth);

  function renderItem({ item }: { item: GridItem }): ReactElement {
    return (
      <View style={styles.cell}>
        {item === 'newCookbook' ? (
          <NewCookbookTile onPress={onCreate} />
        ) : (
          <CookbookTile cookbook={item} onPress={() => onOpen(item.id)} />
        )}
      </View>
    );
  }

  if (cookbooks === undefined) {
    return (
      <Skeleton style={[styles.content, styles.skeleton]}>
        {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
            <CookbookTileSkeleton />
          </View>
        ))}
      </Skeleton>
    );
  }
  return (
    <FlashList<GridItem>
      key={columnCount}
      data={[...cookbooks, 'newCookbook']}
      keyExtractor={(item) => (item === 'newCookbook' ? item : item.id)}
      renderItem={renderItem}
      numColumns={columnCount}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CELL_PADDING, paddingBottom: SPACING.lg },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    overflow: 'hidden',
  },
});
