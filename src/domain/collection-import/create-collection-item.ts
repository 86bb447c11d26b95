import { limitTitleLength } from '../import/limit-title';
import { getHostName, parseWebUrl } from '../import/web-url';
import {
  removeDuplicateTagNames,
  TAG_NAME_MAX_LENGTH,
  TAG_SEPARATOR,
  validateTagName,
} from '../tags/tag-name';
import { truncateText } from '../text/character-count';
import { collapseWhitespace } from '../text/normalize-text';
import { removeUnstorableCharacters } from '../text/storable-text';
import type { CollectionFormat, CollectionItem, PhotoSource } from './collection-item';
import { deriveIdFromContent, deriveIdFromSource } from './recipe-id';

const UNTITLED_RECIPE = 'Untitled recipe';

/** What a format's mapper reads. An empty text stands for a missing field. */
interface RecipeFields {
  /** Only for a recipe that this app exported. */
  id?: string;
  /** The recipe's id in the app that exported it. */
  sourceId: string;
  title: string;
  /** The result of parseServings. */
  yield: { servings: number | null; note: string | null };
  ingredients: string[];
  steps: string[];
  /** Paragraphs for the notes, such as the description. */
  paragraphs: string[];
  /** Fields that a recipe here does not have. Each becomes a line of the notes. */
  details: [label: string, text: string][];
  /** The first URL becomes the sourceUrl, and the other texts go into the notes. */
  sources: string[];
  categories: string[];
  createdAt?: string;
  photoSources: PhotoSource[];
}

/** Splits `categories` at each TAG_SEPARATOR and shortens the names that are too long. */
function convertCategoriesToTagNames(categories: string[]): string[] {
  const names = categories
    .flatMap((category) => removeUnstorableCharacters(category).split(TAG_SEPARATOR))
    .map((name) => truncateText(collapseWhitespace(name).normalize('NFC'), TAG_NAME_MAX_LENGTH))
    .map(validateTagName)
    .flatMap((result) => (result.status === 'ok' ? result.value : []));
  return removeDuplicateTagNames(names);
}

function splitSources(sources: string[]): { sourceUrl: string | null; sourceText: string } {
  const sourceUrl = sources.map(parseWebUrl).find(Boolean) ?? null;
  const repeatsUrl = (text: string): boolean =>
    sourceUrl !== null &&
    (parseWebUrl(text) === sourceUrl || text.toLowerCase().replace(/^www\./, '') === getHostName(sourceUrl));
  const texts = sources.map(collapseWhitespace).filter((text) => text !== '' && !repeatsUrl(text));
  return { sourceUrl, sourceText: texts.join(', ') };
}

function formatNotes(fields: RecipeFields, sourceText: string): string {
  const detailLines = [...fields.details, ['Source', sourceText] as const]
    .filter(([, text]) => text.trim() !== '')
    .map(([label, text]) => (label === '' ? text.trim() : `${label}: ${text.trim()}`));
  return [...fields.paragraphs, [fields.yield.note ?? '', ...detailLines].join('\n')]
    .map((paragraph) => paragraph.replace(/\r\n?/g, '\n').trim())
    .filter(Boolean)
    .join('\n\n');
}

export function createCollectionItem(format: CollectionFormat, fields: RecipeFields): CollectionItem {
  const { sourceUrl, sourceText } = splitSources(fields.sources);
  const content = limitTitleLength({
    title: collapseWhitespace(removeUnstorableCharacters(fields.title)) || UNTITLED_RECIPE,
    servings: fields.yield.servings,
    ingredients: fields.ingredients.map(removeUnstorableCharacters),
    steps: fields.steps.map(removeUnstorableCharacters),
    notes: removeUnstorableCharacters(formatNotes(fields, sourceText)),
    sourceUrl,
  });
  const id =
    fields.id ??
    (fields.sourceId === '' ? deriveIdFromContent(content) : deriveIdFromSource(format, fields.sourceId));
  return {
    recipe: {
      ...content,
      id,
      tagNames: convertCategoriesToTagNames(fields.categories),
      createdAt: fields.createdAt,
    },
    photoSources: fields.photoSources,
  };
}
