import type { RecipeSummary } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { Touchable } from '@presentation/components/buttons/touchable';
import { Card } from '@presentation/components/layout/card';
import { listItemMoves } from '@presentation/components/lists/item-moves';
import { Icon } from '@presentation/components/media/icon';
import { CompactRecipe } from '@presentation/components/recipes/compact-recipe';
import { playImpactHaptic } from '@presentation/haptics';
import { cookbookDetailStrings } from '@presentation/strings/cookbooks';
import { SHADOWS, SIZES, SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type AccessibilityActionEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

interface CookbookRecipeRowProps {
  recipe: RecipeSummary;
  index: number;
  recipeCount: number;
  hasTouchEnded: SharedValue<boolean>;
  onReorder: (sourceIndex: number, targetIndex: number) => void;
  onOpenOptions: (recipeId: string) => void;
}

export function CookbookRecipeRow({
  recipe,
  index,
  recipeCount,
  hasTouchEnded,
  onReorder,
  onOpenOptions,
}: CookbookRecipeRowProps): ReactNode {
  const navigation = useNavigation();
  const dragRow = useReorderableDrag();
  const isDragged = useIsActive();
  const moves = listItemMoves('list', index, recipeCount);

  function startDrag(): void {
    // A press can reach a busy JavaScript thread after the touch has ended, and that drag would never end.
    if (hasTouchEnded.get()) return;
    playImpactHaptic();
    dragRow();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move !== undefined) onReorder(index, move.targetIndex);
  }

  return (
    <Card isHighlighted={isDragged} style={[styles.card, isDragged && styles.dragged]}>
      <Touchable
        testID="cookbook-recipe"
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
        onLongPress={startDrag}
        style={styles.recipe}
      >
        <CompactRecipe recipe={recipe} />
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        diameter={32}
        label={cookbookDetailStrings.formatRecipeOptions(recipe.title)}
        onPress={() => onOpenOptions(recipe.id)}
      />
      {/* A screen reader cannot drag. It uses the row's actions or the options sheet. */}
      <Pressable aria-hidden testID="drag-handle" onPressIn={startDrag} style={styles.handle}>
        <Icon name="reorder-two-outline" size={24} color="textSecondary" />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  dragged: { boxShadow: SHADOWS.floating },
  recipe: { flex: 1, flexDirection: 'row', padding: SPACING.sm, paddingEnd: 0 },
  handle: { width: SIZES.touchTarget, justifyContent: 'center', paddingStart: 6 },
});
