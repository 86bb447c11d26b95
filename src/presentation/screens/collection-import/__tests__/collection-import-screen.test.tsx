import { screen } from '@testing-library/react-native';
import { createFile, createPaprikaExport, type CollectionFile } from '@tests/support/collection-files';
import { listCardTitles } from '@tests/support/library-queries';
import { pauseAppStorage } from '@tests/support/pause-app-storage';
import { openTab, pressButton, renderApp } from '@tests/support/render-app';
import type { TestDevice } from '@tests/support/test-device';

const TWO_BATCH_FILE = createFile(
  'soups.csv',
  ['Title,Steps', ...Array.from({ length: 201 }, (_, index) => `Soup ${index + 1},Boil.`)].join('\n'),
);

async function openImportScreen() {
  const device = await renderApp();
  await openTab('Settings');
  await pressButton('Import a collection');
  return device;
}

async function chooseFile(device: TestDevice, file: CollectionFile) {
  device.dialogs.documentAnswer = file;
  await pressButton(/^(Choose|Import) a(nother)? file$/);
}

async function startPausedImport() {
  const device = await openImportScreen();
  await chooseFile(device, TWO_BATCH_FILE);
  const resumeOperations = pauseAppStorage(device, 'databaseWrite');
  await pressButton('Import 201 recipes');
  return { device, resumeOperations };
}

describe('CollectionImportScreen', () => {
  it('explains how to get the file of an app', async () => {
    await openImportScreen();

    await pressButton('Paprika');

    expect(screen.getByText(/Paprika Recipe Format/)).toBeOnTheScreen();
  });

  it('shows the imported recipes in the library', async () => {
    await chooseFile(await openImportScreen(), createPaprikaExport([{ name: 'Dal' }]));

    await pressButton('Import 1 recipe');
    await pressButton('Go to Library');

    expect(listCardTitles()).toEqual(['Dal']);
  });

  it('reports the title and reason of each recipe that was skipped or failed', async () => {
    const file = createFile('a.csv', 'Title,Steps\nDal,Boil.\nDal,Boil.\nPie,Mix, bake.');
    await chooseFile(await openImportScreen(), file);
    expect(screen.getByText('3 recipes found')).toBeOnTheScreen();

    await pressButton('Import 1 recipe');

    for (const text of ['1 recipe added', 'Appears more than once in this file', 'Pie', /^Row 4: /]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('offers no import when every recipe is already in the library', async () => {
    const device = await openImportScreen();
    await chooseFile(device, createPaprikaExport([{ name: 'Dal' }]));
    await pressButton('Import 1 recipe');

    await chooseFile(device, createPaprikaExport([{ name: 'Dal' }]));

    expect(screen.getByText('Already in your library')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import (\d|cookbooks)/ })).toBeNull();
  });

  it.each([
    ['menu.pdf', /reads exports from Paprika, Mela, Recipe Keeper, Crouton/],
    ['backup.keepspoon', 'Restore a backup'],
  ])('answers %s with %s', async (name, expectedText) => {
    await chooseFile(await openImportScreen(), createFile(name, 'content'));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('returns to the start when reading is cancelled', async () => {
    const device = await openImportScreen();
    const resumeOperations = pauseAppStorage(device, 'databaseRead');
    await chooseFile(device, TWO_BATCH_FILE);
    expect(screen.getByRole('progressbar', { name: 'Reading your file' })).toBeOnTheScreen();

    await pressButton('Cancel');
    await resumeOperations();

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  it('shows the rest of a long list on request', async () => {
    await chooseFile(await openImportScreen(), TWO_BATCH_FILE);
    expect(screen.queryByText('Soup 5')).toBeNull();

    await pressButton('Show all 201');

    expect(screen.getByText('Soup 5')).toBeOnTheScreen();
  });

  it('imports the rest after Cancel', async () => {
    const { resumeOperations } = await startPausedImport();
    await pressButton('Cancel');
    await resumeOperations();
    expect(screen.getByText('Import stopped')).toBeOnTheScreen();

    await pressButton('Import the rest');

    expect(screen.getByText('201 recipes added')).toBeOnTheScreen();
  });

  it('stops the import when the user confirms leaving', async () => {
    const { device, resumeOperations } = await startPausedImport();

    await pressButton('Back');
    await pressButton('Stop and leave');
    await resumeOperations();

    expect(device.selectRows('SELECT id FROM recipes')).toHaveLength(200);
  });

  it('can try again after the disk was full', async () => {
    const device = await openImportScreen();
    await chooseFile(device, createPaprikaExport([{ name: 'Dal' }]));
    device.faults.isDatabaseFull = true;
    await pressButton('Import 1 recipe');
    expect(screen.getByText('Not enough space; nothing was lost')).toBeOnTheScreen();

    device.faults.isDatabaseFull = false;
    await pressButton('Try again');

    expect(screen.getByText('1 recipe added')).toBeOnTheScreen();
  });

  it('deletes the staged photos when the user leaves', async () => {
    const device = await openImportScreen();
    await chooseFile(device, createPaprikaExport([{ name: 'Dal', photo_data: 'AAAA' }]));
    expect(device.listCacheFiles()).toHaveLength(1);

    await pressButton('Back');

    expect(device.listCacheFiles()).toEqual([]);
  });
});
