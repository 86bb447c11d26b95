import { seedCollection } from '@tests/support/seed-collection';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import fc from 'fast-check';
import { parseCollectionJson, serializeCollectionJson } from '../collection-json';

describe('parseCollectionJson', () => {
  let collection;

  beforeAll(async () => {
    const { context } = await createTestContext();
    await seedCollection(context);
    collection = await context.repositories.collection.readCollection();
  });

  function parseEditedExport(editExport) {
    const json = JSON.parse(serializeCollectionJson(collection));
    editExport(json);
    return parseCollectionJson(json);
  }

  it('returns the collection that was serialized', async () => {
    expect(unwrapResult(await parseEditedExport(() => undefined))).toEqual(collection);
  });

  it('drops an entitlement that was added to the file', async () => {
    const result = await parseEditedExport(
      (json) => (json.entitlement = json.settings.entitlement = { unlocked: true }),
    );

    expect(unwrapResult(result)).toEqual(collection);
  });

  it('recognizes a newer schemaVersion whatever else has changed', async () => {
    expect((await parseCollectionJson({ schemaVersion: 2, dishes: [] })).failure).toEqual({
      kind: 'collectionTooNew',
    });
  });

  it.each([
    ['2027-01-02T14:30:00+05:30', '2027-01-02T09:00:00.000Z'],
    ['+055000-01-01T00:00:00.000Z', '+055000-01-01T00:00:00.000Z'],
  ])('reads the timestamp %s as %s', async (timestamp, expected) => {
    const parsed = unwrapResult(await parseEditedExport((json) => (json.recipes[0].createdAt = timestamp)));

    expect(parsed.recipes[0].createdAt).toBe(expected);
  });

  it('drops the entries of a recipe that was cut from the file', async () => {
    const parsed = unwrapResult(await parseEditedExport((json) => json.recipes.shift()));

    expect([parsed.cookbookEntries.length, parsed.mealPlanEntries.length]).toEqual([2, 1]);
  });

  it.each([
    ['schemaVersion', (json) => delete json.schemaVersion],
    ['recipes.1.title', (json) => (json.recipes[1].title = 'x'.repeat(201))],
    ['recipes.0.servings', (json) => (json.recipes[0].servings = 0)],
    ['recipes.0.createdAt', (json) => (json.recipes[0].createdAt = '01/02/2027')],
    ['mealPlanEntries.0.date', (json) => (json.mealPlanEntries[0].date = '2027-02-30')],
    ['recipes.id', (json) => (json.recipes[1].id = json.recipes[0].id)],
    ['recipes.photos.id', (json) => json.recipes[2].photos.push(json.recipes[0].photos[0])],
    ['cookbooks.0.coverPhotoUri', (json) => (json.cookbooks[0].coverPhotoUri = '../cover.jpg')],
  ])('names the invalid field %s', async (fieldPath, editExport) => {
    expect((await parseEditedExport(editExport)).failure).toEqual({ kind: 'collectionInvalid', fieldPath });
  });

  it.each([
    'photos/../SQLite/a.jpg',
    'photos/%2e%2e%2fa.jpg',
    'photos/..\\a.jpg',
    '/photos/a.jpg',
    'file:///photos/a.jpg',
    'photos/a.thumb.jpg',
    'photos/a.jpg\n',
  ])('refuses the photo path %j', async (fileUri) => {
    const result = await parseEditedExport((json) => (json.recipes[0].photos[0].fileUri = fileUri));

    expect(result.failure).toEqual({ kind: 'collectionInvalid', fieldPath: 'recipes.0.photos.0.fileUri' });
  });

  it('reports its progress between batches of recipes', async () => {
    const onBatch = jest.fn();

    await parseCollectionJson(
      { schemaVersion: 1, ...collection, recipes: Array(200).fill(collection.recipes[0]) },
      onBatch,
    );

    expect(onBatch.mock.calls).toEqual([
      [125, 200],
      [200, 200],
    ]);
  });

  it('refuses arbitrary JSON without throwing', async () => {
    const values = fc.oneof(
      fc.jsonValue(),
      fc.record({ schemaVersion: fc.constant(1), recipes: fc.jsonValue() }),
    );

    await fc.assert(
      fc.asyncProperty(values, async (value) =>
        expect((await parseCollectionJson(value)).status).toBe('failed'),
      ),
      { seed: 6 },
    );
  });
});
