import type { CollectionRecipe } from '@domain/collection-import/collection-item';
import { deriveIdFromContent } from '@domain/collection-import/recipe-id';
import type { SkippedRecipe } from './import-job';

/** Returns why `recipe` is skipped, or else the recipe under an id that is still free. */
export type DuplicateResolver = (recipe: CollectionRecipe) => CollectionRecipe | SkippedRecipe;

export function createDuplicateResolver(libraryIds: ReadonlySet<string>): DuplicateResolver {
  const recipesById = new Map<string, CollectionRecipe>();

  /** A recipe that was copied and then changed can still have the source id of its original. */
  function resolveId(recipe: CollectionRecipe): string {
    const earlierRecipe = recipesById.get(recipe.id);
    if (earlierRecipe === undefined) return recipe.id;
    const contentId = deriveIdFromContent(recipe);
    return contentId === deriveIdFromContent(earlierRecipe) ? recipe.id : contentId;
  }

  return (recipe) => {
    const id = resolveId(recipe);
    const isRepeated = recipesById.has(id);
    recipesById.set(id, recipe);
    if (libraryIds.has(id)) return { title: recipe.title, reason: 'alreadyInLibrary' };
    return isRepeated ? { title: recipe.title, reason: 'repeatedInFile' } : { ...recipe, id };
  };
}
