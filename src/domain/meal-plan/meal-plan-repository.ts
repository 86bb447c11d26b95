import type { LocalDate } from './local-date';
import type { PlannedMeal } from './planned-meal';

export interface MealPlanRepository {
  /** Both dates are inclusive. The meals of one date are in the order of addition. */
  listMeals(startDate: LocalDate, endDate: LocalDate): Promise<PlannedMeal[]>;
  /** Returns the first date, on or after `startDate`, for which the recipe is planned. */
  findNextDate(recipeId: string, startDate: LocalDate): Promise<LocalDate | null>;
  /** Appends to `date`, and skips an entry whose recipe no longer exists. */
  addEntries(date: LocalDate, entries: readonly { id: string; recipeId: string }[]): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
}
