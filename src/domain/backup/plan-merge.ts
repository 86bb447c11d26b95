import { COOKBOOK_NAME_MAX_LENGTH } from '../cookbooks/cookbook';
import type { Photo } from '../photos/photo';
import type { Recipe } from '../recipes/recipe';
import type { Tag } from '../tags/tag';
import { truncateText } from '../text/character-count';
import { createNameKey } from '../text/normalize-text';
import {
  countCollection,
  type Collection,
  type CollectionCounts,
  type CookbookEntryRecord,
  type CookbookRecord,
  type MealPlanEntryRecord,
} from './collection';

export interface PhotoRecord extends Photo {
  recipeId: string;
  position: number;
}

export type OrganizationRecords = Pick<Collection, 'cookbooks' | 'cookbookEntries' | 'mealPlanEntries'>;

/** The part of the stored collection that decides what a merge adds. */
export interface LocalIndex extends OrganizationRecords {
  recipeIds: ReadonlySet<string>;
  photos: Pick<PhotoRecord, 'id' | 'fileUri' | 'recipeId' | 'position'>[];
  tags: Tag[];
}

/** The records to insert. A merge never changes or deletes a local record. */
export interface MergePlan extends OrganizationRecords {
  tags: Tag[];
  recipes: Recipe[];
  /** The photos that local recipes gain. */
  appendedPhotos: PhotoRecord[];
}

export interface MergeReport {
  added: CollectionCounts;
  skipped: CollectionCounts;
}

/**
 * Numbers `newItems` consecutively after the local items of the same list, if it has any. Adding an
 * offset instead would make positions grow exponentially between devices that merge into each other.
 */
function appendPositions<Item extends { position: number }, NewItem extends Item>(
  localItems: readonly Item[],
  newItems: readonly NewItem[],
  getListKey: (item: Item) => string,
): NewItem[] {
  const nextPositions = new Map<string, number>();
  for (const item of localItems) {
    const listKey = getListKey(item);
    nextPositions.set(listKey, Math.max(nextPositions.get(listKey) ?? 0, item.position + 1));
  }
  const appendedItems = newItems.map((item) => ({ ...item }));
  for (const item of [...appendedItems].sort((first, second) => first.position - second.position)) {
    const listKey = getListKey(item);
    const nextPosition = nextPositions.get(listKey);
    if (nextPosition === undefined) continue;
    item.position = nextPosition;
    nextPositions.set(listKey, nextPosition + 1);
  }
  return appendedItems;
}

/** Maps each tag to the local tag of that name, or else of that id, which the user has renamed. */
function resolveTags(
  localTags: readonly Tag[],
  recipes: readonly Recipe[],
): Pick<MergePlan, 'tags' | 'recipes'> {
  const tagsByNameKey = new Map(localTags.map((tag) => [createNameKey(tag.name), tag]));
  const tagsById = new Map(localTags.map((tag) => [tag.id, tag]));
  const newTags: Tag[] = [];

  function resolveTag(tag: Tag): Tag {
    const nameKey = createNameKey(tag.name);
    const knownTag = tagsByNameKey.get(nameKey) ?? tagsById.get(tag.id);
    if (knownTag !== undefined) return knownTag;
    tagsByNameKey.set(nameKey, tag);
    tagsById.set(tag.id, tag);
    newTags.push(tag);
    return tag;
  }

  const resolvedRecipes = recipes.map((recipe) => ({ ...recipe, tags: recipe.tags.map(resolveTag) }));
  return { tags: newTags, recipes: resolvedRecipes };
}

function planRecipes(
  local: LocalIndex,
  incoming: Collection,
): Pick<MergePlan, 'tags' | 'recipes' | 'appendedPhotos'> {
  const photoIds = new Set(local.photos.map((photo) => photo.id));
  const fileUris = new Set(local.photos.map((photo) => photo.fileUri));
  const newRecipes: Recipe[] = [];
  const newPhotos: PhotoRecord[] = [];
  for (const recipe of incoming.recipes) {
    const photos = recipe.photos.filter((photo) => !photoIds.has(photo.id) && !fileUris.has(photo.fileUri));
    if (local.recipeIds.has(recipe.id)) {
      newPhotos.push(...photos.map((photo, position) => ({ ...photo, recipeId: recipe.id, position })));
    } else {
      newRecipes.push({ ...recipe, photos });
    }
  }
  return {
    ...resolveTags(local.tags, newRecipes),
    appendedPhotos: appendPositions(local.photos, newPhotos, (photo) => photo.recipeId),
  };
}

function findUnusedName(name: string, usedNameKeys: ReadonlySet<string>): string {
  let candidateName = name;
  for (let copyNumber = 2; usedNameKeys.has(createNameKey(candidateName)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidateName = truncateText(name, COOKBOOK_NAME_MAX_LENGTH - suffix.length) + suffix;
  }
  return candidateName;
}

function planCookbooks(local: LocalIndex, incoming: Collection): CookbookRecord[] {
  const cookbookIds = new Set(local.cookbooks.map((cookbook) => cookbook.id));
  const usedNameKeys = new Set(local.cookbooks.map((cookbook) => createNameKey(cookbook.name)));
  return incoming.cookbooks
    .filter((cookbook) => !cookbookIds.has(cookbook.id))
    .map((cookbook) => {
      const name = findUnusedName(cookbook.name, usedNameKeys);
      usedNameKeys.add(createNameKey(name));
      return { ...cookbook, name };
    });
}

/** Where both the cookbook and the recipe are local, the local membership stands. */
function planCookbookEntries(local: LocalIndex, incoming: Collection): CookbookEntryRecord[] {
  const cookbookIds = new Set(local.cookbooks.map((cookbook) => cookbook.id));
  const newEntries = incoming.cookbookEntries.filter(
    (entry) => !cookbookIds.has(entry.cookbookId) || !local.recipeIds.has(entry.recipeId),
  );
  return appendPositions(local.cookbookEntries, newEntries, (entry) => entry.cookbookId);
}

function planMealPlanEntries(local: LocalIndex, incoming: Collection): MealPlanEntryRecord[] {
  const createMealKey = (entry: MealPlanEntryRecord): string => `${entry.date} ${entry.recipeId}`;
  const entryIds = new Set(local.mealPlanEntries.map((entry) => entry.id));
  const mealKeys = new Set(local.mealPlanEntries.map(createMealKey));
  const newEntries = incoming.mealPlanEntries.filter(
    (entry) => !entryIds.has(entry.id) && !mealKeys.has(createMealKey(entry)),
  );
  return appendPositions(local.mealPlanEntries, newEntries, (entry) => entry.date);
}

/** With an empty `local`, the plan holds `incoming` unchanged. */
export function planMerge(local: LocalIndex, incoming: Collection): MergePlan {
  return {
    ...planRecipes(local, incoming),
    cookbooks: planCookbooks(local, incoming),
    cookbookEntries: planCookbookEntries(local, incoming),
    mealPlanEntries: planMealPlanEntries(local, incoming),
  };
}

export function createMergeReport(incoming: Collection, plan: MergePlan): MergeReport {
  const total = countCollection(incoming);
  const planned = countCollection(plan);
  const added = { ...planned, photoCount: planned.photoCount + plan.appendedPhotos.length };
  const skipped = {
    recipeCount: total.recipeCount - added.recipeCount,
    photoCount: total.photoCount - added.photoCount,
    cookbookCount: total.cookbookCount - added.cookbookCount,
    mealPlanEntryCount: total.mealPlanEntryCount - added.mealPlanEntryCount,
  };
  return { added, skipped };
}
