import { ListRow } from '@presentation/components/lists/list-row';
import { useCookbookMemberships } from '@presentation/hooks/use-cookbooks';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { cookbookStrings } from '@presentation/strings/cookbooks';
import { useState, type ReactNode } from 'react';
import { AddToCookbookSheet } from './add-to-cookbook-sheet';

export function AddToCookbookRow({ recipeId }: { recipeId: string }): ReactNode {
  const { isUnlocked, runWhenUnlocked } = useEntitlementGate();
  const memberships = useCookbookMemberships([recipeId]) ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="book-outline"
        title={cookbookStrings.addToCookbook}
        value={isUnlocked ? cookbookStrings.formatMemberships(memberships) : undefined}
        isLocked={!isUnlocked}
        onPress={() => runWhenUnlocked(() => setIsSheetOpen(true))}
      />
      {isUnlocked && isSheetOpen && (
        <AddToCookbookSheet recipeId={recipeId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
