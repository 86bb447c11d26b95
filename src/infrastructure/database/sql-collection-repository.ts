import type { Collection, CollectionCounts } from '@domain/backup/collection';
import type { BatchListener, CollectionRepository } from '@domain/backup/collection-repository';
import { createMergeReport, planMerge, type MergeReport } from '@domain/backup/plan-merge';
import type { SqlConnection } from '@domain/device/sql-connection';
import type { Database } from './database';
import { readCollection, readLocalIndex } from './read-collection';
import { selectOnlyRow, selectValues } from './sql';
import { writeMergePlan } from './write-merge-plan';

/** The deletes cascade to every other table of the collection. */
const DELETE_COLLECTION = 'DELETE FROM cookbooks; DELETE FROM recipes; DELETE FROM tags';

async function insertAbsentRecords(
  connection: SqlConnection,
  collection: Collection,
  onBatch?: BatchListener,
): Promise<MergeReport> {
  const plan = planMerge(await readLocalIndex(connection), collection);
  await writeMergePlan(connection, plan, onBatch);
  return createMergeReport(collection, plan);
}

export function createSqlCollectionRepository(database: Database): CollectionRepository {
  return {
    getCounts() {
      return database.runTask((connection) =>
        selectOnlyRow<CollectionCounts>(
          connection,
          `SELECT (SELECT count(*) FROM recipes) AS recipeCount,
             (SELECT count(*) FROM photos) AS photoCount,
             (SELECT count(*) FROM cookbooks) AS cookbookCount,
             (SELECT count(*) FROM meal_plan_entries) AS mealPlanEntryCount`,
        ),
      );
    },

    readCollection(onBatch) {
      return database.runTask((connection) => readCollection(connection, onBatch));
    },

    mergeCollection(collection, onBatch) {
      return database.runTransaction((connection) => insertAbsentRecords(connection, collection, onBatch));
    },

    replaceCollection(collection, onBatch) {
      return database.runTransaction(async (connection) => {
        const previousFileUris = await selectValues<string>(
          connection,
          `SELECT file_uri AS value FROM photos
           UNION SELECT cover_photo_uri FROM cookbooks WHERE cover_photo_uri IS NOT NULL`,
        );
        await connection.execAsync(DELETE_COLLECTION);
        await insertAbsentRecords(connection, collection, onBatch);
        await connection.runAsync('UPDATE settings SET unit_system = ?', [collection.settings.unitSystem]);
        return previousFileUris;
      });
    },

    deleteAllRows() {
      // secure_delete overwrites the rows in the same commit, in case the app is killed before VACUUM.
      return database.runTransaction(async (connection) => {
        await connection.execAsync('PRAGMA secure_delete = ON');
        await connection.execAsync(
          `${DELETE_COLLECTION}; DELETE FROM draft; REPLACE INTO settings (id) VALUES (1)`,
        );
      });
    },

    vacuumDatabase() {
      return database.runTask((connection) => connection.execAsync('VACUUM'));
    },
  };
}
