/** `label` is the content of the fake image, so equal labels mean equal pictures. */
export interface PhotoModel {
  fileUri: string;
  label: string;
}

interface RecipeText {
  title: string;
  ingredients: string[];
  /** Differs between any two edits. */
  notes: string;
}

/** Ids and file names are the app's choice, so a step copies new ones from the actual collection. */
export interface CollectionModel {
  recipes: Record<string, RecipeText & { tagIds: string[]; photos: PhotoModel[] }>;
  tags: Record<string, { name: string }>;
  cookbooks: Record<string, { name: string; cover: PhotoModel | null; recipeIds: string[] }>;
  mealsByDate: Record<string, { id: string; recipeId: string }[]>;
}

export interface DraftContent extends RecipeText {
  tagNames: string[];
  photoLabels: string[];
}

export interface DraftModel {
  recipeId: string;
  /** The recipe as it was when the draft started, or null for a new recipe. */
  baseContent: DraftContent | null;
  content: DraftContent;
}

export interface Model {
  collection: CollectionModel;
  draft: DraftModel | null;
  /** The last draft that is known to be persisted, then each later one whose write had a fault. */
  draftVersions: (DraftModel | null)[];
  backups: { bytes: Uint8Array; collection: CollectionModel }[];
  stepCount: number;
}

export const PLAN_DATES = ['2026-12-31', '2027-01-01'];

export function createModel(): Model {
  const mealsByDate = Object.fromEntries(PLAN_DATES.map((date) => [date, []]));
  return {
    collection: { recipes: {}, tags: {}, cookbooks: {}, mealsByDate },
    draft: null,
    draftVersions: [null],
    backups: [],
    stepCount: 0,
  };
}

export function cloneValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export function appendMissing(items: string[], addedItems: string[]) {
  return [...new Set([...items, ...addedItems])];
}

export function omitItems(items: string[], omittedItems: string[]) {
  return items.filter((item) => !omittedItems.includes(item));
}

export function findNewId(expectedRecords: object, actualRecords: object) {
  return Object.keys(actualRecords).find((id) => !(id in expectedRecords));
}

export function findIdByName(records: Record<string, { name: string }>, name: string) {
  return Object.keys(records).find((id) => records[id].name.toUpperCase() === name.toUpperCase());
}

/** Returns the tag id for each of `names`, and adds the tags that `expected` lacks. */
export function resolveTagIds(expected: CollectionModel, actual: CollectionModel, names: string[]) {
  const tagIds = names.map((name) => {
    const tagId = findIdByName(expected.tags, name) ?? findIdByName(actual.tags, name);
    expected.tags[tagId] ??= { name };
    return tagId;
  });
  return appendMissing([], tagIds);
}

export function deleteUnusedTags({ recipes, tags }: CollectionModel) {
  const usedIds = Object.values(recipes).flatMap((recipe) => recipe.tagIds);
  for (const tagId of omitItems(Object.keys(tags), usedIds)) delete tags[tagId];
}

export function clearCovers({ cookbooks }: CollectionModel, deletedPhotos: PhotoModel[]) {
  for (const cookbook of Object.values(cookbooks)) {
    if (deletedPhotos.some((photo) => photo.fileUri === cookbook.cover?.fileUri)) cookbook.cover = null;
  }
}

/** Returns the recipe as the editor shows it, or null if it does not exist. */
export function getRecipeContent({ recipes, tags }: CollectionModel, recipeId: string): DraftContent | null {
  if (!(recipeId in recipes)) return null;
  const { title, ingredients, notes, tagIds, photos } = recipes[recipeId];
  const tagNames = tagIds.map((tagId) => tags[tagId].name);
  return { title, ingredients, notes, tagNames, photoLabels: photos.map((photo) => photo.label) };
}
