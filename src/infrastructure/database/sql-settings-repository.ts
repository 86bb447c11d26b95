import type { Settings, SettingsRepository } from '@domain/settings/settings';
import type { Database } from './database';
import { selectOnlyRow, upsertRows } from './sql';

export function createSqlSettingsRepository(database: Database): SettingsRepository {
  return {
    getSettings() {
      return database.runTask((connection) =>
        selectOnlyRow<Settings>(
          connection,
          `SELECT unit_system AS unitSystem, week_starts_on AS weekStartsOn, appearance,
             library_sort_order AS librarySortOrder, library_layout AS libraryLayout,
             last_backup_at AS lastBackupAt
           FROM settings`,
        ),
      );
    },

    saveSettings(settings) {
      const row = {
        id: 1,
        unit_system: settings.unitSystem,
        week_starts_on: settings.weekStartsOn,
        appearance: settings.appearance,
        library_sort_order: settings.librarySortOrder,
        library_layout: settings.libraryLayout,
        last_backup_at: settings.lastBackupAt,
      };
      return database.runTask((connection) => upsertRows(connection, 'settings', 'id', [row]));
    },
  };
}
