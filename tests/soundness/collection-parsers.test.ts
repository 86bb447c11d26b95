import { mapCroutonRecipe } from '@domain/collection-import/formats/crouton';
import { parseRecipesCsv } from '@domain/collection-import/formats/csv';
import { mapMelaRecipe } from '@domain/collection-import/formats/mela';
import { mapPaprikaRecipe } from '@domain/collection-import/formats/paprika';
import { parseRecipeKeeperHtml } from '@domain/collection-import/formats/recipe-keeper';
import { mapSchemaOrgRecipe } from '@domain/collection-import/formats/schema-org';
import { parseCollectionJson } from '@domain/export/collection-json';
import collectionExport from '@tests/fixtures/version-1/export.json';
import { unwrapResult } from '@tests/support/unwrap-result';
import fc from 'fast-check';
import {
  croutonRecords,
  csvTexts,
  melaRecords,
  paprikaRecords,
  recipeKeeperPages,
  schemaOrgRecords,
} from './collection-file-arbitraries';
import { dateTexts, nameTexts } from './text-arbitraries';

const PARAMETERS = { seed: 1, numRuns: 300 };

describe.each([
  ['Paprika', mapPaprikaRecipe, paprikaRecords],
  ['Mela', mapMelaRecipe, melaRecords],
  ['Crouton', mapCroutonRecipe, croutonRecords],
  ['schema.org', mapSchemaOrgRecipe, schemaOrgRecords],
])('the %s mapper', (_format, mapRecipe, records) => {
  it('returns a recipe whatever text the fields hold', () => {
    const property = fc.property(records, (record) => expect(mapRecipe(record)).toHaveProperty('recipe'));
    fc.assert(property, PARAMETERS);
  });

  it('does not throw when a field has another type', () => {
    const property = fc.property(records, fc.jsonValue({ maxDepth: 2 }), (record, value) => {
      for (const key of Object.keys(record))
        expect(() => mapRecipe({ ...record, [key]: value })).not.toThrow();
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 50 });
  });
});

// An item reader catches its mapper's exception and returns a failure in place of the recipe.
test.each([
  ['CSV', (text: string) => unwrapResult(parseRecipesCsv(text)), csvTexts],
  ['Recipe Keeper', parseRecipeKeeperHtml, recipeKeeperPages],
])('the %s parser returns a recipe per item whatever text the fields hold', (_format, parseText, texts) => {
  const property = fc.property(texts, (text) => {
    for (const readItem of parseText(text).itemReaders) expect(readItem()).toHaveProperty('recipe');
  });
  fc.assert(property, PARAMETERS);
});

test('parseCollectionJson does not throw when any field of an export has an arbitrary value', async () => {
  const json = JSON.stringify(collectionExport);
  const keys = fc.constantFrom(...new Set(json.match(/\w+(?=":)/g)));
  const values = fc.oneof(fc.jsonValue({ maxDepth: 1 }), dateTexts, nameTexts);
  const property = fc.asyncProperty(keys, values, async (replacedKey, replacement) => {
    const root = JSON.parse(json, (key, value) => (key === replacedKey ? replacement : value));
    await expect(parseCollectionJson(root)).resolves.toHaveProperty('status');
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 1000 });
});
