import type { RandomSource } from '../device/random-source';
import type { ImportedRecipe } from '../import/imported-recipe';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line';
import type { RecipeRecord } from './recipe-repository';

type RecipeContent = ImportedRecipe &
  Pick<RecipeRecord, 'sourceKind' | 'tagNames' | 'photos'> &
  Partial<Pick<RecipeRecord, 'id' | 'createdAt' | 'updatedAt'>>;

/** Parses the ingredient lines of valid `content`, and fills in a new id and the current time. */
export function createRecipeRecord(content: RecipeContent, random: RandomSource): RecipeRecord {
  const now = new Date().toISOString();
  return {
    id: content.id ?? random.createUuid(),
    title: content.title,
    servings: content.servings,
    ingredients: content.ingredients.map((rawText) => ({
      id: random.createUuid(),
      rawText,
      ...parseIngredientLine(rawText),
    })),
    steps: content.steps,
    notes: content.notes,
    sourceUrl: content.sourceUrl,
    sourceKind: content.sourceKind,
    photos: content.photos,
    tagNames: content.tagNames,
    createdAt: content.createdAt ?? now,
    updatedAt: content.updatedAt ?? now,
  };
}
