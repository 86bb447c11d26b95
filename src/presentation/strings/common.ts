import { formatFraction } from '@domain/ingredients/format-fraction';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** Returns, for example, "1 recipe" or "1,200 recipes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatServings(servings: number): string {
  return `${formatFraction(servings)} ${servings > 1 ? 'servings' : 'serving'}`;
}

export const commonStrings = {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  lockedHint: 'Needs the Cookbook Pack',
  openLibrary: 'Go to Library',
  save: 'Save',
  search: 'Search',
  stay: 'Stay here',
  tryAgain: 'Try again',
};
