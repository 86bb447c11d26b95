import { getDraft, listPhotoFiles } from '@tests/support/draft-fixtures';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { deletePhotoFiles } from '../../photos/photo-files';
import { deleteRecipe } from '../../recipes/delete-recipes';
import { persistDraft } from '../persist-draft';
import { resumeDraft } from '../resume-draft';
import { saveDraftAsRecipe } from '../save-draft-as-recipe';
import { startEditDraft } from '../start-draft';
import { updateDraft } from '../update-draft';

async function restartWithEditDraft() {
  const { context, device } = await createTestContext();
  const recipe = await seedRecipe(context, { photos: [await seedPhoto(context)], tagNames: ['quick'] });
  await startEditDraft(context, recipe);
  updateDraft(context, { title: 'Lime Rice' });
  await persistDraft(context);
  return { context: await device.openContext(), device, recipe };
}

test('a draft of an unchanged recipe resumes as an edit of it', async () => {
  const { context, recipe } = await restartWithEditDraft();

  unwrapResult(await resumeDraft(context));

  expect(getDraft(context)).toMatchObject({ recipeId: recipe.id, title: 'Lime Rice', photos: recipe.photos });
});

test.each([
  ['was deleted', (context, recipe) => deleteRecipe(context, recipe.id)],
  ['was edited', (context, { id, photos }) => seedRecipe(context, { id, photos, notes: 'Changed' })],
  ['gained a tag', (context, recipe) => context.repositories.tags.addTags([recipe.id], ['rice'])],
  ['had a tag renamed', (context, recipe) => context.repositories.tags.renameTag(recipe.tags[0].id, 'fast')],
])(
  'a draft whose recipe %s resumes as a new recipe with its own photo files',
  async (_title, changeRecipe) => {
    const { context, device, recipe } = await restartWithEditDraft();
    const { recipes } = context.repositories;
    await changeRecipe(context, recipe);
    const changedRecipe = await recipes.getRecipe(recipe.id);

    unwrapResult(await resumeDraft(context));
    expect(getDraft(context).baseUpdatedAt).toBeNull();
    const newRecipe = await recipes.getRecipe(unwrapResult(await saveDraftAsRecipe(context)));

    expect(newRecipe).toMatchObject({ title: 'Lime Rice', photos: [{ width: recipe.photos[0].width }] });
    expect(await recipes.getRecipe(recipe.id)).toEqual(changedRecipe);
    expect(device.listDocumentFiles()).toEqual(
      listPhotoFiles([...newRecipe.photos, ...(changedRecipe?.photos ?? [])]),
    );
  },
);

test.each(['isFileSystemFull', 'isDatabaseFull'])(
  'with %s a stale draft and its files stay as they were',
  async (fault) => {
    const { context, device, recipe } = await restartWithEditDraft();
    await deleteRecipe(context, recipe.id);
    const draft = getDraft(context);
    device.faults[fault] = true;

    expect(await resumeDraft(context)).toEqual({ status: 'failed', failure: { kind: 'storageFull' } });

    expect(getDraft(context)).toEqual(draft);
    expect(device.listDocumentFiles()).toEqual(listPhotoFiles(recipe.photos));
  },
);

test('a photo whose file is gone is dropped from the draft', async () => {
  const { context, recipe } = await restartWithEditDraft();
  await deleteRecipe(context, recipe.id);
  await deletePhotoFiles(context, recipe.photos[0].fileUri);

  unwrapResult(await resumeDraft(context));

  expect(getDraft(context)).toMatchObject({ title: 'Lime Rice', photos: [] });
});
