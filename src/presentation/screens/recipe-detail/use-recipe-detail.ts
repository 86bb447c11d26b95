import { startEditDraft } from '@application/drafts/start-draft';
import { deleteRecipe } from '@application/recipes/delete-recipes';
import type { Recipe } from '@domain/recipes/recipe';
import { useDraftGuard } from '@presentation/capture/use-draft-guard';
import { showResultToast } from '@presentation/components/feedback/toast';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import { useState } from 'react';

interface RecipeDetail {
  /** Undefined while it loads; null if it no longer exists. */
  recipe: Recipe | null | undefined;
  openEditor: (recipe: Recipe) => void;
  deleteAndGoBack: (recipe: Recipe) => Promise<void>;
}

export function useRecipeDetail({ navigation, route }: RootScreenProps<'RecipeDetail'>): RecipeDetail {
  const { recipeId } = route.params;
  const context = useAppContext();
  const { runWithoutDraft } = useDraftGuard();
  const storedRecipe = useCollectionQuery(['recipe', recipeId], ({ recipes }) => recipes.getRecipe(recipeId));
  // Keeps the content unchanged while the screen animates out.
  const [deletedRecipe, setDeletedRecipe] = useState<Recipe | null>(null);

  function openEditor(recipe: Recipe): void {
    runWithoutDraft(() => {
      void startEditDraft(context, recipe);
      navigation.navigate('RecipeEditor');
    });
  }

  async function deleteAndGoBack(recipe: Recipe): Promise<void> {
    setDeletedRecipe(recipe);
    const result = await deleteRecipe(context, recipe.id);
    showResultToast(result, recipeDetailStrings.deleted);
    if (result.status === 'ok' && navigation.isFocused()) navigation.goBack();
    else setDeletedRecipe(null);
  }

  return { recipe: deletedRecipe ?? storedRecipe, openEditor, deleteAndGoBack };
}
