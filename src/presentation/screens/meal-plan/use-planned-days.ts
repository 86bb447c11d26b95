import { getWeekEnd, listWeekDates, type LocalDate } from '@domain/meal-plan/local-date';
import type { PlannedMeal } from '@domain/meal-plan/planned-meal';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';

export interface PlannedDay {
  date: LocalDate;
  meals: PlannedMeal[];
}

/**
 * The seven days that begin on `startDate`. The dates are part of the loaded result, so that a new
 * week never shows as empty while its meals load.
 */
export function usePlannedDays(startDate: LocalDate): PlannedDay[] | undefined {
  return useCollectionQuery(['plannedDays', startDate], async ({ mealPlan }) => {
    const meals = await mealPlan.listMeals(startDate, getWeekEnd(startDate));
    return listWeekDates(startDate).map((date) => ({
      date,
      meals: meals.filter((meal) => meal.date === date),
    }));
  });
}
