import { listPhotoFiles, pauseStorage, writeCameraImage } from '@tests/support/draft-fixtures';
import { listRecipeTitles, seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { discardDraft } from '../discard-draft';
import { addDraftPhotos, removeDraftPhoto } from '../draft-photos';
import { saveDraftAsRecipe } from '../save-draft-as-recipe';
import { startEditDraft, startNewDraft } from '../start-draft';
import { updateDraft } from '../update-draft';

async function createTitledDraft() {
  const { context, device } = await createTestContext();
  await startNewDraft(context, { sourceKind: 'photo' });
  updateDraft(context, { title: 'Plum Cake' });
  const uri = await writeCameraImage(context, 'card');
  return { context, device, addPhoto: () => addDraftPhotos(context, [uri], { isSource: true }) };
}

function getSavedRecipe(context, result) {
  return context.repositories.recipes.getRecipe(unwrapResult(result));
}

test('two saves at once make one recipe', async () => {
  const { context } = await createTitledDraft();

  await Promise.all([saveDraftAsRecipe(context), saveDraftAsRecipe(context)]);

  expect(await listRecipeTitles(context)).toEqual(['Plum Cake']);
});

test('a save that waits for a photo includes the text typed meanwhile', async () => {
  const { context, device, addPhoto } = await createTitledDraft();
  const pause = pauseStorage(device, 'fileWrite');
  void addPhoto();
  const saving = saveDraftAsRecipe(context);
  await pause.reached;

  updateDraft(context, { notes: 'From Ada' });
  pause.resume();

  expect(await getSavedRecipe(context, await saving)).toMatchObject({
    notes: 'From Ada',
    photos: [{ isSource: true }],
  });
});

test('discarding during a save that waits for a photo saves neither that draft nor the next', async () => {
  const { context, device, addPhoto } = await createTitledDraft();
  const pause = pauseStorage(device, 'fileWrite');
  void addPhoto();
  const saving = saveDraftAsRecipe(context);
  await pause.reached;

  await discardDraft(context);
  await startNewDraft(context, { sourceKind: 'manual' });
  updateDraft(context, { title: 'Toast' });
  pause.resume();

  expect(await saving).toEqual({ status: 'cancelled' });
  expect(await listRecipeTitles(context)).toEqual([]);
});

test.each(['isFileSystemFull', 'isDatabaseFull'])(
  'a save that failed with %s succeeds whole once space is free',
  async (fault) => {
    const { context, device, addPhoto } = await createTitledDraft();
    device.faults[fault] = true;
    await addPhoto();

    expect(await saveDraftAsRecipe(context)).toEqual({ status: 'failed', failure: { kind: 'storageFull' } });
    expect(await listRecipeTitles(context)).toEqual([]);

    device.faults[fault] = false;
    const recipe = await getSavedRecipe(context, await saveDraftAsRecipe(context));
    expect(recipe).toMatchObject({ title: 'Plum Cake', photos: [{ isSource: true }] });
    expect(device.listDocumentFiles()).toEqual(listPhotoFiles(recipe.photos));
  },
);

test('an edit keeps the id, the source kind and the creation time', async () => {
  const { context } = await createTestContext();
  const createdAt = '2020-01-01T00:00:00.000Z';
  const recipe = await seedRecipe(context, {
    sourceKind: 'url',
    servings: 1.5,
    createdAt,
    updatedAt: createdAt,
  });
  await startEditDraft(context, recipe);
  updateDraft(context, { title: 'Lime Rice' });

  const savedRecipe = await getSavedRecipe(context, await saveDraftAsRecipe(context));

  expect(savedRecipe).toMatchObject({
    id: recipe.id,
    title: 'Lime Rice',
    sourceKind: 'url',
    servings: 1.5,
    createdAt,
  });
  expect(savedRecipe.updatedAt).not.toBe(createdAt);
});

test('saving an unchanged recipe does not mark it as edited', async () => {
  const { context } = await createTestContext();
  const recipe = await seedRecipe(context, { updatedAt: '2020-01-01T00:00:00.000Z' });
  await startEditDraft(context, recipe);

  expect(await getSavedRecipe(context, await saveDraftAsRecipe(context))).toEqual(recipe);
});

test('saving deletes the files of a removed photo', async () => {
  const { context, device } = await createTestContext();
  const recipe = await seedRecipe(context, { photos: [await seedPhoto(context), await seedPhoto(context)] });
  await startEditDraft(context, recipe);
  await removeDraftPhoto(context, recipe.photos[0].id);

  await saveDraftAsRecipe(context);

  expect(device.listDocumentFiles()).toEqual(listPhotoFiles([recipe.photos[1]]));
});
