import type { RecipeFilter } from '../recipes/recipe-query';
import type { CountedTag } from './tag';

/** Lists put the most used tag first. A tag is deleted when its last recipe loses it. */
export interface TagRepository {
  /** Counts only the recipes that match `filter`. */
  listTags(filter: RecipeFilter): Promise<CountedTag[]>;
  /** Counts only the recipes in `recipeIds`. */
  listTagsOfRecipes(recipeIds: readonly string[]): Promise<CountedTag[]>;
  addTags(recipeIds: readonly string[], tagNames: readonly string[]): Promise<void>;
  removeTags(recipeIds: readonly string[], tagIds: readonly string[]): Promise<void>;
  /** Merges the tag into the other tag that already has `name`, if there is one. */
  renameTag(tagId: string, name: string): Promise<void>;
  deleteTag(tagId: string): Promise<void>;
}
