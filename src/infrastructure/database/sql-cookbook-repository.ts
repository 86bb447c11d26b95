import type { CookbookRepository } from '@domain/cookbooks/cookbook-repository';
import type { Database } from './database';
import { selectValues } from './sql';

export function createSqlCookbookRepository(database: Database): CookbookRepository {
  return {
    listRecipeIds(cookbookId) {
      return database.runTask((connection) =>
        selectValues<string>(
          connection,
          'SELECT recipe_id AS value FROM cookbook_entries WHERE cookbook_id = ? ORDER BY position',
          [cookbookId],
        ),
      );
    },
  };
}
