import { shareRecipe } from '@application/recipes/share-recipe';
import type { FormattedRecipe } from '@domain/recipes/format-recipe';
import { showResultToast } from '@presentation/components/feedback/toast';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { ConfirmSheet } from '@presentation/components/sheets/confirm-sheet';
import { Sheet } from '@presentation/components/sheets/sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { commonStrings } from '@presentation/strings/common';
import { cookbookStrings } from '@presentation/strings/cookbooks';
import { mealPlanStrings } from '@presentation/strings/meal-plan';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import type { ReactNode } from 'react';
import { AddToCookbookSheet } from '../cookbooks/add-to-cookbook-sheet';
import { AddToMealPlanSheet } from '../meal-plan/add-to-meal-plan-sheet';

export type MenuSheetName = 'actions' | 'cookbook' | 'mealPlan' | 'delete';

interface RecipeMenuProps {
  recipe: FormattedRecipe;
  sheetName: MenuSheetName;
  /** Null closes the menu. */
  onChangeSheet: (sheetName: MenuSheetName | null) => void;
  onDelete: () => Promise<void>;
}

/** The sheet behind the More button, and the sheets that its rows open. */
export function RecipeMenu({ recipe, sheetName, onChangeSheet, onDelete }: RecipeMenuProps): ReactNode {
  const context = useAppContext();
  const { isUnlocked, runWhenUnlocked } = useEntitlementGate();

  function closeMenu(): void {
    onChangeSheet(null);
  }

  function openPaidSheet(paidSheetName: MenuSheetName): void {
    closeMenu();
    runWhenUnlocked(() => onChangeSheet(paidSheetName));
  }

  function shareAsText(): void {
    closeMenu();
    void shareRecipe(context, recipe).then(showResultToast);
  }

  switch (sheetName) {
    case 'cookbook':
      return isUnlocked && <AddToCookbookSheet recipeId={recipe.id} onClose={closeMenu} />;
    case 'mealPlan':
      return isUnlocked && <AddToMealPlanSheet recipeId={recipe.id} onClose={closeMenu} />;
    case 'delete':
      return (
        <ConfirmSheet
          title={recipeDetailStrings.formatDeleteTitle(recipe.title)}
          message={recipeDetailStrings.formatDeleteMessage(recipe.photos.length)}
          confirmLabel={commonStrings.delete}
          onConfirm={() => onDelete().then(closeMenu)}
          onClose={closeMenu}
        />
      );
    case 'actions':
      return (
        <Sheet title={recipe.title} onClose={closeMenu}>
          <RowGroup>
            <ListRow icon="share-outline" title={recipeDetailStrings.share} onPress={shareAsText} />
            <ListRow
              icon="book-outline"
              title={cookbookStrings.addToCookbook}
              isLocked={!isUnlocked}
              onPress={() => openPaidSheet('cookbook')}
            />
            <ListRow
              icon="calendar-outline"
              title={mealPlanStrings.addToMealPlan}
              isLocked={!isUnlocked}
              onPress={() => openPaidSheet('mealPlan')}
            />
          </RowGroup>
          <RowGroup>
            <ListRow
              icon="trash-outline"
              title={recipeDetailStrings.deleteRecipe}
              isDestructive
              onPress={() => onChangeSheet('delete')}
            />
          </RowGroup>
        </Sheet>
      );
  }
}
