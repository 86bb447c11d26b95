import type { UnitSystem } from '@domain/ingredients/unit-system';
import type { Appearance } from '@domain/settings/settings';
import dayjs from 'dayjs';

export const settingsStrings = {
  preferences: 'Preferences',
  defaultUnits: 'Default units',
  appearance: 'Appearance',
  yourData: 'Your data',
  exportBackup: 'Export & Backup',
  importCollection: 'Import a collection',
  deleteAllData: 'Delete all data',
};

export const appearanceLabels: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const unitSystemDetails: Record<UnitSystem, string> = {
  original: 'As each recipe was written',
  us: 'Cups, ounces and °F',
  metric: 'Milliliters, grams and °C',
};

export function formatLastBackup(lastBackupAt: string | null): string {
  if (lastBackupAt === null) return 'No backup yet';
  const date = dayjs(lastBackupAt);
  return `Last backup ${date.format(date.isSame(dayjs(), 'year') ? 'MMM D' : 'MMM D, YYYY')}`;
}
