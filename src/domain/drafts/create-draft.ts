import type { RandomSource } from '../device/random-source';
import type { ImportedRecipe } from '../import/imported-recipe';
import { formatFraction } from '../ingredients/format-fraction';
import type { Photo } from '../photos/photo';
import type { Recipe, SourceKind } from '../recipes/recipe';
import { serializeContent } from './draft-content';
import type { DraftFields, DraftRow, RecipeDraft } from './recipe-draft';

export interface NewDraftOptions {
  sourceKind: SourceKind;
  recipe?: ImportedRecipe;
  /** Stored photos that no recipe references. */
  photos?: Photo[];
}

const EMPTY_RECIPE: ImportedRecipe = {
  title: '',
  servings: null,
  ingredients: [],
  steps: [],
  notes: '',
  sourceUrl: null,
};

/** An empty list gets one blank row to type in. */
export function createRows(texts: readonly string[]): DraftRow[] {
  return (texts.length === 0 ? [''] : texts).map((text, index) => ({ key: `initial-${index}`, text }));
}

function createFields(recipe: ImportedRecipe, photos: Photo[] = [], tagNames: string[] = []): DraftFields {
  return {
    title: recipe.title,
    servingsText: recipe.servings === null ? '' : formatFraction(recipe.servings),
    ingredients: createRows(recipe.ingredients),
    steps: createRows(recipe.steps),
    notes: recipe.notes,
    sourceUrlText: recipe.sourceUrl ?? '',
    tagNames,
    pendingTagText: '',
    photos,
  };
}

function createEditFields(recipe: Recipe): DraftFields {
  const ingredients = recipe.ingredients.map((line) => line.rawText);
  const tagNames = recipe.tags.map((tag) => tag.name);
  return createFields({ ...recipe, ingredients }, recipe.photos, tagNames);
}

/** Returns a draft that saves `fields` as a recipe with a new id. */
export function createDraftFromFields(
  fields: DraftFields,
  sourceKind: SourceKind,
  random: RandomSource,
): RecipeDraft {
  const baseContent = serializeContent(createFields(EMPTY_RECIPE));
  return {
    ...fields,
    id: random.createUuid(),
    recipeId: random.createUuid(),
    sourceKind,
    baseUpdatedAt: null,
    baseContent,
    isDirty: serializeContent(fields) !== baseContent,
  };
}

export function createNewDraft(
  { sourceKind, recipe = EMPTY_RECIPE, photos }: NewDraftOptions,
  random: RandomSource,
): RecipeDraft {
  return createDraftFromFields(createFields(recipe, photos), sourceKind, random);
}

export function createEditDraft(recipe: Recipe, random: RandomSource): RecipeDraft {
  const fields = createEditFields(recipe);
  return {
    ...fields,
    id: random.createUuid(),
    recipeId: recipe.id,
    sourceKind: recipe.sourceKind,
    baseUpdatedAt: recipe.updatedAt,
    baseContent: serializeContent(fields),
    isDirty: false,
  };
}

/**
 * True when `storedRecipe`, the recipe that now has the draft's recipeId, is not what the draft started
 * from. The content is compared too, because a tag change does not set updatedAt.
 */
export function isDraftStale(draft: RecipeDraft, storedRecipe: Recipe | null): boolean {
  if (storedRecipe === null) return draft.baseUpdatedAt !== null;
  return (
    storedRecipe.updatedAt !== draft.baseUpdatedAt ||
    serializeContent(createEditFields(storedRecipe)) !== draft.baseContent
  );
}
