export const startupStrings = {
  databaseFailureTitles: {
    databaseTooNew: 'Keepspoon needs an update',
    databaseUnavailable: 'Couldn’t open your recipes',
  },
  renderErrorTitle: 'Something went wrong',
  renderErrorMessage: 'Your recipes, and anything you were typing, are safe.',
};
