import { createCookbook, deleteCookbook, renameCookbook } from '@application/cookbooks/edit-cookbook';
import { importCookbookCover, setCookbookCover } from '@application/cookbooks/edit-cookbook-cover';
import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import { cookbookNames, indexes, indexLists, selectId, selectIds, selectItem } from '../arbitraries';
import { findIdByName, findNewId } from '../model';
import { defineStep } from '../step';

export const createCookbookStep = defineStep({
  name: 'createCookbook',
  parameters: { name: cookbookNames, recipeIndexes: indexLists },
  createOperation({ collection }, { name, recipeIndexes }) {
    const recipeIds = selectIds(collection.recipes, recipeIndexes);
    return {
      run: (context) => createCookbook(context, name, recipeIds),
      expectedFailure: findIdByName(collection.cookbooks, name) ? 'cookbookNameTaken' : undefined,
      updateCollection({ cookbooks }, actual) {
        cookbooks[findNewId(cookbooks, actual.cookbooks)] = { name, cover: null, recipeIds };
      },
    };
  },
});

const renameCookbookStep = defineStep({
  name: 'renameCookbook',
  parameters: { cookbookIndex: indexes, name: cookbookNames },
  maxCallCount: 4,
  createOperation({ collection }, { cookbookIndex, name }) {
    const cookbookId = selectId(collection.cookbooks, cookbookIndex);
    if (cookbookId === undefined) return null;
    const isNameTaken = (findIdByName(collection.cookbooks, name) ?? cookbookId) !== cookbookId;
    return {
      run: (context) => renameCookbook(context, cookbookId, name),
      expectedFailure: isNameTaken ? 'cookbookNameTaken' : undefined,
      updateCollection: ({ cookbooks }) => (cookbooks[cookbookId].name = name),
    };
  },
});

const deleteCookbookStep = defineStep({
  name: 'deleteCookbook',
  parameters: { cookbookIndex: indexes },
  createOperation({ collection }, { cookbookIndex }) {
    const cookbookId = selectId(collection.cookbooks, cookbookIndex);
    if (cookbookId === undefined) return null;
    return {
      run: (context) => deleteCookbook(context, cookbookId),
      updateCollection: ({ cookbooks }) => delete cookbooks[cookbookId],
    };
  },
});

export const setCoverStep = defineStep({
  name: 'setCover',
  parameters: { cookbookIndex: indexes, photoIndex: indexes },
  createOperation({ collection }, { cookbookIndex, photoIndex }) {
    const cookbookId = selectId(collection.cookbooks, cookbookIndex);
    if (cookbookId === undefined) return null;
    const photos = collection.cookbooks[cookbookId].recipeIds.flatMap((id) => collection.recipes[id].photos);
    const cover = selectItem([...photos, null], photoIndex);
    return {
      run: (context) => setCookbookCover(context, cookbookId, cover?.fileUri ?? null),
      updateCollection: ({ cookbooks }) => (cookbooks[cookbookId].cover = cover),
    };
  },
});

const importCoverStep = defineStep({
  name: 'importCover',
  parameters: { cookbookIndex: indexes },
  maxCallCount: 12,
  createOperation({ collection, stepCount }, { cookbookIndex }) {
    const cookbookId = selectId(collection.cookbooks, cookbookIndex);
    if (cookbookId === undefined) return null;
    const label = `cover-${stepCount}`;
    return {
      run(context, device) {
        const uri = `content://gallery/${label}`;
        device.files.set(uri, createFakeImage(label));
        return importCookbookCover(context, cookbookId, uri);
      },
      updateCollection({ cookbooks }, actual) {
        cookbooks[cookbookId].cover = { label, fileUri: actual.cookbooks[cookbookId]?.cover?.fileUri };
      },
    };
  },
});

export const COOKBOOK_STEPS = [
  createCookbookStep,
  renameCookbookStep,
  deleteCookbookStep,
  setCoverStep,
  importCoverStep,
];
