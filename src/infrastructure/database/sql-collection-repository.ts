import type { CollectionRepository } from '@domain/backup/collection-repository';
import type { Database } from './database';

export function createSqlCollectionRepository(database: Database): CollectionRepository {
  return {
    deleteCollection() {
      return database.runTransaction((connection) =>
        connection.execAsync('DELETE FROM recipes; DELETE FROM tags; DELETE FROM cookbooks'),
      );
    },
  };
}
