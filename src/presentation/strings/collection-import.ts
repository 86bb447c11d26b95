import type { SkippedRecipe } from '@application/collection-import/import-job';
import type { CollectionCounts } from '@domain/backup/collection';
import type { CollectionImportFailure } from '@domain/collection-import/collection-import-failure';
import { ENTRY_MAX_MEGABYTES, type CollectionFormat } from '@domain/collection-import/collection-item';
import { formatCount, formatInteger } from './common';
import type { FailureMessages } from './failure-messages';

interface FormatGuide {
  name: string;
  fileTypes: string;
  guideTitle: string;
  steps: string[];
}

const SAVE_FILE_STEP = 'Save the file on this phone, then choose it here.';

export const formatGuides: Record<CollectionFormat, FormatGuide> = {
  paprika: {
    name: 'Paprika',
    fileTypes: '.paprikarecipes',
    guideTitle: 'Moving from Paprika',
    steps: [
      'In Paprika, open Settings and choose Export Recipes. On a computer, it’s in the File menu.',
      'Pick all recipes and Paprika Recipe Format, not HTML.',
      SAVE_FILE_STEP,
    ],
  },
  mela: {
    name: 'Mela',
    fileTypes: '.melarecipes',
    guideTitle: 'Moving from Mela',
    steps: [
      'In Mela, look for the export option in its settings.',
      'Export all recipes as a .melarecipes file.',
      SAVE_FILE_STEP,
    ],
  },
  recipeKeeper: {
    name: 'Recipe Keeper',
    fileTypes: '.zip',
    guideTitle: 'Moving from Recipe Keeper',
    steps: [
      'In Recipe Keeper, open Settings and find Import/Export.',
      'Export your recipes as a .zip file, and leave it zipped.',
      SAVE_FILE_STEP,
    ],
  },
  crouton: {
    name: 'Crouton',
    fileTypes: '.crumb, .zip',
    guideTitle: 'Moving from Crouton',
    steps: [
      'In Crouton, look for the export option in its settings.',
      'Export all recipes. If you get a .zip file, leave it zipped.',
      SAVE_FILE_STEP,
    ],
  },
  schemaOrg: {
    name: 'Nextcloud / schema.org',
    fileTypes: '.zip, .json',
    guideTitle: 'Moving from Nextcloud Cookbook',
    steps: [
      'In Nextcloud Files, download your Recipes folder as a .zip file.',
      'From any other app, export schema.org JSON, also called JSON-LD.',
      SAVE_FILE_STEP,
    ],
  },
  csv: {
    name: 'Spreadsheet',
    fileTypes: '.csv',
    guideTitle: 'Moving from a spreadsheet',
    steps: [
      'Keep one recipe per row, under headings such as Title, Servings, Ingredients, Steps and Tags. Other columns go into the notes.',
      'Save or download the sheet as “CSV UTF-8”.',
      SAVE_FILE_STEP,
    ],
  },
  keepspoon: {
    name: 'Keepspoon',
    fileTypes: '.json, .csv',
    guideTitle: 'Moving from another Keepspoon',
    steps: [
      'On the other phone, open Settings, then Export & Backup.',
      'Choose Export JSON. It holds no photos; to bring those too, restore an encrypted backup instead.',
      SAVE_FILE_STEP,
    ],
  },
};

const formatRecipeCount = (count: number): string => formatCount(count, 'recipe');

function formatNonzeroCounts(counts: [count: number, noun: string][], separator: string): string {
  return counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(separator);
}

