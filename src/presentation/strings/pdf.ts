import type { PdfProgress } from '@application/export/pdf-progress';
import type { PdfFailure } from '@domain/export/pdf-failure';
import type { BookLabels } from '@domain/export/pdf/book';
import type { PaperSize } from '@domain/export/pdf/page-layout';
import { formatCount, formatInteger, formatServings } from './common';
import type { FailureMessages } from './failure-messages';

const PAPER_NAMES: Record<PaperSize, string> = { letter: 'US Letter', a4: 'A4' };

export const bookLabels: BookLabels = {
  collectionTitle: 'My Recipes',
  contents: 'Contents',
  ingredients: 'Ingredients',
  steps: 'Steps',
  notes: 'Notes',
  source: 'Source:',
  tags: 'Tags:',
  missingPhoto: 'A photo of this recipe couldn’t be read.',
  formatRecipeCount: (recipeCount) => formatCount(recipeCount, 'recipe'),
  formatServings,
};

function formatProgress({ phase, completedCount, totalCount }: PdfProgress): string {
  const count = `${formatInteger(Math.min(completedCount + 1, totalCount))} of ${formatInteger(totalCount)}`;
  return {
    reading: `Reading recipe ${count}`,
    measuring: `Laying out recipe ${count}`,
    photos: `Photo ${count}`,
    rendering: 'Putting the pages together',
    ready: 'Ready',
  }[phase];
}

export const pdfStrings = {
  title: 'Print / PDF',
  formatCoverLabel: (bookTitle: string) => `Cover of ${bookTitle}`,
  formatSummary: (paperSize: PaperSize) => `${PAPER_NAMES[paperSize]} · each recipe on a new page`,
  recipes: 'Recipes',
  chooseRecipes: 'What to print',
  allRecipes: 'All recipes',
  formatAllRecipesSubtitle: (recipeCount: number) => `${formatCount(recipeCount, 'recipe')}, by title`,
  formatCookbookSubtitle: (recipeCount: number) =>
    recipeCount === 0 ? 'No recipes yet' : `${formatCount(recipeCount, 'recipe')}, in your order`,
  emptyCookbook: 'This cookbook is empty. Add some recipes to it, or choose another.',
  photos: 'Photos',
  withPhotos: 'With photos',
  withoutPhotos: 'Without photos',
  withoutPhotosHint: 'Recipes that are only a photo still print in full.',
  longBookHint: 'Photos are smaller in a book this long. For sharper ones, print it as several cookbooks.',
  print: 'Print',
  share: 'Share PDF',
  progressTitle: 'Making your book',
  starting: 'Getting ready',
  formatProgress,
  formatMissingPhotos: (photoCount: number) =>
    `${formatCount(photoCount, 'photo')} couldn’t be read and ${photoCount === 1 ? 'was' : 'were'} left out.`,
  emptyTitle: 'Nothing to print yet',
  emptyMessage: 'Add a few recipes, and they become a book to keep or give away.',
};

export const pdfFailureMessages: FailureMessages<PdfFailure> = {
  pdfEmpty: 'There are no recipes to print.',
  pdfTooLarge: 'That’s too much for one PDF. Try it without photos, or one cookbook at a time.',
  pdfTimeout: 'The PDF took too long to make. Try it without photos, or one cookbook at a time.',
};
