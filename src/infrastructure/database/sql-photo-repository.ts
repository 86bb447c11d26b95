import type { PhotoRepository } from '@domain/photos/photo-repository';
import type { Database } from './database';
import { selectValues } from './sql';

export function createSqlPhotoRepository(database: Database): PhotoRepository {
  return {
    filterUnreferenced(fileUris) {
      return database.runTask((connection) =>
        selectValues<string>(
          connection,
          `SELECT DISTINCT value FROM json_each(?)
           WHERE NOT EXISTS (SELECT 1 FROM photos WHERE file_uri = value)
             AND NOT EXISTS (SELECT 1 FROM cookbooks WHERE cover_photo_uri = value)`,
          [JSON.stringify(fileUris)],
        ),
      );
    },
  };
}
