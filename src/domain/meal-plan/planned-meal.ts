import type { RecipeSummary } from '../recipes/recipe';
import type { LocalDate } from './local-date';

/** A meal plan entry with its recipe. One recipe can have several entries, also on one date. */
export interface PlannedMeal {
  entryId: string;
  date: LocalDate;
  recipe: RecipeSummary;
}
