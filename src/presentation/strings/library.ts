import { formatCount, formatInteger } from './common';

const formatRecipeCount = (count: number): string => formatCount(count, 'recipe');

export const libraryStrings = {
  formatRecipeCount,
  formatResultCount: (matchCount: number, totalCount: number): string =>
    `${formatInteger(matchCount)} of ${formatRecipeCount(totalCount)}`,
  add: 'Add',
  addMenuTitle: 'Add a recipe',
  sort: 'Sort',
  sortTitle: 'Sort by',
  sortOrders: { createdAt: 'Recently added', updatedAt: 'Recently edited', title: 'Title' },
  showLayout: { list: 'Show as list', grid: 'Show as grid' },
  firstRunTitle: 'No recipes yet — add your first',
  firstRunMessage: 'Everything you keep stays on this phone.',
  restoreOrImport: 'Restore a backup or import a collection',
  restoreOrImportTitle: 'Bring your recipes',
  restoreBackup: 'Restore backup',
  restoreBackupDetail: 'An encrypted Keepspoon backup',
  importCollection: 'Import a collection',
  importCollectionDetail: 'From another recipe app or a spreadsheet',
};

export const recipeSearchStrings = {
  placeholder: 'Search titles, tags, ingredients',
  formatTagFilterLabel: (tagName: string, count: number): string => `${tagName}, ${formatRecipeCount(count)}`,
  noResultsTitle: 'No recipes match',
  noResultsMessage: 'Try fewer words or another tag.',
  clearFilter: 'Show all recipes',
};

export const recipePickerStrings = {
  alreadyAdded: 'Already added',
  emptyTitle: 'No recipes to choose from',
  emptyMessage: 'Add a recipe to your library first, and it will show up here.',
  formatConfirmLabel: (count: number): string =>
    count === 0 ? 'Add recipes' : `Add ${formatRecipeCount(count)}`,
};
