import { isSchemaNode } from '@domain/import/web/schema-node';
import { readText } from '@domain/import/web/schema-text';
import { z } from 'zod';
import type { CollectionItem, FailedItem, PhotoSource } from '../collection-item';

/** Apps write an empty field as null, or leave it out. */
export const textField = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? ''));

export function createListField<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

export function createCorruptItem(value: unknown): FailedItem {
  const title = isSchemaNode(value) ? readText(value.name, value.title) : '';
  return { title, failure: { kind: 'recipeCorrupt' } };
}

/** A field of another type than `schema` expects fails the recipe, because dropping it would lose text. */
export function createJsonMapper<Fields>(
  schema: z.ZodType<Fields>,
  mapFields: (fields: Fields) => CollectionItem,
): (value: unknown) => CollectionItem {
  return (value) => {
    const result = schema.safeParse(value);
    return result.success ? mapFields(result.data) : createCorruptItem(value);
  };
}

export function createBase64Sources(images: string[]): PhotoSource[] {
  return images.filter(Boolean).map((data) => ({ kind: 'base64', data }));
}
