import { bulkAddTags, bulkRemoveTags } from '@application/tags/bulk-edit-tags';
import { deleteTag, mergeTags, renameTag } from '@application/tags/manage-tags';
import fc from 'fast-check';
import { indexes, indexLists, selectId, selectIds, tagNames } from '../arbitraries';
import { appendMissing, findIdByName, omitItems, resolveTagIds, type CollectionModel } from '../model';
import { defineStep } from '../step';

function mapTagIds({ recipes }: CollectionModel, recipeIds: string[], mapIds: (ids: string[]) => string[]) {
  for (const recipeId of recipeIds) recipes[recipeId].tagIds = mapIds(recipes[recipeId].tagIds);
}

/** In a recipe that has both tags, the target takes the position of the source. */
function replaceTag(collection: CollectionModel, sourceId: string, targetId: string) {
  mapTagIds(collection, Object.keys(collection.recipes), (ids) =>
    ids.includes(sourceId) ? omitItems(ids, [targetId]).map((id) => (id === sourceId ? targetId : id)) : ids,
  );
}

const bulkAddTagsStep = defineStep({
  name: 'bulkAddTags',
  parameters: { recipeIndexes: indexLists, names: fc.array(tagNames, { minLength: 1, maxLength: 3 }) },
  createOperation({ collection }, { recipeIndexes, names }) {
    const recipeIds = selectIds(collection.recipes, recipeIndexes);
    return {
      run: (context) => bulkAddTags(context, recipeIds, names.join(', ')),
      updateCollection(expected, actual) {
        const addedIds = resolveTagIds(expected, actual, names);
        mapTagIds(expected, recipeIds, (ids) => appendMissing(ids, addedIds));
      },
    };
  },
});

const bulkRemoveTagsStep = defineStep({
  name: 'bulkRemoveTags',
  parameters: { recipeIndexes: indexLists, tagIndexes: indexLists },
  createOperation({ collection }, { recipeIndexes, tagIndexes }) {
    const recipeIds = selectIds(collection.recipes, recipeIndexes);
    const tagIds = selectIds(collection.tags, tagIndexes);
    if (tagIds.length === 0) return null;
    return {
      run: (context) => bulkRemoveTags(context, recipeIds, tagIds),
      updateCollection: (expected) => mapTagIds(expected, recipeIds, (ids) => omitItems(ids, tagIds)),
    };
  },
});

const renameTagStep = defineStep({
  name: 'renameTag',
  parameters: { tagIndex: indexes, name: tagNames },
  createOperation({ collection }, { tagIndex, name }) {
    const tagId = selectId(collection.tags, tagIndex);
    if (tagId === undefined) return null;
    return {
      async run(context) {
        const result = await renameTag(context, tagId, name);
        if (result.status === 'failed' || result.value.kind === 'renamed') return result;
        return mergeTags(context, { id: tagId, ...collection.tags[tagId] }, result.value.existingTag);
      },
      updateCollection(expected) {
        const targetId = findIdByName(expected.tags, name) ?? tagId;
        if (targetId === tagId) expected.tags[tagId] = { name };
        else replaceTag(expected, tagId, targetId);
      },
    };
  },
});

const deleteTagStep = defineStep({
  name: 'deleteTag',
  parameters: { tagIndex: indexes },
  createOperation({ collection }, { tagIndex }) {
    const tagId = selectId(collection.tags, tagIndex);
    if (tagId === undefined) return null;
    const recipeIds = Object.keys(collection.recipes);
    return {
      run: (context) => deleteTag(context, tagId),
      updateCollection: (expected) => mapTagIds(expected, recipeIds, (ids) => omitItems(ids, [tagId])),
    };
  },
});

export const TAG_STEPS = [bulkAddTagsStep, bulkRemoveTagsStep, renameTagStep, deleteTagStep];
