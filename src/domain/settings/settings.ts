import type { UnitSystem } from '../ingredients/unit-system';
import type { RecipeSortOrder } from '../recipes/recipe-query';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

type LibraryLayout = 'list' | 'grid';

export interface Settings {
  unitSystem: UnitSystem;
  weekStartsOn: 'monday';
  appearance: Appearance;
  librarySortOrder: RecipeSortOrder;
  libraryLayout: LibraryLayout;
  /** When a backup was last saved to a directory. */
  lastBackupAt: string | null;
}

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
}
