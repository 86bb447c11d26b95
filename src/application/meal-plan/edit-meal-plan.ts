import type { LocalDate } from '@domain/meal-plan/local-date';
import type { AppContext } from '../app-context';
import { attemptPaidWrite, type PaidResult } from '../purchases/require-entitlement';

export function planRecipes(
  context: AppContext,
  date: LocalDate,
  recipeIds: readonly string[],
): Promise<PaidResult> {
  const entries = recipeIds.map((recipeId) => ({ id: context.random.createUuid(), recipeId }));
  return attemptPaidWrite(context, () => context.repositories.mealPlan.addEntries(date, entries));
}

export function removePlannedMeal(context: AppContext, entryId: string): Promise<PaidResult> {
  return attemptPaidWrite(context, () => context.repositories.mealPlan.deleteEntry(entryId));
}
