import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import { getThumbnailFileUri } from '@domain/photos/photo';
import { failWith } from '@domain/result';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { deleteOrphanedPhotos } from '../../photos/photo-files';
import { deleteRecipe } from '../../recipes/delete-recipes';
import { createCookbook, deleteCookbook } from '../edit-cookbook';
import { importCookbookCover, setCookbookCover } from '../edit-cookbook-cover';
import { addRecipesToCookbook } from '../edit-cookbook-recipes';

const GALLERY_URI = 'content://gallery/cover';

async function seedCookbook() {
  const { device, context } = await createTestContext({ isUnlocked: true });
  const photo = await seedPhoto(context);
  const recipe = await seedRecipe(context, { photos: [photo] });
  const cookbookId = unwrapResult(await createCookbook(context, 'Baking', [recipe.id]));
  await context.fileSystem.writeBytes(GALLERY_URI, createFakeImage('cover'));
  const getCookbook = () => context.repositories.cookbooks.getCookbook(cookbookId);
  return { device, context, photo, recipe, cookbookId, getCookbook, recipeFiles: device.listDocumentFiles() };
}

describe('a gallery cover', () => {
  it('keeps both of its files when orphaned photos are deleted', async () => {
    const { device, context, cookbookId, getCookbook, recipeFiles } = await seedCookbook();

    unwrapResult(await importCookbookCover(context, cookbookId, GALLERY_URI));
    await deleteOrphanedPhotos(context);

    const { coverPhotoUri } = await getCookbook();
    const expectedFiles = [...recipeFiles, coverPhotoUri, getThumbnailFileUri(coverPhotoUri)];
    expect(device.listDocumentFiles()).toEqual(expectedFiles.sort());
  });

  it.each([
    ['the cookbook is deleted', ({ context, cookbookId }) => deleteCookbook(context, cookbookId)],
    ['the mosaic replaces it', ({ context, cookbookId }) => setCookbookCover(context, cookbookId, null)],
    [
      'a recipe photo replaces it',
      ({ context, cookbookId, photo }) => setCookbookCover(context, cookbookId, photo.fileUri),
    ],
  ])('is deleted when %s', async (_, runOperation) => {
    const fixture = await seedCookbook();
    unwrapResult(await importCookbookCover(fixture.context, fixture.cookbookId, GALLERY_URI));

    unwrapResult(await runOperation(fixture));

    expect(fixture.device.listDocumentFiles()).toEqual(fixture.recipeFiles);
  });

  it.each([
    ['the file system is full', { isFileSystemFull: true }, GALLERY_URI, 'storageFull'],
    ['the database is full', { isDatabaseFull: true }, GALLERY_URI, 'storageFull'],
    ['the image is unreadable', {}, 'content://gallery/missing', 'imageUnreadable'],
  ])('keeps the previous cover and leaves no file when %s', async (_, faults, sourceUri, kind) => {
    const { device, context, cookbookId, photo, getCookbook, recipeFiles } = await seedCookbook();
    await setCookbookCover(context, cookbookId, photo.fileUri);
    Object.assign(device.faults, faults);

    expect(await importCookbookCover(context, cookbookId, sourceUri)).toEqual(failWith({ kind }));
    expect(await getCookbook()).toMatchObject({ coverPhotoUri: photo.fileUri });
    expect(device.listDocumentFiles()).toEqual(recipeFiles);
  });
});

describe('a cover from a recipe photo', () => {
  it('keeps its files when the cookbook is deleted', async () => {
    const { device, context, cookbookId, photo, recipeFiles } = await seedCookbook();
    await setCookbookCover(context, cookbookId, photo.fileUri);

    await deleteCookbook(context, cookbookId);

    expect(device.listDocumentFiles()).toEqual(recipeFiles);
  });

  it.each([
    ['recipe', (context, recipe) => deleteRecipe(context, recipe.id)],
    ['photo', (context, recipe) => seedRecipe(context, { id: recipe.id, photos: [] })],
  ])('is cleared when the %s is deleted', async (_, runDeletion) => {
    const { context, cookbookId, photo, recipe, getCookbook } = await seedCookbook();
    unwrapResult(await setCookbookCover(context, cookbookId, photo.fileUri));

    await runDeletion(context, recipe);

    expect(await getCookbook()).toMatchObject({ coverPhotoUri: null, mosaicFileUris: [] });
  });
});

describe('the mosaic', () => {
  it('has the first photo of each of the first four recipes that have one', async () => {
    const { context, cookbookId, photo, getCookbook } = await seedCookbook();
    const firstPhotos = [photo];
    for (const photoCount of [0, 2, 0, 1, 1, 1]) {
      const photos = await Promise.all(Array.from({ length: photoCount }, () => seedPhoto(context)));
      const recipe = await seedRecipe(context, { photos });
      await addRecipesToCookbook(context, cookbookId, [recipe.id]);
      firstPhotos.push(...photos.slice(0, 1));
    }

    const { mosaicFileUris } = await getCookbook();

    expect(mosaicFileUris).toEqual(firstPhotos.slice(0, 4).map(({ fileUri }) => fileUri));
  });
});