export const collectionImportStrings = {
  title: 'Import a collection',
  introduction:
    'Bring your recipes, photos and tags over at once. You’ll see what was found before anything is added.',
  formatsLabel: 'How to get your file',
  privacyNote: 'The file is read on this phone. Nothing is uploaded.',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  restoreBackup: 'Restore a backup',

  scanningTitle: 'Reading your file',
  formatScanDetail: (count: number): string =>
    count === 0 ? 'Opening it…' : `${formatRecipeCount(count)} so far`,

  formatFoundTitle: (count: number): string => `${formatRecipeCount(count)} found`,
  nothingNew: 'There is nothing new to add from this file.',
  jsonHasNoPhotos: 'A JSON export holds no photos. To bring those too, restore a backup.',
  formatOrganization: ({ cookbookCount, mealPlanEntryCount }: CollectionCounts): string =>
    formatNonzeroCounts(
      [
        [cookbookCount, 'cookbook'],
        [mealPlanEntryCount, 'planned meal'],
      ],
      ' and ',
    ),
  organizationFound: 'New ones are added too',
  organizationAdded: 'Added from this file too',
  organizationLocked: 'Saved for when you unlock the Cookbook Pack',
  formatImportLabel: (count: number): string =>
    count === 0 ? 'Import cookbooks and plans' : `Import ${formatRecipeCount(count)}`,

  importingTitle: 'Importing',
  leaveTitle: 'Stop importing?',
  leaveMessage: 'Any recipes already added will stay. Import the same file again to get the rest.',
  leaveConfirm: 'Stop and leave',

  formatAddedTitle: (count: number): string =>
    count === 0 ? 'No recipes added' : `${formatRecipeCount(count)} added`,
  stoppedTitle: 'Import stopped',
  resume: 'Import the rest',
  importAnotherFile: 'Import another file',

  countLabels: {
    pending: 'New',
    added: 'Added',
    duplicate: 'Already here',
    skipped: 'Skipped',
    unreadable: 'Unreadable',
    failed: 'Failed',
  },
  sectionLabels: {
    unreadable: 'Can’t be read',
    failed: 'Failed',
    pending: 'Ready to add',
    missingPhotos: 'Added, but missing photos',
    remaining: 'Not added yet',
    added: 'Added',
    duplicate: 'Will be skipped',
    skipped: 'Skipped',
  },
  formatShowAllLabel: (count: number): string => `Show all ${formatInteger(count)}`,
  unknownTitle: 'Unknown recipe',
  formatContents: (ingredientCount: number, stepCount: number, photoCount: number): string =>
    formatNonzeroCounts(
      [
        [ingredientCount, 'ingredient'],
        [stepCount, 'step'],
        [photoCount, 'photo'],
      ],
      ' · ',
    ) || 'No ingredients or steps',
  formatMissingPhotos: (count: number): string => `${formatCount(count, 'photo')} couldn’t be read`,
  formatFieldFailure: (fieldPath: string, message: string): string => `${message} (Look at “${fieldPath}”.)`,
  formatRowFailure: (rowNumber: number, message: string): string =>
    `Row ${formatInteger(rowNumber)}: ${message}`,
};

export const skipReasonMessages: Record<SkippedRecipe['reason'], string> = {
  alreadyInLibrary: 'Already in your library',
  repeatedInFile: 'Appears more than once in this file',
};

export const collectionImportFailureMessages: FailureMessages<CollectionImportFailure> = {
  unknownCollectionFormat:
    'Keepspoon doesn’t recognize this file. It reads exports from Paprika, Mela, Recipe Keeper, Crouton and Nextcloud Cookbook, schema.org JSON, CSV spreadsheets, and its own JSON.',
  collectionEmpty: 'There are no recipes in this file.',
  workbookUnsupported: 'This is a spreadsheet workbook. Save the sheet as “CSV UTF-8” and choose that file.',
  backupNeedsRestore: 'This is an encrypted backup, which opens with its passphrase.',
  archiveCorrupt: 'This zip file is damaged, incomplete or locked with a password. Export it again.',
  entryTooLarge: `This file, or one item in it, is over ${ENTRY_MAX_MEGABYTES} MB when unpacked. Export fewer recipes or photos at a time.`,
  entryPathRepeated: 'Another recipe in this export has the same file name. Rename one and export again.',
  exportNested: 'This is a Keepspoon export. Unzip it and import it on its own.',
  textEncodingInvalid:
    'This file isn’t saved as UTF-8, so accents and fractions would be garbled. Save it again as UTF-8 (“CSV UTF-8” in Excel).',
  jsonSyntaxInvalid:
    'This file’s JSON is cut off or has an error, such as a stray comma or a comment. Export it again.',
  csvHeaderMissing:
    'This spreadsheet needs a row of column headings, with Title and at least one of Ingredients, Steps, Notes, Servings, Tags or Source.',
  csvQuoteInvalid:
    'A quotation mark isn’t closed properly, or the file is cut off. Fix that row and save it again.',
  csvRowTooWide:
    'There are more cells than headings. Put quotation marks around text that has a comma or semicolon.',
  recipeCorrupt: 'This recipe’s data is damaged. Export it again.',
  recipeNotSaved: 'This recipe couldn’t be saved.',
};
