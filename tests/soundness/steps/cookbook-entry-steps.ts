import {
  addRecipesToCookbook,
  moveRecipesToCookbook,
  removeRecipeFromCookbook,
  reorderCookbookRecipe,
} from '@application/cookbooks/edit-cookbook-recipes';
import fc from 'fast-check';
import { indexes, indexLists, selectId, selectIds, selectItem } from '../arbitraries';
import { appendMissing, omitItems, type CollectionModel } from '../model';
import { defineStep } from '../step';

function selectEntry({ cookbooks }: CollectionModel, entryIndex: number) {
  const entries = Object.entries(cookbooks).flatMap(([cookbookId, { recipeIds }]) =>
    recipeIds.map((recipeId) => ({ cookbookId, recipeId, otherIds: omitItems(recipeIds, [recipeId]) })),
  );
  return selectItem(entries, entryIndex);
}

const addToCookbookStep = defineStep({
  name: 'addToCookbook',
  parameters: { cookbookIndex: indexes, recipeIndexes: indexLists, isMove: fc.boolean() },
  maxCallCount: 4,
  createOperation({ collection }, { cookbookIndex, recipeIndexes, isMove }) {
    const cookbookId = selectId(collection.cookbooks, cookbookIndex);
    if (cookbookId === undefined) return null;
    const recipeIds = selectIds(collection.recipes, recipeIndexes);
    const addRecipes = isMove ? moveRecipesToCookbook : addRecipesToCookbook;
    return {
      run: (context) => addRecipes(context, cookbookId, recipeIds),
      updateCollection({ cookbooks }) {
        for (const [id, cookbook] of Object.entries(cookbooks)) {
          if (id === cookbookId) cookbook.recipeIds = appendMissing(cookbook.recipeIds, recipeIds);
          else if (isMove) cookbook.recipeIds = omitItems(cookbook.recipeIds, recipeIds);
        }
      },
    };
  },
});

const removeFromCookbookStep = defineStep({
  name: 'removeFromCookbook',
  parameters: { entryIndex: indexes },
  maxCallCount: 2,
  createOperation({ collection }, { entryIndex }) {
    const entry = selectEntry(collection, entryIndex);
    if (entry === undefined) return null;
    return {
      run: (context) => removeRecipeFromCookbook(context, entry.cookbookId, entry.recipeId),
      updateCollection: ({ cookbooks }) => (cookbooks[entry.cookbookId].recipeIds = entry.otherIds),
    };
  },
});

const reorderCookbookStep = defineStep({
  name: 'reorderCookbook',
  parameters: { entryIndex: indexes, targetIndex: indexes },
  maxCallCount: 4,
  createOperation({ collection }, { entryIndex, targetIndex }) {
    const entry = selectEntry(collection, entryIndex);
    if (entry === undefined) return null;
    const { cookbookId, recipeId, otherIds } = entry;
    const index = targetIndex % (otherIds.length + 1);
    return {
      run: (context) => reorderCookbookRecipe(context, cookbookId, recipeId, index),
      updateCollection({ cookbooks }) {
        cookbooks[cookbookId].recipeIds = [...otherIds.slice(0, index), recipeId, ...otherIds.slice(index)];
      },
    };
  },
});

export const COOKBOOK_ENTRY_STEPS = [addToCookbookStep, removeFromCookbookStep, reorderCookbookStep];
