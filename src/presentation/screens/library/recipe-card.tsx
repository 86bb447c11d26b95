import type { RecipeSummary } from '@domain/recipes/recipe';
import { PressableCard } from '@presentation/components/buttons/pressable-card';
import { selectionStrings } from '@presentation/strings/selection';
import type { ReactNode } from 'react';

const LONG_PRESS_DELAY_MS = 350;
const SELECT_ACTIONS = [{ name: 'select', label: selectionStrings.startSelection }];

interface RecipeCardProps {
  recipe: RecipeSummary;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (recipeId: string) => void;
  onLongPress: (recipeId: string) => void;
  children: ReactNode;
}

/** The behavior that a list row and a grid tile share. */
export function RecipeCard({
  recipe,
  isSelected,
  onPress,
  onLongPress,
  children,
}: RecipeCardProps): ReactNode {
  return (
    <PressableCard
      testID="recipe-card"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityActions={SELECT_ACTIONS}
      onAccessibilityAction={() => onLongPress(recipe.id)}
      isHighlighted={isSelected}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => onPress(recipe.id)}
      onLongPress={() => onLongPress(recipe.id)}
    >
      {children}
    </PressableCard>
  );
}
