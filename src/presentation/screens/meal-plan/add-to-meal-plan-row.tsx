import { ListRow } from '@presentation/components/lists/list-row';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { mealPlanStrings } from '@presentation/strings/meal-plan';
import { useState, type ReactNode } from 'react';
import { AddToMealPlanSheet } from './add-to-meal-plan-sheet';
import { useToday } from './use-today';

/** Its value is the next day for which the recipe is planned. */
export function AddToMealPlanRow({ recipeId }: { recipeId: string }): ReactNode {
  const { isUnlocked, runWhenUnlocked } = useEntitlementGate();
  const today = useToday();
  const nextDate = useCollectionQuery(['nextPlannedDate', recipeId, today], ({ mealPlan }) =>
    mealPlan.findNextDate(recipeId, today),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={mealPlanStrings.addToMealPlan}
        value={isUnlocked && nextDate ? mealPlanStrings.formatRelativeDay(nextDate, today) : undefined}
        isLocked={!isUnlocked}
        onPress={() => runWhenUnlocked(() => setIsSheetOpen(true))}
      />
      {isUnlocked && isSheetOpen && (
        <AddToMealPlanSheet recipeId={recipeId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
