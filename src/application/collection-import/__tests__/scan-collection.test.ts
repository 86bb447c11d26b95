import { ENTRY_MAX_BYTE_COUNT } from '@domain/collection-import/collection-item';
import {
  createFile,
  createPaprikaEntry,
  createPaprikaExport,
  createZipFile,
} from '@tests/support/collection-files';
import { listRecipeTitles } from '@tests/support/seed-recipes';
import { unwrapResult } from '@tests/support/unwrap-result';
import { strToU8, zipSync } from 'fflate';
import { gzipSync } from 'node:zlib';
import { scanCollection } from '../scan-collection';
import {
  createAbortingOptions,
  createImportContext,
  createPaprikaPhoto,
  DEFAULT_OPTIONS,
} from './run-import';

const MEGABYTE = 1024 * 1024;

/** Returns an export whose central directory declares `byteCount` for its one entry. */
function createExportWithDeclaredSize(byteCount: number) {
  const bytes = Buffer.from(zipSync({ 'Dal.crumb': strToU8('{}') }, { level: 0 }));
  const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(byteCount, uncompressedSizeOffset);
  return createFile('large.zip', bytes);
}

describe('scanCollection', () => {
  it('sorts the recipes into new, skipped and failed without changing the library', async () => {
    const { context, scanFile, importFile } = await createImportContext();
    await importFile(createPaprikaExport([{ name: 'Dal' }]));

    const result = await scanFile(
      createPaprikaExport([{ name: 'Dal' }, { name: 'Pie', notes: {} }, { name: 'Tea' }, { name: 'Tea' }]),
    );

    expect(unwrapResult(result)).toMatchObject({
      formats: ['paprika'],
      pending: [{ title: 'Tea' }],
      skipped: [
        { title: 'Dal', reason: 'alreadyInLibrary' },
        { title: 'Tea', reason: 'repeatedInFile' },
      ],
      failed: [{ title: 'Pie', failure: { kind: 'recipeCorrupt' } }],
    });
    expect(await listRecipeTitles(context)).toEqual(['Dal']);
  });

  it('ignores macOS metadata and files that hold no recipe', async () => {
    const { scanFile } = await createImportContext();

    const result = await scanFile(
      createZipFile('a.zip', {
        'Recipes/Tea.crumb': { name: 'Tea' },
        'Recipes/settings.json': { theme: 'dark' },
        '__MACOSX/Recipes/._Tea.crumb': '\0\x05\x16\x07',
      }),
    );

    expect(unwrapResult(result)).toMatchObject({ pending: [{ title: 'Tea' }], failed: [] });
  });

  it('names an unreadable entry after its file', async () => {
    const { scanFile } = await createImportContext();

    const result = await scanFile(
      createZipFile('a.zip', {
        'Dal.paprikarecipe': createPaprikaEntry({ name: 'Dal' }).slice(0, 40),
        'Pie/recipe.json': '{"name":',
        'Tea.paprikarecipe': createPaprikaEntry({ name: 'Tea' }),
      }),
    );

    expect(unwrapResult(result).failed).toEqual([
      { title: 'Dal', failure: { kind: 'recipeCorrupt' } },
      { title: 'Pie', failure: { kind: 'jsonSyntaxInvalid' } },
    ]);
  });

  it('reports an entry that another with the same path replaces', async () => {
    const { scanFile } = await createImportContext();
    const { bytes } = createZipFile('a.zip', { 'Pie.crumb': { uuid: '1' }, 'Tea.crumb': { uuid: '2' } });
    const zipText = Buffer.from(bytes).toString('latin1').replaceAll('Tea.crumb', 'Pie.crumb');

    const result = await scanFile(createFile('a.zip', Buffer.from(zipText, 'latin1')));

    expect(unwrapResult(result).failed).toEqual([{ title: 'Pie', failure: { kind: 'entryPathRepeated' } }]);
  });

  it('writes the photos of one entry to files before it reads the next', async () => {
    const { context, scanFile } = await createImportContext();
    const readBytes = jest.spyOn(context.fileSystem, 'readBytes');
    const writeBase64 = jest.spyOn(context.fileSystem, 'writeBase64');

    await scanFile(
      createPaprikaExport(['Dal', 'Pie'].map((name) => ({ name, photos: [createPaprikaPhoto(name)] }))),
    );

    expect(writeBase64.mock.invocationCallOrder[0]).toBeLessThan(readBytes.mock.invocationCallOrder.at(-1));
  });

  it.each([
    ['unknownCollectionFormat', createZipFile('photos.zip', { 'a.jpg': 'image' })],
    ['archiveCorrupt', createFile('a.zip', createPaprikaExport([{ name: 'Dal' }]).bytes.slice(0, 60))],
    ['collectionEmpty', createFile('a.csv', 'Title,Steps\n')],
    ['workbookUnsupported', createZipFile('Recipes.XLSX', { 'workbook.xml': '<workbook/>' })],
    ['collectionTooNew', createFile('newer.json', '{"schemaVersion":2}')],
    ['backupNeedsRestore', createFile('a.keepspoon', 'encrypted')],
  ])('fails with %s and leaves no temporary file', async (kind, file) => {
    const { device, scanFile } = await createImportContext();

    expect(await scanFile(file)).toEqual({ status: 'failed', failure: { kind } });
    expect(device.listCacheFiles()).toEqual([]);
  });

  it.each([
    ['entryTooLarge', ENTRY_MAX_BYTE_COUNT + 1],
    ['storageFull', 60 * MEGABYTE],
  ])('fails with %s before it extracts an entry of %d bytes', async (kind, byteCount) => {
    const { context, scanFile } = await createImportContext();
    context.fileSystem.getAvailableByteCount = () => 50 * MEGABYTE;
    const extractZip = jest.spyOn(context.archiver, 'extractZip');

    expect(await scanFile(createExportWithDeclaredSize(byteCount))).toMatchObject({ failure: { kind } });
    expect(extractZip).not.toHaveBeenCalled();
  });

  it.each([ENTRY_MAX_BYTE_COUNT + 1, 10])(
    'refuses gzip that expands past the limit and declares %d bytes',
    async (declaredByteCount) => {
      const { scanFile } = await createImportContext();
      const bytes = gzipSync(Buffer.alloc(ENTRY_MAX_BYTE_COUNT + 1), { level: 1 });
      bytes.writeUInt32LE(declaredByteCount, bytes.length - 4);

      expect(await scanFile(createFile('a.paprikarecipe', bytes))).toMatchObject({
        failure: { kind: 'entryTooLarge' },
      });
    },
  );

  it('refuses a CSV file past the limit before it copies the file', async () => {
    const { context } = await createImportContext();
    const document = { uri: 'content://absent', name: 'a.csv', byteCount: ENTRY_MAX_BYTE_COUNT + 1 };

    expect(await scanCollection(context, document, DEFAULT_OPTIONS)).toMatchObject({
      failure: { kind: 'entryTooLarge' },
    });
  });

  it('leaves no temporary file when it is cancelled', async () => {
    const { device, scanFile } = await createImportContext();
    const file = createPaprikaExport([{ name: 'Dal', photos: [createPaprikaPhoto('dal')] }, { name: 'Pie' }]);

    const result = await scanFile(
      file,
      createAbortingOptions(({ recipeCount }) => recipeCount === 1),
    );

    expect(result).toEqual({ status: 'cancelled' });
    expect(device.listCacheFiles()).toEqual([]);
  });
});
