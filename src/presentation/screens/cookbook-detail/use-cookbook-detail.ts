import { reorderCookbookRecipe } from '@application/cookbooks/edit-cookbook-recipes';
import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import type { RecipeSummary } from '@domain/recipes/recipe';
import { showResultToast } from '@presentation/components/feedback/toast';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';
import { cookbookDetailStrings } from '@presentation/strings/cookbooks';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

interface CookbookContent {
  cookbook: CookbookSummary;
  recipes: RecipeSummary[];
}

export interface CookbookDetail extends CookbookContent {
  reorderRecipe: (sourceIndex: number, targetIndex: number) => void;
}

/** Undefined while loading. */
export function useCookbookDetail(cookbookId: string): CookbookDetail | undefined {
  const context = useAppContext();
  const storedContent = useCollectionQuery(['cookbookContent', cookbookId], async ({ cookbooks }) => {
    const cookbook = await cookbooks.getCookbook(cookbookId);
    return cookbook && { cookbook, recipes: await cookbooks.listRecipes(cookbookId) };
  });
  // The shown content differs from the stored one in two cases: a dropped row takes its new position
  // before the write ends, and a deleted cookbook stays visible while the screen animates out.
  const [content, setContent] = useState<{ stored: CookbookContent; shown: CookbookContent }>();
  if (storedContent && storedContent !== content?.stored) {
    setContent({ stored: storedContent, shown: storedContent });
  }
  if (content === undefined) return undefined;
  const { stored, shown } = content;

  async function reorderRecipe(sourceIndex: number, targetIndex: number): Promise<void> {
    const recipe = shown.recipes[sourceIndex];
    if (recipe === undefined) return;
    const recipes = reorderItems(shown.recipes, sourceIndex, targetIndex);
    setContent({ stored, shown: { ...shown, recipes } });

    const result = await reorderCookbookRecipe(context, cookbookId, recipe.id, targetIndex);
    if (result.status === 'ok') {
      const announcement = cookbookDetailStrings.formatMoved(recipe.title, targetIndex, recipes.length);
      AccessibilityInfo.announceForAccessibility(announcement);
    } else {
      setContent((current) => current && { ...current, shown: current.stored });
      showResultToast(result);
    }
  }

  return {
    ...shown,
    reorderRecipe: (sourceIndex, targetIndex) => void reorderRecipe(sourceIndex, targetIndex),
  };
}
