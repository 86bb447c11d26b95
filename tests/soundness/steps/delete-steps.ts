import { bulkDeleteRecipes, deleteRecipe } from '@application/recipes/delete-recipes';
import { indexes, indexLists, selectId, selectIds } from '../arbitraries';
import { clearCovers, omitItems, type CollectionModel } from '../model';
import { defineStep } from '../step';

function removeRecipes(collection: CollectionModel, recipeIds: string[]) {
  for (const recipeId of recipeIds) {
    clearCovers(collection, collection.recipes[recipeId].photos);
    delete collection.recipes[recipeId];
  }
  for (const cookbook of Object.values(collection.cookbooks)) {
    cookbook.recipeIds = omitItems(cookbook.recipeIds, recipeIds);
  }
  for (const [date, meals] of Object.entries(collection.mealsByDate)) {
    collection.mealsByDate[date] = meals.filter((meal) => !recipeIds.includes(meal.recipeId));
  }
}

export const deleteRecipeStep = defineStep({
  name: 'deleteRecipe',
  parameters: { recipeIndex: indexes },
  createOperation({ collection }, { recipeIndex }) {
    const recipeId = selectId(collection.recipes, recipeIndex);
    if (recipeId === undefined) return null;
    return {
      run: (context) => deleteRecipe(context, recipeId),
      updateCollection: (expected) => removeRecipes(expected, [recipeId]),
    };
  },
});

export const bulkDeleteStep = defineStep({
  name: 'bulkDelete',
  parameters: { recipeIndexes: indexLists },
  createOperation({ collection }, { recipeIndexes }) {
    const recipeIds = selectIds(collection.recipes, recipeIndexes);
    if (recipeIds.length === 0) return null;
    return {
      run: (context) => bulkDeleteRecipes(context, recipeIds),
      updateCollection: (expected) => removeRecipes(expected, recipeIds),
    };
  },
});
