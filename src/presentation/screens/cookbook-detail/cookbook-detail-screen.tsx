import { addRecipesToCookbook } from '@application/cookbooks/edit-cookbook-recipes';
import { Button } from '@presentation/components/buttons/button';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { showResultToast } from '@presentation/components/feedback/toast';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { COMPACT_THUMBNAIL_SIZE } from '@presentation/components/recipes/compact-recipe';
import { RecipeListSkeleton } from '@presentation/components/recipes/recipe-list-skeleton';
import { RecipePickerSheet } from '@presentation/components/recipes/recipe-picker-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { LockedExplainer } from '@presentation/paywall/locked-explainer';
import { cookbookDetailStrings as strings } from '@presentation/strings/cookbooks';
import { useState, type ReactNode } from 'react';
import { CookbookHeader, CookbookHeaderSkeleton } from './cookbook-header';
import { CookbookOptionsSheet } from './cookbook-options-sheet';
import { CookbookRecipeList } from './cookbook-recipe-list';
import { CoverSheet } from './cover-sheet';
import { useCookbookDetail } from './use-cookbook-detail';

function UnlockedCookbookScreen({ cookbookId }: { cookbookId: string }): ReactNode {
  const context = useAppContext();
  const detail = useCookbookDetail(cookbookId);
  const [isScrolled, setIsScrolled] = useState(false);
  const [openSheet, setOpenSheet] = useState<'options' | 'cover' | 'picker' | null>(null);
  const openPicker = (): void => setOpenSheet('picker');
  const openCoverSheet = (): void => setOpenSheet('cover');
  const closeSheet = (): void => setOpenSheet(null);

  async function addRecipes(recipeIds: string[]): Promise<void> {
    const result = await addRecipesToCookbook(context, cookbookId, recipeIds);
    showResultToast(result, strings.formatAdded(recipeIds.length));
    if (result.status === 'ok') closeSheet();
  }

  if (detail === undefined) {
    return (
      <Screen>
        <BarHeader title={strings.title} />
        <CookbookHeaderSkeleton />
        <RecipeListSkeleton thumbnailSize={COMPACT_THUMBNAIL_SIZE} />
      </Screen>
    );
  }
  const { cookbook, recipes } = detail;
  // In a short window, a blank cover would push the empty state's button outside the viewport.
  const hasHeader = recipes.length > 0 || cookbook.coverPhotoUri !== null;
  return (
    <Screen>
      <BarHeader title={isScrolled || !hasHeader ? cookbook.name : strings.title}>
        <IconButton
          icon="ellipsis-horizontal"
          label={strings.options}
          onPress={() => setOpenSheet('options')}
        />
      </BarHeader>
      <CookbookRecipeList
        detail={detail}
        header={
          hasHeader ? (
            <CookbookHeader cookbook={cookbook} onChangeCover={openCoverSheet} onAddRecipes={openPicker} />
          ) : undefined
        }
        emptyState={
          <EmptyState icon="restaurant-outline" title={strings.emptyTitle} message={strings.emptyMessage}>
            <Button icon="add" label={strings.addRecipes} onPress={openPicker} />
          </EmptyState>
        }
        onScrolledChange={setIsScrolled}
      />
      {openSheet === 'options' && (
        <CookbookOptionsSheet cookbook={cookbook} onChangeCover={openCoverSheet} onClose={closeSheet} />
      )}
      {openSheet === 'cover' && <CoverSheet cookbook={cookbook} onClose={closeSheet} />}
      {openSheet === 'picker' && (
        <RecipePickerSheet
          title={strings.formatPickerTitle(cookbook.name)}
          addedRecipeIds={new Set(recipes.map((recipe) => recipe.id))}
          onConfirm={addRecipes}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function CookbookDetailScreen({ route }: RootScreenProps<'CookbookDetail'>): ReactNode {
  const { isUnlocked } = useEntitlementGate();
  if (isUnlocked) return <UnlockedCookbookScreen cookbookId={route.params.cookbookId} />;
  return (
    <Screen>
      <BarHeader title={strings.title} />
      <LockedExplainer feature="cookbooks" />
    </Screen>
  );
}
