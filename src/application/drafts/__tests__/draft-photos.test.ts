import { getDraft, listPhotoFiles, pauseStorage, writeCameraImage } from '@tests/support/draft-fixtures';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { resolveFileUri } from '../../photos/photo-files';
import { discardDraft } from '../discard-draft';
import { addDraftPhotos, removeDraftPhoto } from '../draft-photos';
import { pickDraftPhotos } from '../pick-draft-photos';
import { startEditDraft, startNewDraft } from '../start-draft';
import { updateDraft } from '../update-draft';

const OPTIONS = { isSource: false };

async function createDraftContext() {
  const { context, device } = await createTestContext();
  await startNewDraft(context, { sourceKind: 'manual' });
  const uris = [await writeCameraImage(context, 'first'), await writeCameraImage(context, 'second')];
  return { context, device, uris };
}

test('images that are added in quick succession keep their order', async () => {
  const { context, uris } = await createDraftContext();

  await Promise.all(uris.map((uri) => addDraftPhotos(context, [uri], OPTIONS)));

  const contents = getDraft(context).photos.map(({ fileUri }) =>
    context.fileSystem.readText(resolveFileUri(context, fileUri)),
  );
  expect(await Promise.all(contents)).toEqual([
    expect.stringContaining('first'),
    expect.stringContaining('second'),
  ]);
});

test('an original in the cache directory is deleted once it is stored', async () => {
  const { context, device, uris } = await createDraftContext();

  await addDraftPhotos(context, uris, OPTIONS);

  expect(device.listCacheFiles()).toEqual([]);
});

test('an original outside the cache directory is never deleted', async () => {
  const { context, uris } = await createDraftContext();
  await context.fileSystem.copyFile(uris[0], 'content://gallery/1');

  await addDraftPhotos(context, ['content://gallery/1'], OPTIONS);

  expect(context.fileSystem.hasFile('content://gallery/1')).toBe(true);
});

test('one unreadable image does not lose the others', async () => {
  const { context, uris } = await createDraftContext();
  await context.fileSystem.writeText('content://broken', 'not an image');

  await addDraftPhotos(context, [uris[0], 'content://broken', uris[1]], OPTIONS);

  expect(getDraft(context).photos).toHaveLength(2);
  expect(context.stores.draft.getState().queuedImages).toMatchObject([{ status: 'unreadable' }]);
});

test('discarding while images are stored leaves no file and adds nothing to the next draft', async () => {
  const { context, device, uris } = await createDraftContext();
  const pause = pauseStorage(device, 'fileWrite');
  const addition = addDraftPhotos(context, uris, OPTIONS);
  await pause.reached;

  await discardDraft(context);
  await startNewDraft(context, { sourceKind: 'manual' });
  pause.resume();
  await addition;

  expect(getDraft(context).photos).toEqual([]);
  expect([...device.files.keys()]).toEqual([]);
});

test('removing a new photo deletes its files', async () => {
  const { context, device, uris } = await createDraftContext();
  await addDraftPhotos(context, uris, OPTIONS);
  const [firstPhoto, secondPhoto] = getDraft(context).photos;

  await removeDraftPhoto(context, firstPhoto.id);

  expect(device.listDocumentFiles()).toEqual(listPhotoFiles([secondPhoto]));
});

test('discarding an edit leaves exactly the files of the saved recipe', async () => {
  const { context, device, uris } = await createDraftContext();
  const recipe = await seedRecipe(context, { photos: [await seedPhoto(context), await seedPhoto(context)] });
  await startEditDraft(context, recipe);
  await removeDraftPhoto(context, recipe.photos[0].id);
  await addDraftPhotos(context, uris, OPTIONS);

  await discardDraft(context);

  expect(device.listDocumentFiles()).toEqual(listPhotoFiles(recipe.photos));
});

test('the draft is persisted before the picker opens', async () => {
  const { context, device } = await createDraftContext();
  updateDraft(context, { title: 'Plum Cake' });
  let persistedDraft;
  context.galleryPicker.pickImages = async () => {
    persistedDraft = getDraft(await device.openContext());
    return { status: 'cancelled' };
  };

  await pickDraftPhotos(context, OPTIONS);

  expect(persistedDraft).toMatchObject({ title: 'Plum Cake' });
});
