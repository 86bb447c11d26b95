import { v5 as createNameBasedUuid } from 'uuid';
import type { ImportedRecipe } from '../import/imported-recipe';
import type { CollectionFormat } from './collection-item';

// Changing the namespace or the hashed values makes earlier imports arrive a second time.
const NAMESPACE = '6f1d0c52-8a47-4b0e-9c35-d27e5b94a1f8';

export function deriveIdFromSource(format: CollectionFormat, sourceId: string): string {
  return createNameBasedUuid(JSON.stringify([format, sourceId]), NAMESPACE);
}

/** Ignores what saving a file again can change: Unicode normalization, space and apostrophe styles. */
export function deriveIdFromContent(recipe: ImportedRecipe): string {
  const { title, servings, ingredients, steps, notes, sourceUrl } = recipe;
  const content = JSON.stringify([title, servings, ingredients, steps, notes, sourceUrl]);
  return createNameBasedUuid(content.normalize('NFKC').replaceAll('’', "'"), NAMESPACE);
}
