export interface MealPlanRepository {
  deleteEntry(entryId: string): Promise<void>;
}
