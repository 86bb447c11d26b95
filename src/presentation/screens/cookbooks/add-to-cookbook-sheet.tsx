import { addRecipesToCookbook, removeRecipeFromCookbook } from '@application/cookbooks/edit-cookbook-recipes';
import { Button } from '@presentation/components/buttons/button';
import { showResultToast } from '@presentation/components/feedback/toast';
import { Sheet } from '@presentation/components/sheets/sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useCookbookMemberships, useCookbooks } from '@presentation/hooks/use-cookbooks';
import { commonStrings } from '@presentation/strings/common';
import { cookbookStrings } from '@presentation/strings/cookbooks';
import { useState, type ReactNode } from 'react';
import { CookbookOptions } from './cookbook-options';
import { NewCookbookSheet } from './new-cookbook-sheet';

interface AddToCookbookSheetProps {
  recipeId: string;
  onClose: () => void;
}

/** Shows which cookbooks contain the recipe. Each toggle is saved immediately. */
export function AddToCookbookSheet({ recipeId, onClose }: AddToCookbookSheetProps): ReactNode {
  const context = useAppContext();
  const cookbooks = useCookbooks();
  const memberships = useCookbookMemberships([recipeId]);
  const [isCreating, setIsCreating] = useState(false);
  const memberIds = new Set(memberships?.map((membership) => membership.cookbookId));

  async function toggleMembership(cookbookId: string): Promise<void> {
    const result = memberIds.has(cookbookId)
      ? await removeRecipeFromCookbook(context, cookbookId, recipeId)
      : await addRecipesToCookbook(context, cookbookId, [recipeId]);
    showResultToast(result);
  }

  if (cookbooks === undefined || memberships === undefined) return null;
  return (
    <>
      <Sheet
        title={cookbookStrings.addToCookbook}
        footer={
          <Button
            variant={memberIds.size > 0 ? 'primary' : 'neutral'}
            label={commonStrings.done}
            onPress={onClose}
          />
        }
        onClose={onClose}
      >
        <CookbookOptions
          role="checkbox"
          options={cookbooks.map((cookbook) => ({ cookbook, isSelected: memberIds.has(cookbook.id) }))}
          onPress={(cookbookId) => void toggleMembership(cookbookId)}
          onCreate={() => setIsCreating(true)}
        />
      </Sheet>
      {isCreating && <NewCookbookSheet recipeIds={[recipeId]} onClose={() => setIsCreating(false)} />}
    </>
  );
}
