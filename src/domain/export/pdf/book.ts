import type { ImageSize } from '@domain/photos/image-encoder';
import type { Recipe } from '@domain/recipes/recipe';
import type { PageLayout } from '../printer';

/** The text of a book that is not the user's own. */
export interface BookLabels {
  /** The title of a book of all recipes. */
  collectionTitle: string;
  contents: string;
  ingredients: string;
  steps: string;
  notes: string;
  source: string;
  tags: string;
  missingPhoto: string;
  formatRecipeCount: (recipeCount: number) => string;
  formatServings: (servings: number) => string;
}

export interface Book {
  title: string;
  coverFileUri: string | null;
  recipes: readonly Recipe[];
  includesPhotos: boolean;
  pageLayout: PageLayout;
  labels: BookLabels;
}

export interface BookImage extends ImageSize {
  dataUri: string;
}

/** By fileUri. A photo that could not be read has no entry. */
export type BookImages = ReadonlyMap<string, BookImage>;
