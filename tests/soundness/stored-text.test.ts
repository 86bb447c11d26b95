import type { AppContext } from '@application/app-context';
import { createImportContext } from '@application/collection-import/__tests__/run-import';
import { createCookbook } from '@application/cookbooks/edit-cookbook';
import { saveDraftAsRecipe } from '@application/drafts/save-draft-as-recipe';
import { startNewDraft } from '@application/drafts/start-draft';
import { updateDraft } from '@application/drafts/update-draft';
import { createRows } from '@domain/drafts/create-draft';
import type { DraftFields } from '@domain/drafts/recipe-draft';
import { isFieldValid, validateDraft } from '@domain/drafts/validate-draft';
import { parseCollectionJson, serializeCollectionJson } from '@domain/export/collection-json';
import { succeedWith } from '@domain/result';
import collectionExport from '@tests/fixtures/version-1/export.json';
import { createFile } from '@tests/support/collection-files';
import { createTestContext } from '@tests/support/test-device';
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
import { nameTexts, numberTexts, recipeTexts, urlTexts } from './text-arbitraries';

const PARAMETERS = { seed: 1, numRuns: 100 };

/** Text that is changed or refused on its way back would make every later backup differ or fail. */
async function assertExportRestores({ repositories }: AppContext) {
  const collection = await repositories.collection.readCollection();
  const parsed = await parseCollectionJson(JSON.parse(serializeCollectionJson(collection)));
  expect(parsed).toEqual(succeedWith(collection));

  await repositories.collection.replaceCollection(collection);
  const restored = await repositories.collection.readCollection();
  expect(restored).toEqual({ ...collection, exportedAt: restored.exportedAt });
}

async function saveNewRecipe(context: AppContext, fields: Partial<DraftFields>) {
  await startNewDraft(context, { sourceKind: 'manual' });
  updateDraft(context, fields);
  return context.repositories.recipes.getRecipe(unwrapResult(await saveDraftAsRecipe(context)));
}

test('the editor stores every field without its NULs and lone surrogates', async () => {
  const { context } = await createTestContext();
  const text = '\0Lemon\0 🍋 \ud83c';
  const rows = createRows([text, '\0']);

  const fields = { title: text, ingredients: rows, steps: rows, notes: text, pendingTagText: text };
  const recipe = await saveNewRecipe(context, fields);

  expect(recipe).toMatchObject({
    title: 'Lemon 🍋',
    ingredients: [{ rawText: 'Lemon 🍋' }],
    steps: ['Lemon 🍋'],
    notes: 'Lemon 🍋',
    tags: [{ name: 'Lemon 🍋' }],
  });
});

test('whatever the editor and the cookbook form accept is stored, exported and restored unchanged', async () => {
  const drafts = fc.record({
    title: nameTexts.filter((text) => isFieldValid('title', text)),
    ingredients: fc.array(recipeTexts, { maxLength: 3 }).map(createRows),
    steps: fc.array(recipeTexts, { maxLength: 3 }).map(createRows),
    notes: recipeTexts,
    servingsText: numberTexts.filter((text) => isFieldValid('servingsText', text)),
    tagNames: fc.constant([]),
    photos: fc.constant([]),
    sourceUrlText: urlTexts.filter((text) => isFieldValid('sourceUrlText', text)),
    pendingTagText: nameTexts.filter((text) => isFieldValid('pendingTagText', text)),
  });
  const property = fc.asyncProperty(drafts, nameTexts, async (fields, cookbookName) => {
    const { context } = await createTestContext({ isUnlocked: true });
    const { ingredients, tags, ...recipe } = await saveNewRecipe(context, fields);
    expect({
      ...recipe,
      ingredients: ingredients.map((line) => line.rawText),
      tagNames: tags.map((tag) => tag.name),
    }).toMatchObject(validateDraft(fields).content);
    expect(await createCookbook(context, cookbookName)).not.toHaveProperty('failure.kind', 'unexpected');
    await assertExportRestores(context);
  });
  await fc.assert(property, PARAMETERS);
});

const createLists = <Item>(items: fc.Arbitrary<Item>) => fc.array(items, { minLength: 5, maxLength: 10 });

test.each([
  ['a.paprikarecipe', createLists(paprikaRecords)],
  ['a.melarecipe', createLists(melaRecords)],
  ['a.crumb', createLists(croutonRecords)],
  ['a.jsonld', createLists(schemaOrgRecords)],
  ['a.html', createLists(recipeKeeperPages).map((pages) => pages.join(''))],
  ['a.csv', csvTexts],
])(
  'every recipe of an arbitrary %s is imported, and can be exported and restored',
  async (fileName, contents) => {
    const property = fc.asyncProperty(contents, async (content) => {
      const { context, importFile } = await createImportContext();
      const { job } = await importFile(createFile(fileName, content));
      expect(job).toMatchObject({ failed: [], pending: [] });
      await assertExportRestores(context);
    });
    await fc.assert(property, { ...PARAMETERS, numRuns: 20 });
  },
);

test.each([
  ['title', `${'x'.repeat(199)}\ud83c`],
  ['title', '\0Rice'],
  ['name', `${'x'.repeat(39)}\ud83c`],
  ['name', '\0quick'],
])(
  'a JSON export whose %s is edited to an unstorable text is imported without it (%#)',
  async (editedKey, text) => {
    const { context, importFile } = await createImportContext();
    const json = JSON.stringify(collectionExport, (key, value) => (key === editedKey ? text : value));

    const { failure } = await importFile(createFile('a.json', json));

    expect(failure).toBeNull();
    await assertExportRestores(context);
  },
);
