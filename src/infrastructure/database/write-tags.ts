import type { RandomSource } from '@domain/device/random-source';
import type { SqlConnection } from '@domain/device/sql-connection';
import type { Tag } from '@domain/tags/tag';
import { removeDuplicateTagNames } from '@domain/tags/tag-name';
import { createNameKey, createSearchText } from '@domain/text/normalize-text';
import { insertRows } from './sql';

export function toTagRow({ id, name }: Tag): Record<string, string> {
  return { id, name, name_key: createNameKey(name), search_text: createSearchText(name) };
}

/** Creates a tag for each of `tagNames` that no tag has yet. */
export function insertMissingTags(
  connection: SqlConnection,
  random: RandomSource,
  tagNames: readonly string[],
): Promise<void> {
  const rows = removeDuplicateTagNames(tagNames).map((name) => toTagRow({ id: random.createUuid(), name }));
  return insertRows(connection, 'tags', rows, 'ON CONFLICT (name_key) DO NOTHING');
}

/** Links each recipe, in order, to the existing tag of each name. A link that exists is skipped. */
export async function linkTagsByName(
  connection: SqlConnection,
  recipes: readonly { id: string; tagNames: readonly string[] }[],
): Promise<void> {
  const links = recipes.flatMap(({ id, tagNames }) => tagNames.map((name) => [id, createNameKey(name)]));
  await connection.runAsync(
    `INSERT OR IGNORE INTO recipe_tags (recipe_id, tag_id)
     SELECT recipes.id, tags.id FROM json_each(?) AS link
     CROSS JOIN recipes ON recipes.id = link.value ->> 0
     CROSS JOIN tags ON tags.name_key = link.value ->> 1
     ORDER BY link.key`,
    [JSON.stringify(links)],
  );
}

export function deleteUnusedTags(connection: SqlConnection): Promise<void> {
  return connection.execAsync(
    'DELETE FROM tags WHERE NOT EXISTS (SELECT 1 FROM recipe_tags WHERE tag_id = tags.id)',
  );
}
