import { z } from 'zod';
import type { Collection } from '../backup/collection';
import { COOKBOOK_NAME_MAX_LENGTH } from '../cookbooks/cookbook';
import { UNIT_SYSTEMS } from '../ingredients/unit-system';
import { PHOTO_DIRECTORY } from '../photos/photo';
import { RECIPE_TITLE_MAX_LENGTH, SERVINGS_MAX, SERVINGS_MIN, SOURCE_KINDS } from '../recipes/recipe';
import { TAG_NAME_MAX_LENGTH } from '../tags/tag-name';
import { countCharacters } from '../text/character-count';
import { removeUnstorableCharacters } from '../text/storable-text';

// These schemas must accept every value that the app can store, or a backup could not be restored.

const textSchema = z.string().overwrite(removeUnstorableCharacters);

function createNameSchema(maxLength: number): z.ZodString {
  return textSchema.refine((name) => name !== '' && countCharacters(name) <= maxLength);
}

const idSchema = textSchema.min(1);

/**
 * Converts to UTC, because the library sorts timestamps as text. z.iso.datetime would refuse the
 * six-digit years that toISOString can write.
 */
const timestampSchema = z
  .string()
  .regex(/^[+-]?\d{4,6}-\d\d-\d\d/)
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());

/** The file name has no separator, dot or escape, so the path cannot leave the photo directory. */
const fileUriSchema = z.string().regex(new RegExp(`^${PHOTO_DIRECTORY}[\\w-]{1,100}\\.jpg$`));

/** Leaves room to append entries whose positions are still safe integers. */
const MAX_POSITION = 1_000_000_000;
const positionSchema = z.int().overwrite((position) => Math.min(position, MAX_POSITION));

const ingredientLineSchema = z.object({
  id: idSchema,
  rawText: textSchema,
  quantity: z.number().nullable(),
  quantityMax: z.number().nullable(),
  unit: textSchema.nullable(),
  item: textSchema,
  parsed: z.boolean(),
});

const photoSchema = z.object({
  id: idSchema,
  fileUri: fileUriSchema,
  isSource: z.boolean(),
  width: z.int().positive(),
  height: z.int().positive(),
});

export const recipeSchema = z.object({
  id: idSchema,
  title: createNameSchema(RECIPE_TITLE_MAX_LENGTH),
  servings: z.number().min(SERVINGS_MIN).max(SERVINGS_MAX).nullable(),
  steps: z.array(textSchema),
  notes: textSchema,
  sourceUrl: textSchema.nullable(),
  sourceKind: z.enum(SOURCE_KINDS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ingredients: z.array(ingredientLineSchema),
  photos: z.array(photoSchema),
  tags: z.array(z.object({ id: idSchema, name: createNameSchema(TAG_NAME_MAX_LENGTH) })),
});

const cookbookSchema = z.object({
  id: idSchema,
  name: createNameSchema(COOKBOOK_NAME_MAX_LENGTH),
  coverPhotoUri: fileUriSchema.nullable(),
  createdAt: timestampSchema,
});

/** Unknown keys are dropped. The caller validates the recipes with recipeSchema, in batches. */
export const collectionSchema = z.object({
  exportedAt: timestampSchema,
  recipes: z.array(z.unknown()),
  cookbooks: z.array(cookbookSchema),
  cookbookEntries: z.array(z.object({ cookbookId: idSchema, recipeId: idSchema, position: positionSchema })),
  mealPlanEntries: z.array(
    z.object({ id: idSchema, date: z.iso.date(), recipeId: idSchema, position: positionSchema }),
  ),
  settings: z.object({ unitSystem: z.enum(UNIT_SYSTEMS), weekStartsOn: z.literal('monday') }),
}) satisfies z.ZodType<Omit<Collection, 'recipes'>>;
