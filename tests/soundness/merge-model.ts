import { appendMissing, findIdByName, omitItems, type CollectionModel } from './model';

function mergeTag(local: CollectionModel, backup: CollectionModel, backupTagId: string) {
  const tagId = findIdByName(local.tags, backup.tags[backupTagId].name) ?? backupTagId;
  local.tags[tagId] ??= backup.tags[backupTagId];
  return tagId;
}

function mergeRecipes(local: CollectionModel, backup: CollectionModel) {
  for (const [recipeId, recipe] of Object.entries(backup.recipes)) {
    if (recipeId in local.recipes) {
      const { photos } = local.recipes[recipeId];
      const fileUris = photos.map((photo) => photo.fileUri);
      photos.push(...recipe.photos.filter((photo) => !fileUris.includes(photo.fileUri)));
    } else {
      const tagIds = recipe.tagIds.map((tagId) => mergeTag(local, backup, tagId));
      local.recipes[recipeId] = { ...recipe, tagIds: appendMissing([], tagIds) };
    }
  }
}

function mergeCookbooks({ cookbooks }: CollectionModel, backup: CollectionModel, localRecipeIds: string[]) {
  for (const [cookbookId, cookbook] of Object.entries(backup.cookbooks)) {
    if (cookbookId in cookbooks) {
      cookbooks[cookbookId].recipeIds.push(...omitItems(cookbook.recipeIds, localRecipeIds));
    } else {
      let { name } = cookbook;
      for (let number = 2; findIdByName(cookbooks, name); number++) name = `${cookbook.name} (${number})`;
      cookbooks[cookbookId] = { ...cookbook, name };
    }
  }
}

function mergeMeals({ mealsByDate }: CollectionModel, backup: CollectionModel) {
  for (const [date, meals] of Object.entries(mealsByDate)) {
    const plannedIds = meals.map((meal) => meal.recipeId);
    meals.push(...backup.mealsByDate[date].filter((meal) => !plannedIds.includes(meal.recipeId)));
  }
}

/** Changes `local` as a restore of `backup` in the Merge mode must. */
export function mergeBackup(local: CollectionModel, backup: CollectionModel) {
  const localRecipeIds = Object.keys(local.recipes);
  mergeRecipes(local, backup);
  mergeCookbooks(local, backup, localRecipeIds);
  mergeMeals(local, backup);
}
