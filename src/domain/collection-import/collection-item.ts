import type { Failure } from '../failure';
import type { ImportedRecipe } from '../import/imported-recipe';

export const ENTRY_MAX_MEGABYTES = 100;
export const ENTRY_MAX_BYTE_COUNT = ENTRY_MAX_MEGABYTES * 1024 * 1024;

export const COLLECTION_FORMATS = [
  'paprika',
  'mela',
  'recipeKeeper',
  'crouton',
  'schemaOrg',
  'csv',
  'keepspoon',
] as const;
export type CollectionFormat = (typeof COLLECTION_FORMATS)[number];

export type PhotoSource =
  | { kind: 'base64'; data: string }
  /** `path` is relative to the recipe's file. An optional file is one that the recipe does not name. */
  | { kind: 'file'; path: string; isOptional: boolean };

export interface CollectionRecipe extends ImportedRecipe {
  /** The same for each import of this recipe. */
  id: string;
  tagNames: string[];
  createdAt: string | undefined;
}

export interface FailedItem {
  /** Empty when it could not be read. */
  title: string;
  failure: Failure;
}

export type CollectionItem = { recipe: CollectionRecipe; photoSources: PhotoSource[] } | FailedItem;

export interface RecipeDocument {
  format: Exclude<CollectionFormat, 'keepspoon'>;
  /** One per recipe. Mapping is the slow part, so the caller can yield between calls. */
  itemReaders: (() => CollectionItem)[];
}

export function createRecipeDocument<Source>(
  format: RecipeDocument['format'],
  sources: Source[],
  mapSource: (source: Source) => CollectionItem,
): RecipeDocument {
  function readItem(source: Source): CollectionItem {
    try {
      return mapSource(source);
    } catch {
      // An error in one recipe must not stop the others.
      return { title: '', failure: { kind: 'recipeCorrupt' } };
    }
  }
  return { format, itemReaders: sources.map((source) => () => readItem(source)) };
}
