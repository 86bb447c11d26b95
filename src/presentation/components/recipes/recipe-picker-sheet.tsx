import type { RecipeSummary } from '@domain/recipes/recipe';
import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { playSelectionHaptic } from '@presentation/haptics';
import { useIdSelection } from '@presentation/hooks/use-id-selection';
import { useRecipeCount } from '@presentation/hooks/use-recipe-count';
import { useRecipeSearch } from '@presentation/hooks/use-recipe-search';
import { commonStrings } from '@presentation/strings/common';
import { recipePickerStrings } from '@presentation/strings/library';
import { createThemedStyles } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../buttons/button';
import { PressableCard } from '../buttons/pressable-card';
import { EmptyState } from '../feedback/empty-state';
import { SelectionMark } from '../lists/selection-mark';
import { Icon } from '../media/icon';
import { Sheet } from '../sheets/sheet';
import { COMPACT_THUMBNAIL_SIZE, CompactRecipe } from './compact-recipe';
import { RecipeFilterBar } from './recipe-filter-bar';
import { RecipeResultList } from './recipe-result-list';

interface RecipePickerProps {
  /** These show as already added and cannot be chosen. */
  addedRecipeIds?: ReadonlySet<string>;
  /** Receives the ids in the order of selection. Does not close the sheet by itself. */
  onConfirm: (recipeIds: string[]) => unknown;
  onClose: () => void;
}

function RecipePicker({ addedRecipeIds, onConfirm, onClose }: RecipePickerProps): ReactNode {
  const styles = useStyles();
  const search = useRecipeSearch('title');
  const totalCount = useRecipeCount(EMPTY_FILTER);
  const { selectedIds, toggleId } = useIdSelection();

  function toggleRecipe(recipeId: string): void {
    playSelectionHaptic();
    toggleId(recipeId);
  }

  function renderRecipe(recipe: RecipeSummary): ReactNode {
    const isAdded = addedRecipeIds?.has(recipe.id) ?? false;
    const isSelected = selectedIds.has(recipe.id);
    return (
      <PressableCard
        role="checkbox"
        aria-checked={isAdded || isSelected}
        disabled={isAdded}
        isHighlighted={isSelected}
        onPress={() => toggleRecipe(recipe.id)}
        style={styles.row}
      >
        <CompactRecipe recipe={recipe} caption={isAdded ? recipePickerStrings.alreadyAdded : undefined} />
        {isAdded ? (
          <Icon name="checkmark" size={26} color="outline" />
        ) : (
          <SelectionMark isSelected={isSelected} />
        )}
      </PressableCard>
    );
  }

  if (totalCount === 0) {
    return (
      <EmptyState
        icon="restaurant-outline"
        title={recipePickerStrings.emptyTitle}
        message={recipePickerStrings.emptyMessage}
      >
        <Button variant="tonal" label={commonStrings.done} onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <>
      <RecipeFilterBar filter={search.query} onChange={search.setFilter} />
      <RecipeResultList
        search={search}
        renderRecipe={renderRecipe}
        skeletonThumbnailSize={COMPACT_THUMBNAIL_SIZE}
      />
      <View style={styles.footer}>
        <Button variant="neutral" label={commonStrings.cancel} onPress={onClose} />
        <Button
          label={recipePickerStrings.formatConfirmLabel(selectedIds.size)}
          isDisabled={selectedIds.size === 0}
          onPress={() => onConfirm([...selectedIds])}
          style={styles.confirm}
        />
      </View>
    </>
  );
}

/** A searchable multi-select list of the whole library. */
export function RecipePickerSheet({
  title,
  ...pickerProps
}: RecipePickerProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} isFullHeight onClose={pickerProps.onClose}>
      <RecipePicker {...pickerProps} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm, paddingEnd: 14 },
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  confirm: { flex: 1 },
}));
