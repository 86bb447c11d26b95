import { Button } from '@presentation/components/buttons/button';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { TAB_HEADER_MIN_HEIGHT } from '@presentation/components/layout/tab-header';
import { AppText } from '@presentation/components/text/app-text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { selectionStrings } from '@presentation/strings/selection';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LibrarySelection } from './use-library-selection';

interface SelectionHeaderProps {
  selection: LibrarySelection;
  /** The ids of all current results, loaded or not. */
  resultIds: readonly string[];
}

export function SelectionHeader({ selection, resultIds }: SelectionHeaderProps): ReactNode {
  const { selectedIds, replaceIds, endSelection } = selection;
  const title = selectionStrings.formatSelectedCount(selectedIds.size);
  const areAllSelected = resultIds.length > 0 && resultIds.every((recipeId) => selectedIds.has(recipeId));
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={selectionStrings.endSelection} onPress={endSelection} />
      <AppText role="heading" variant="barTitle" style={styles.title}>
        {title}
      </AppText>
      <Button
        variant="text"
        isCompact
        label={areAllSelected ? selectionStrings.deselectAll : selectionStrings.selectAll}
        onPress={() => replaceIds(areAllSelected ? [] : [...selectedIds, ...resultIds])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TAB_HEADER_MIN_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  title: { flexGrow: 1 },
});
