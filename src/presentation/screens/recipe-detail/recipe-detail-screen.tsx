import type { RootScreenProps } from '@presentation/navigation/routes';
import type { ReactNode } from 'react';
import { MissingRecipe } from './missing-recipe';
import { RecipePage } from './recipe-page';
import { RecipeSkeleton } from './recipe-skeleton';
import { useRecipeDetail } from './use-recipe-detail';

export function RecipeDetailScreen(props: RootScreenProps<'RecipeDetail'>): ReactNode {
  const { recipe, openEditor, deleteAndGoBack } = useRecipeDetail(props);

  if (recipe === undefined) return <RecipeSkeleton />;
  if (recipe === null) return <MissingRecipe />;
  return (
    <RecipePage
      key={recipe.id}
      recipe={recipe}
      onEdit={() => openEditor(recipe)}
      onDelete={() => deleteAndGoBack(recipe)}
    />
  );
}
