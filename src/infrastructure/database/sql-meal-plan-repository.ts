import type { MealPlanRepository } from '@domain/meal-plan/meal-plan-repository';
import type { Database } from './database';

export function createSqlMealPlanRepository(database: Database): MealPlanRepository {
  return {
    async deleteEntry(entryId) {
      await database.runTransaction((connection) =>
        connection.runAsync('DELETE FROM meal_plan_entries WHERE id = ?', [entryId]),
      );
    },
  };
}
