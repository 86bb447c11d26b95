import type { Recipe } from '../recipes/recipe';
import type { Settings } from '../settings/settings';

export interface CookbookRecord {
  id: string;
  name: string;
  /** The fileUri of a recipe photo or of a gallery cover. */
  coverPhotoUri: string | null;
  createdAt: string;
}

export interface CookbookEntryRecord {
  cookbookId: string;
  recipeId: string;
  position: number;
}

export interface MealPlanEntryRecord {
  id: string;
  date: string;
  recipeId: string;
  position: number;
}

/** The content of a JSON export or a backup. It excludes the entitlement, so no file can grant one. */
export interface Collection {
  exportedAt: string;
  recipes: Recipe[];
  cookbooks: CookbookRecord[];
  cookbookEntries: CookbookEntryRecord[];
  mealPlanEntries: MealPlanEntryRecord[];
  settings: Pick<Settings, 'unitSystem' | 'weekStartsOn'>;
}

export interface CollectionCounts {
  recipeCount: number;
  photoCount: number;
  cookbookCount: number;
  mealPlanEntryCount: number;
}

export function countCollection(
  collection: Pick<Collection, 'recipes' | 'cookbooks' | 'mealPlanEntries'>,
): CollectionCounts {
  return {
    recipeCount: collection.recipes.length,
    photoCount: collection.recipes.reduce((sum, recipe) => sum + recipe.photos.length, 0),
    cookbookCount: collection.cookbooks.length,
    mealPlanEntryCount: collection.mealPlanEntries.length,
  };
}

/** Photos and planned meals cannot exist without a recipe. */
export function isCollectionEmpty(counts: CollectionCounts): boolean {
  return counts.recipeCount === 0 && counts.cookbookCount === 0;
}

/** Returns the fileUri of each photo and cover, once. */
export function listFileUris({ recipes, cookbooks }: Collection): string[] {
  const photoUris = recipes.flatMap((recipe) => recipe.photos.map((photo) => photo.fileUri));
  const coverUris = cookbooks.flatMap((cookbook) => cookbook.coverPhotoUri ?? []);
  return [...new Set([...photoUris, ...coverUris])];
}

/** Replaces the fileUri of each photo and cover. A null from `mapFileUri` removes that photo or cover. */
export function mapFileUris(
  collection: Collection,
  mapFileUri: (fileUri: string) => string | null,
): Collection {
  return {
    ...collection,
    recipes: collection.recipes.map((recipe) => ({
      ...recipe,
      photos: recipe.photos.flatMap((photo) => {
        const fileUri = mapFileUri(photo.fileUri);
        return fileUri === null ? [] : { ...photo, fileUri };
      }),
    })),
    cookbooks: collection.cookbooks.map((cookbook) => ({
      ...cookbook,
      coverPhotoUri: cookbook.coverPhotoUri === null ? null : mapFileUri(cookbook.coverPhotoUri),
    })),
  };
}
