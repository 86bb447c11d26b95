import type { Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';

interface PrintedPhotos {
  /** Illustrates the recipe, beside or below its title. */
  headerPhoto: Photo | undefined;
  /** Replace text that the user has not transcribed, so they print also in a book without photos. */
  sourcePhotos: Photo[];
}

export function selectPrintedPhotos(recipe: Recipe, includesPhotos: boolean): PrintedPhotos {
  const isTranscribed = recipe.ingredients.length > 0 && recipe.steps.length > 0;
  const replacesText = (photo: Photo): boolean => photo.isSource && !isTranscribed;
  return {
    headerPhoto: includesPhotos ? recipe.photos.find((photo) => !replacesText(photo)) : undefined,
    sourcePhotos: recipe.photos.filter(replacesText),
  };
}
