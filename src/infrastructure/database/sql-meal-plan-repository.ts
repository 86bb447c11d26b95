import type { LocalDate } from '@domain/meal-plan/local-date';
import type { MealPlanRepository } from '@domain/meal-plan/meal-plan-repository';
import type { Database } from './database';
import { RECIPE_SUMMARY_COLUMNS, toRecipeSummary, type RecipeSummaryRow } from './recipe-summary-rows';
import { selectOnlyRow } from './sql';

interface PlannedMealRow extends RecipeSummaryRow {
  entryId: string;
  date: LocalDate;
}

export function createSqlMealPlanRepository(database: Database): MealPlanRepository {
  return {
    async listMeals(startDate, endDate) {
      const rows = await database.runTask((connection) =>
        connection.getAllAsync<PlannedMealRow>(
          `SELECT entries.id AS entryId, date, ${RECIPE_SUMMARY_COLUMNS}
           FROM meal_plan_entries AS entries JOIN recipes ON recipes.id = entries.recipe_id
           WHERE date BETWEEN ? AND ? ORDER BY date, entries.position`,
          [startDate, endDate],
        ),
      );
      return rows.map((row) => ({ entryId: row.entryId, date: row.date, recipe: toRecipeSummary(row) }));
    },

    async findNextDate(recipeId, startDate) {
      const { nextDate } = await database.runTask((connection) =>
        selectOnlyRow<{ nextDate: LocalDate | null }>(
          connection,
          'SELECT min(date) AS nextDate FROM meal_plan_entries WHERE recipe_id = ? AND date >= ?',
          [recipeId, startDate],
        ),
      );
      return nextDate;
    },

    addEntries(date, entries) {
      return database.runTransaction(async (connection) => {
        const { nextPosition } = await selectOnlyRow<{ nextPosition: number }>(
          connection,
          'SELECT coalesce(max(position) + 1, 0) AS nextPosition FROM meal_plan_entries WHERE date = ?',
          [date],
        );
        await connection.runAsync(
          `INSERT INTO meal_plan_entries (id, date, recipe_id, position)
           SELECT entry.value ->> 'id', ?, recipes.id, ? + entry.key
           FROM json_each(?) AS entry CROSS JOIN recipes ON recipes.id = entry.value ->> 'recipeId'`,
          [date, nextPosition, JSON.stringify(entries)],
        );
      });
    },

    async deleteEntry(entryId) {
      await database.runTransaction((connection) =>
        connection.runAsync('DELETE FROM meal_plan_entries WHERE id = ?', [entryId]),
      );
    },
  };
}
