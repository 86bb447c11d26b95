import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { recipeSearchStrings } from '@presentation/strings/library';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../buttons/button';
import { EmptyState } from '../feedback/empty-state';

interface NoResultsProps {
  bottomPadding: number;
  onClearFilter: () => void;
}

/** Stays at the top of its space, because the keyboard is usually open. */
export function NoResults({ bottomPadding, onClearFilter }: NoResultsProps): ReactNode {
  useAnnouncement(recipeSearchStrings.noResultsTitle);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    >
      <EmptyState
        icon="search-outline"
        title={recipeSearchStrings.noResultsTitle}
        message={recipeSearchStrings.noResultsMessage}
      >
        <Button variant="tonal" label={recipeSearchStrings.clearFilter} onPress={onClearFilter} />
      </EmptyState>
    </ScrollView>
  );
}
