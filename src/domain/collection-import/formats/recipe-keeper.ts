import { parseServings } from '@domain/import/parse-servings';
import { convertHtmlToLines } from '@domain/import/web/html-text';
import { DomUtils, parseDocument } from 'htmlparser2';
import { createRecipeDocument, type CollectionItem, type RecipeDocument } from '../collection-item';
import { createCollectionItem } from '../create-collection-item';
import { formatDuration, formatRating, splitIngredientText, splitStepText } from '../field-text';

const RECIPE_START_TAG = /<div class=["']?recipe-details\b[^<>]*>/;

function mapRecipeHtml(html: string): CollectionItem {
  const elements = DomUtils.findAll(() => true, parseDocument(html).children);
  const findProperty = (name: string): typeof elements =>
    elements.filter((element) => element.attribs.itemprop === name);
  const readValues = (name: string): string[] =>
    findProperty(name).map(
      (element) => element.attribs.content ?? convertHtmlToLines(DomUtils.getOuterHTML(element)).join('\n'),
    );
  const readValue = (name: string): string => readValues(name).join('\n');

  const sourceLinks = DomUtils.getElementsByTagName('a', findProperty('recipeSource'));
  // The first photo appears twice: beside the title and in the gallery.
  const imagePaths = new Set(elements.flatMap(({ name, attribs }) => (name === 'img' && attribs.src) || []));

  return createCollectionItem('recipeKeeper', {
    sourceId: readValue('recipeId'),
    title: readValue('name'),
    yield: parseServings(readValue('recipeYield')),
    ingredients: splitIngredientText(readValue('recipeIngredients')),
    steps: splitStepText(readValue('recipeDirections')),
    paragraphs: [readValue('recipeNotes')],
    details: [
      ['Prep time', formatDuration(readValue('prepTime'))],
      ['Cook time', formatDuration(readValue('cookTime'))],
      ['Rating', formatRating(readValue('recipeRating'))],
    ],
    sources: [...sourceLinks.map((link) => link.attribs.href ?? ''), readValue('recipeSource')],
    categories: ['recipeCourse', 'recipeCategory', 'recipeCollection'].flatMap(readValues),
    photoSources: [...imagePaths].map((path) => ({ kind: 'file', path, isOptional: false })),
  });
}

/** Splits `html` before parsing it, so that only one recipe's DOM is in memory at a time. */
export function parseRecipeKeeperHtml(html: string): RecipeDocument | null {
  const recipeFragments = html.split(RECIPE_START_TAG).slice(1);
  return recipeFragments.length > 0
    ? createRecipeDocument('recipeKeeper', recipeFragments, mapRecipeHtml)
    : null;
}
