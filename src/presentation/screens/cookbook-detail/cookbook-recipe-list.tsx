import { SPACING } from '@presentation/theme/tokens';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { CookbookRecipeRow } from './cookbook-recipe-row';
import { RecipeOptionsSheet } from './recipe-options-sheet';
import type { CookbookDetail } from './use-cookbook-detail';

/** In viewport heights. The default of 21 would mount about 200 animated rows. */
const RENDER_WINDOW_SIZE = 4;
/** The dragged row unmounts, and so disappears, once its original position leaves the window. */
const DRAG_RENDER_WINDOW_SIZE = 21;
const DRAG_ACTIVATION_DISTANCE = 8;

/** The dragged row stays opaque, so that the rows below it do not show through. */
const CELL_ANIMATIONS = { opacity: 1 };

interface CookbookRecipeListProps {
  detail: CookbookDetail;
  header?: ReactElement;
  emptyState: ReactElement;
  /** Reports whether the list is scrolled past its header and first row. */
  onScrolledChange: (isScrolled: boolean) => void;
}

export function CookbookRecipeList({
  detail,
  header,
  emptyState,
  onScrolledChange,
}: CookbookRecipeListProps): ReactNode {
  const { recipes, reorderRecipe } = detail;
  const insets = useSafeAreaInsets();
  const [optionsRecipeId, setOptionsRecipeId] = useState<string | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const hasTouchEnded = useSharedValue(false);
  // The list's default gesture also claims horizontal movement, which blocks swipe-back.
  const [panGesture] = useState(() =>
    Gesture.Pan()
      .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onTouchesDown(() => {
        'worklet';
        hasTouchEnded.set(false);
      })
      .onTouchesUp(() => {
        'worklet';
        hasTouchEnded.set(true);
      }),
  );

  return (
    <>
      <ReorderableList
        testID="cookbook-recipes"
        data={recipes}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item, index }) => (
          <CookbookRecipeRow
            recipe={item}
            index={index}
            recipeCount={recipes.length}
            hasTouchEnded={hasTouchEnded}
            onReorder={reorderRecipe}
            onOpenOptions={setOptionsRecipeId}
          />
        )}
        onDragStart={() => {
          'worklet';
          scheduleOnRN(setIsDragging, true);
        }}
        onDragEnd={() => {
          'worklet';
          scheduleOnRN(setIsDragging, false);
        }}
        onReorder={({ from, to }) => reorderRecipe(from, to)}
        onViewableItemsChanged={({ viewableItems }) => onScrolledChange((viewableItems[0]?.index ?? 0) > 0)}
        // @ts-expect-error The list calls builder methods, but in gesture-handler 3 its type names the hook API.
        panGesture={panGesture}
        shouldUpdateActiveItem
        cellAnimations={CELL_ANIMATIONS}
        windowSize={isDragging ? DRAG_RENDER_WINDOW_SIZE : RENDER_WINDOW_SIZE}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + SPACING.sm }}
      />
      {optionsRecipeId !== null && (
        <RecipeOptionsSheet
          detail={detail}
          recipeId={optionsRecipeId}
          onClose={() => setOptionsRecipeId(null)}
        />
      )}
    </>
  );
}
