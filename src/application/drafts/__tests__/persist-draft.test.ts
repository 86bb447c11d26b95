import { parseRecipeText } from '@domain/import/parse-recipe-text';
import { getDraft, pauseStorage } from '@tests/support/draft-fixtures';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { discardDraft } from '../discard-draft';
import { persistDraft, startDraftAutosave } from '../persist-draft';
import { saveDraftAsRecipe } from '../save-draft-as-recipe';
import { startEditDraft, startNewDraft } from '../start-draft';
import { updateDraft } from '../update-draft';

afterEach(() => jest.useRealTimers());

async function createAutosavedDraft() {
  const { context, device } = await createTestContext();
  jest.useFakeTimers();
  startDraftAutosave(context);
  await startNewDraft(context, { sourceKind: 'manual' });
  updateDraft(context, { title: 'Plum Cake' });
  return { context, device };
}

test('an imported draft survives a restart with its photos', async () => {
  const { context, device } = await createTestContext();
  const photos = [await seedPhoto(context)];

  await startNewDraft(context, {
    sourceKind: 'paste',
    recipe: parseRecipeText('Toast\n1 slice bread'),
    photos,
  });

  expect(getDraft(await device.openContext())).toMatchObject({ title: 'Toast', photos, isDirty: true });
});

test('uninterrupted typing does not postpone the write', async () => {
  const { context, device } = await createAutosavedDraft();

  for (const character of 'abcdefgh') {
    updateDraft(context, { notes: getDraft(context).notes + character });
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(getDraft(await device.openContext()).notes).toMatch(/^abcd/);
});

test('a draft whose changes are undone is not offered after a restart', async () => {
  const { context, device } = await createAutosavedDraft();
  await jest.runAllTimersAsync();

  updateDraft(context, { title: '' });
  await jest.runAllTimersAsync();

  expect(getDraft(context).isDirty).toBe(false);
  expect(getDraft(await device.openContext())).toBeNull();
});

test.each([
  ['saved', saveDraftAsRecipe],
  ['discarded', discardDraft],
])('neither a slow nor a scheduled write restores a %s draft', async (_title, endDraft) => {
  const { context, device } = await createAutosavedDraft();
  const pause = pauseStorage(device, 'databaseWrite');
  const slowWrite = persistDraft(context);
  await pause.reached;

  const ending = endDraft(context);
  pause.resume();
  await Promise.all([slowWrite, ending]);
  await jest.runAllTimersAsync();

  expect(getDraft(await device.openContext())).toBeNull();
});

test('the draft has no row at any point after the commit of its recipe', async () => {
  const { context, device } = await createAutosavedDraft();
  await persistDraft(context);
  const pause = pauseStorage(device, 'databaseWrite');
  const saving = saveDraftAsRecipe(context);
  await pause.reached;
  await jest.runAllTimersAsync();
  const draftRowCounts = new Set<number>();
  context.onCollectionChanged(() => {
    device.faults.beforeOperation = () => {
      draftRowCounts.add(device.selectRows('SELECT id FROM draft').length);
    };
  });

  pause.resume();
  await saving;

  expect([...draftRowCounts]).toEqual([0]);
});

test('an autosave that a failed save skipped runs after that save', async () => {
  const { context, device } = await createAutosavedDraft();
  const pause = pauseStorage(device, 'databaseWrite');
  const saving = saveDraftAsRecipe(context);
  await pause.reached;
  await jest.runAllTimersAsync();
  device.faults.isDatabaseFull = true;
  pause.resume();
  await saving;

  device.faults.isDatabaseFull = false;
  await jest.runAllTimersAsync();

  expect(getDraft(await device.openContext())).toMatchObject({ title: 'Plum Cake' });
});

test('a new draft never replaces a dirty one', async () => {
  const { context } = await createAutosavedDraft();

  expect(await startNewDraft(context, { sourceKind: 'manual' })).toBe(false);

  expect(getDraft(context).title).toBe('Plum Cake');
});

test('a new draft that is refused leaves no files', async () => {
  const { context, device } = await createAutosavedDraft();

  await startNewDraft(context, { sourceKind: 'url', photos: [await seedPhoto(context)] });

  expect(device.listDocumentFiles()).toEqual([]);
});

test('an edit never replaces a dirty draft', async () => {
  const { context } = await createAutosavedDraft();

  expect(await startEditDraft(context, await seedRecipe(context))).toBe(false);

  expect(getDraft(context).title).toBe('Plum Cake');
});
