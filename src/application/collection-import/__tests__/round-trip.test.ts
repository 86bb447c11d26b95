import type { AppContext } from '@application/app-context';
import { shareCollection, type ExportFormat } from '@application/export/share-collection';
import { mapFileUris } from '@domain/backup/collection';
import { createZipFile } from '@tests/support/collection-files';
import { listRecipeTitles, seedPhoto, seedRecipes } from '@tests/support/seed-recipes';
import { unwrapResult } from '@tests/support/unwrap-result';
import { createAbortingOptions, createImportContext, DEFAULT_OPTIONS } from './run-import';

async function exportLibrary(format: ExportFormat) {
  const source = await createImportContext();
  const photo = await seedPhoto(source.context);
  const [recipe] = await seedRecipes(source.context, [
    { photos: [photo], tagNames: ['quick', 'Pâte'], sourceUrl: 'https://example.com/rice?a=1,2' },
    {},
    {},
    {
      title: '=Köttbullar, "Mormor’s"; 🍽',
      servings: 1.125,
      ingredients: ['- 2  eggs', 'Topping', '1. **flour**', '<b>salt</b> &amp; pepper'],
      steps: ['1. Mix. 2. Fry; serve | eat.'],
      notes: "'=1+1\n\n\tSource: Mormor",
      tagNames: ['+1'],
    },
    { title: 'Total', servings: null, ingredients: [], steps: [] },
    { title: 'A third', servings: 1 / 3, ingredients: ['salt; pepper, 2 eggs'] },
  ]);
  const { collection } = source.context.repositories;
  await collection.mergeCollection({
    ...(await collection.readCollection()),
    cookbooks: [
      { id: 'book', name: 'Weeknights', coverPhotoUri: photo.fileUri, createdAt: recipe.createdAt },
    ],
    cookbookEntries: [{ cookbookId: 'book', recipeId: recipe.id, position: 0 }],
    mealPlanEntries: [{ id: 'meal', date: '2026-01-05', recipeId: recipe.id, position: 0 }],
  });
  unwrapResult(await shareCollection(source.context, format, DEFAULT_OPTIONS));
  return { source, file: source.device.dialogs.sharedFiles[0] };
}

async function readCsvFields({ repositories }: AppContext) {
  const { recipes } = await repositories.collection.readCollection();
  return new Map(
    recipes.map(({ id, title, servings, tags, ingredients, steps, notes, sourceUrl }) => [
      id,
      [
        title,
        servings,
        tags.map((tag) => tag.name),
        ingredients.map((line) => line.rawText),
        steps,
        notes,
        sourceUrl,
      ],
    ]),
  );
}

describe('importing the app’s own exports', () => {
  it('restores every CSV column exactly', async () => {
    const { source, file } = await exportLibrary('csv');
    const target = await createImportContext();

    await target.importFile(file);

    expect(await readCsvFields(target.context)).toEqual(await readCsvFields(source.context));
  });

  it('restores everything in a JSON export except photos and covers', async () => {
    const { source, file } = await exportLibrary('json');
    const target = await createImportContext();

    await target.importFile(file);

    expect(await target.context.repositories.collection.readCollection()).toEqual({
      ...mapFileUris(await source.context.repositories.collection.readCollection(), () => null),
      exportedAt: expect.any(String),
    });
  });

  it.each(['csv', 'json'] as const)(
    'adds nothing to the library that a %s export came from',
    async (format) => {
      const { source, file } = await exportLibrary(format);
      const { collection } = source.context.repositories;
      const { recipes } = await collection.readCollection();

      const { job } = await source.importFile(file);

      expect(job.skipped).toHaveLength(recipes.length);
      expect((await collection.readCollection()).recipes).toEqual(recipes);
    },
  );

  it('adds nothing from a JSON export when it is cancelled', async () => {
    const { file } = await exportLibrary('json');
    const target = await createImportContext();

    const { job } = await target.importFile(
      file,
      createAbortingOptions(() => true),
    );

    expect(job.added).toEqual([]);
    expect(await listRecipeTitles(target.context)).toEqual([]);
  });

  it('reports a JSON export that is zipped with other recipes', async () => {
    const { source, file } = await exportLibrary('json');

    const { job } = await source.importFile(
      createZipFile('a.zip', { 'Mine.json': file.bytes, 'Tea.crumb': { name: 'Tea' } }),
    );

    expect(job).toMatchObject({
      added: [{ title: 'Tea' }],
      failed: [{ title: 'Mine', failure: { kind: 'exportNested' } }],
    });
  });
});
