import type { DraftRepository, RecipeDraft } from '@domain/drafts/recipe-draft';
import type { Database } from './database';
import { selectValues, upsertRows } from './sql';

export function createSqlDraftRepository(database: Database): DraftRepository {
  return {
    async getDraft() {
      const [content] = await database.runTask((connection) =>
        selectValues<string>(connection, 'SELECT content AS value FROM draft'),
      );
      return content === undefined ? null : (JSON.parse(content) as RecipeDraft);
    },

    saveDraft(draft) {
      const row = { id: 1, content: JSON.stringify(draft) };
      return database.runTask((connection) => upsertRows(connection, 'draft', 'id', [row]));
    },

    deleteDraft() {
      return database.runTask((connection) => connection.execAsync('DELETE FROM draft'));
    },
  };
}
