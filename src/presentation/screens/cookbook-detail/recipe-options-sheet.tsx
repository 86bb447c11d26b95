import { removeRecipeFromCookbook } from '@application/cookbooks/edit-cookbook-recipes';
import { showResultToast } from '@presentation/components/feedback/toast';
import { listItemMoves } from '@presentation/components/lists/item-moves';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { Sheet } from '@presentation/components/sheets/sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { cookbookDetailStrings } from '@presentation/strings/cookbooks';
import type { ReactNode } from 'react';
import type { CookbookDetail } from './use-cookbook-detail';

interface RecipeOptionsSheetProps {
  detail: CookbookDetail;
  recipeId: string;
  onClose: () => void;
}

export function RecipeOptionsSheet({ detail, recipeId, onClose }: RecipeOptionsSheetProps): ReactNode {
  const context = useAppContext();
  const { cookbook, recipes, reorderRecipe } = detail;
  const index = recipes.findIndex(({ id }) => id === recipeId);
  const recipe = recipes[index];

  function moveRecipe(targetIndex: number): void {
    onClose();
    reorderRecipe(index, targetIndex);
  }

  async function removeRecipe(): Promise<void> {
    onClose();
    const result = await removeRecipeFromCookbook(context, cookbook.id, recipeId);
    showResultToast(result, cookbookDetailStrings.recipeRemoved);
  }

  if (recipe === undefined) return null;
  return (
    <Sheet title={recipe.title} onClose={onClose}>
      <RowGroup>
        {listItemMoves('list', index, recipes.length).map(({ name, label, icon, targetIndex }) => (
          <ListRow
            key={name}
            icon={icon}
            title={label}
            trailing={null}
            onPress={() => moveRecipe(targetIndex)}
          />
        ))}
        <ListRow
          isDestructive
          icon="remove-circle-outline"
          title={cookbookDetailStrings.removeRecipe}
          onPress={() => void removeRecipe()}
        />
      </RowGroup>
    </Sheet>
  );
}
