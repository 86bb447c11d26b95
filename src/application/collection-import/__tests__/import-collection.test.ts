import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import { createFile, createPaprikaExport, createZipFile } from '@tests/support/collection-files';
import { listRecipeTitles } from '@tests/support/seed-recipes';
import { unwrapResult } from '@tests/support/unwrap-result';
import { importCollection } from '../import-collection';
import {
  createAbortingOptions,
  createImportContext,
  createPaprikaPhoto,
  DEFAULT_OPTIONS,
} from './run-import';

const TITLES = ['Dal', 'Pie', 'Tea'];
const PHOTO_EXPORT = createPaprikaExport(
  TITLES.map((name) => ({ name, photos: ['first', 'second'].map(createPaprikaPhoto) })),
);
/** Two photos and their thumbnails. */
const FILES_PER_RECIPE = 4;

describe('importCollection', () => {
  it('stores the photos of a recipe in their order', async () => {
    const { context, importFile } = await createImportContext();
    const { fileSystem, repositories } = context;

    const { job } = await importFile(PHOTO_EXPORT);

    const { photos } = await repositories.recipes.getRecipe(job.added[0].id);
    const contents = photos.map(({ fileUri }) =>
      fileSystem.readText(fileSystem.documentDirectoryUri + fileUri),
    );
    expect(await Promise.all(contents)).toEqual([
      expect.stringContaining('first'),
      expect.stringContaining('second'),
    ]);
  });

  it.each([
    [
      'Nextcloud',
      { 'Crème [1]/recipe.json': { '@type': 'Recipe' }, 'Crème [1]/full.jpg': createFakeImage('a') },
    ],
    [
      'Recipe Keeper',
      {
        'recipes.html': '<div class="recipe-details"><img src="images/a.jpg">',
        'images/a.jpg': createFakeImage('a'),
      },
    ],
  ])('finds the photo file in a %s archive', async (_appName, entries) => {
    const { importFile } = await createImportContext();

    const { job } = await importFile(createZipFile('a.zip', entries));

    expect(job.added).toMatchObject([{ coverFileUri: expect.any(String), missingPhotoCount: 0 }]);
  });

  it('counts the damaged photos of an added recipe', async () => {
    const { importFile } = await createImportContext();
    const photos = [{ data: 'AAAA' }, { data: 'not base64!' }, createPaprikaPhoto('dal')];

    const { job } = await importFile(createPaprikaExport([{ name: 'Dal', photos }]));

    expect(job.added).toMatchObject([{ coverFileUri: expect.any(String), missingPhotoCount: 2 }]);
  });

  it.each([
    [
      'different source ids',
      createPaprikaExport([
        { name: 'Dal', uid: '1' },
        { name: 'Dal', uid: '2' },
      ]),
    ],
    ['one source id', createPaprikaExport([{ name: 'Dal' }, { name: 'Dal', directions: 'Fry.' }])],
    ['no source id', createFile('a.csv', 'Title,Steps\nDal,Boil.\nDal,Fry.')],
  ])('adds two recipes with one title and %s once each, however often it runs', async (_title, file) => {
    const { context, importFile } = await createImportContext();

    await importFile(file);
    const { job } = await importFile(file);

    expect(job.added).toEqual([]);
    expect(await listRecipeTitles(context)).toEqual(['Dal', 'Dal']);
  });

  it('commits a large collection in a few batches', async () => {
    const { context, importFile } = await createImportContext();
    const rows = Array.from({ length: 450 }, (_, index) => `Soup ${index},Boil.`);
    const onCollectionChanged = jest.fn();
    context.onCollectionChanged(onCollectionChanged);

    await importFile(createFile('a.csv', ['Title,Steps', ...rows].join('\n')));

    expect(await listRecipeTitles(context)).toHaveLength(450);
    expect(onCollectionChanged).toHaveBeenCalledTimes(3);
  });

  it('saves the other recipes when the database rejects one', async () => {
    const { device, context, importFile } = await createImportContext();
    device.sqlDatabase.run(`CREATE TRIGGER reject_pie BEFORE INSERT ON recipes WHEN NEW.title = 'Pie'
      BEGIN SELECT RAISE(ABORT, 'rejected'); END`);

    const { job } = await importFile(PHOTO_EXPORT);

    expect(job.failed).toEqual([{ title: 'Pie', failure: { kind: 'recipeNotSaved' } }]);
    expect(await listRecipeTitles(context)).toEqual(['Dal', 'Tea']);
    expect(device.listDocumentFiles()).toHaveLength(2 * FILES_PER_RECIPE);
  });

  it('keeps the finished recipes when it is cancelled', async () => {
    const { context, importFile } = await createImportContext();

    const outcome = await importFile(
      PHOTO_EXPORT,
      createAbortingOptions(({ completedCount }) => completedCount === 1),
    );

    expect(outcome).toMatchObject({ failure: null, job: { pending: [{ title: 'Pie' }, { title: 'Tea' }] } });
    expect(await listRecipeTitles(context)).toEqual(['Dal']);
  });

  it.each([1, 6, 10, 20, 25, 28])(
    'half-saves nothing and can resume when the disk fills at write %d',
    async (failingWriteNumber) => {
      const { device, context, scanFile } = await createImportContext();
      const setDiskFull = (isFull: boolean) =>
        Object.assign(device.faults, { isFileSystemFull: isFull, isDatabaseFull: isFull });
      const scannedJob = unwrapResult(await scanFile(PHOTO_EXPORT));
      let writeCount = 0;
      device.faults.beforeOperation = () => {
        writeCount += 1;
        if (writeCount === failingWriteNumber) setDiskFull(true);
      };

      const { job, failure } = await importCollection(context, scannedJob, DEFAULT_OPTIONS);
      expect(failure).toEqual({ kind: 'storageFull' });
      expect(await listRecipeTitles(context)).toEqual([]);
      expect(device.listDocumentFiles()).toEqual([]);

      setDiskFull(false);
      await importCollection(context, job, DEFAULT_OPTIONS);
      expect(await listRecipeTitles(context)).toEqual(TITLES);
      expect(device.listDocumentFiles()).toHaveLength(TITLES.length * FILES_PER_RECIPE);
    },
  );
});
