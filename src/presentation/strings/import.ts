import type { ImportFailure } from '@domain/import/import-failure';
import type { FailureMessages } from './failure-messages';

export const importFailureMessages: FailureMessages<ImportFailure> = {
  invalidUrl: 'Enter a full web address',
  offline: "You're offline; web import needs a connection",
  hostUnreachable: 'Couldn’t reach that site; check the address',
  requestRefused: 'The site refused to share this page',
  pageNotFound: 'There’s no page at that address',
  serverError: 'The site is having trouble; try again later',
  requestTimeout: 'The page took more than 15 seconds to load',
  responseTooLarge: 'That page is larger than 5 MB',
  notWebPage: 'That address is a file, not a web page',
  noRecipeData: 'No recipe data found; paste the text instead',
  pastedTextTooLong: 'That’s more than 200,000 characters; paste one recipe at a time',
  pastedTextEmpty: 'Paste or type a recipe first',
  clipboardEmpty: 'Nothing to paste. Copy it first, and allow pasting if your phone asks.',
  clipboardHasNoUrl: 'What you copied isn’t a full web address',
};

export const pasteImportStrings = {
  title: 'Paste a recipe',
  introduction: 'Paste a recipe as it is. You can check everything before it is saved.',
  formatSourceIntroduction: (hostName: string): string =>
    `Copy the recipe from ${hostName} and paste it here. The address is kept as its source.`,
  textLabel: 'Recipe text',
  textPlaceholder: 'Title\n\nIngredients, one per line\n\nSteps',
  pasteFromClipboard: 'Paste from clipboard',
  parse: 'Parse',
  pageUrlFound: 'That’s a web address. Keepspoon can get the recipe from the page.',
  importFromWebPage: 'Import from web page',
  discardTitle: 'Discard this text?',
  discardMessage: 'It hasn’t been saved as a recipe yet.',
  discard: 'Discard text',
  keepEditing: 'Keep editing',
};

export const webImportStrings = {
  title: 'From web page',
  introduction: 'Paste a recipe’s address. You can check everything before it is saved.',
  urlLabel: 'Web address',
  urlPlaceholder: 'https://',
  paste: 'Paste',
  pasteUrl: 'Paste the address',
  importRecipe: 'Import recipe',
  pasteTextInstead: 'Paste the text instead',
  instructionsLabel: 'How to get the address',
  instructions: [
    'Open the recipe in your browser.',
    'Tap Share, then Copy.',
    'Come back here and tap Paste.',
  ],
  shareTip: 'Or tap Share and choose Keepspoon.',
  stages: { page: 'Reading the page', image: 'Getting the photo' },
  formatStageDetail: (stageNumber: number, stageCount: number, hostName: string): string =>
    `Step ${stageNumber} of ${stageCount} · ${hostName}`,
  imageMissing: 'Imported without its photo',
  alreadySavedTitle: 'Already in your library',
  alreadySavedMessage: 'You’ve saved a recipe from this page before.',
  openRecipe: 'Open recipe',
  addAnother: 'Add another copy',
};
