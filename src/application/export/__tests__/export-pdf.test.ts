import { resolveFileUri } from '@application/photos/photo-files';
import { bookLabels } from '@presentation/strings/pdf';
import { seedPhoto, seedRecipe, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { exportPdf, type PdfRequest } from '../export-pdf';

const REQUEST: PdfRequest = {
  cookbookId: null,
  includesPhotos: true,
  destination: 'shareSheet',
  labels: bookLabels,
};

async function createFixture({ isUnlocked = true } = {}) {
  const { device, context } = await createTestContext({ isUnlocked });
  const photo = await seedPhoto(context);
  const recipes = await seedRecipes(context, [
    { title: 'Waffles', photos: [photo] },
    { title: 'apple pie' },
    { title: 'Éclairs' },
  ]);
  const controller = new AbortController();
  const getSharedHtml = () => new TextDecoder().decode(device.dialogs.sharedFiles[0].bytes);
  return {
    device,
    context,
    photo,
    recipes,
    controller,
    getSharedHtml,
    runExport: (overrides: Partial<PdfRequest> = {}, onProgress = (_progress) => undefined) =>
      exportPdf(context, { ...REQUEST, ...overrides }, { signal: controller.signal, onProgress }),
    listPrintedTitles: () => [...getSharedHtml().matchAll(/<h2><bdi>(.*?)</g)].map(([, title]) => title),
    listPrintedImages: () =>
      [...getSharedHtml().matchAll(/base64,([^"]+)/g)].map(([, base64]) => atob(base64)),
    readImage: ({ fileUri }) => context.fileSystem.readText(resolveFileUri(context, fileUri)),
    async seedCookbook(name: string, members = recipes) {
      const cookbook = { id: 'cookbook', name, createdAt: '2026-01-01T00:00:00.000Z' };
      await context.repositories.cookbooks.insertCookbook(
        cookbook,
        members.map((recipe) => recipe.id),
      );
      return cookbook.id;
    },
  };
}

describe('exportPdf', () => {
  afterEach(() => jest.useRealTimers());

  it('prints all recipes by title', async () => {
    const { runExport, listPrintedTitles } = await createFixture();

    await runExport();

    expect(listPrintedTitles()).toEqual(['apple pie', 'Éclairs', 'Waffles']);
  });

  it('prints a cookbook in its own order', async () => {
    const { runExport, listPrintedTitles, seedCookbook, recipes } = await createFixture();

    await runExport({ cookbookId: await seedCookbook('Sweet', [recipes[0], recipes[2]]) });

    expect(listPrintedTitles()).toEqual(['Waffles', 'Éclairs']);
  });

  it('names the file after the cookbook', async () => {
    const { device, runExport, seedCookbook } = await createFixture();

    await runExport({ cookbookId: await seedCookbook('100% 家常菜 / #1') });

    expect(device.dialogs.sharedFiles[0].name).toBe('100% 家常菜 #1.pdf');
  });

  it('leaves only the PDF in the cache, for the print service to read', async () => {
    const { device, runExport } = await createFixture();

    await runExport({ destination: 'printDialog' });

    expect(device.dialogs.printedFiles).toHaveLength(1);
    expect(device.listCacheFiles()).toEqual([expect.stringMatching(/^temporary\/.+\/My%20Recipes\.pdf$/)]);
  });

  it.each([
    ['US', 612, 792],
    ['CA', 612, 792],
    ['DE', 595, 842],
    [null, 595, 842],
  ])('uses in region %s a page of %i × %i points', async (regionCode, width, height) => {
    const { context, runExport } = await createFixture();
    context.regionCode = regionCode;
    const createPdf = jest.spyOn(context.printer, 'createPdf');

    await runExport();

    expect(createPdf).toHaveBeenCalledWith(
      expect.stringContaining(`size: ${width}pt ${height}pt`),
      expect.objectContaining({ width, height }),
    );
  });

  it('puts the first photo of a dish on the cover, not a source photo', async () => {
    const { context, photo, runExport, listPrintedImages, readImage } = await createFixture();
    await seedRecipe(context, { title: 'A card', photos: [await seedPhoto(context, { isSource: true })] });

    await runExport();

    expect(listPrintedImages()[0]).toBe(await readImage(photo));
  });

  it('uses the chosen cover of a cookbook', async () => {
    const { context, runExport, listPrintedImages, readImage, seedCookbook } = await createFixture();
    const cookbookId = await seedCookbook('Sweet');
    const cover = await seedPhoto(context);
    await context.repositories.cookbooks.setCover(cookbookId, cover.fileUri);

    await runExport({ cookbookId });

    expect(listPrintedImages()[0]).toBe(await readImage(cover));
  });

  it('embeds no image in a book without photos', async () => {
    const { runExport, listPrintedImages } = await createFixture();

    await runExport({ includesPhotos: false });

    expect(listPrintedImages()).toEqual([]);
  });

  it.each([
    ['missing', (fileSystem, uri) => fileSystem.deleteFile(uri)],
    ['unreadable', (fileSystem, uri) => fileSystem.writeText(uri, 'not an image')],
  ])('finishes the book and counts a photo that is %s', async (_description, damageFile) => {
    const { context, photo, runExport, listPrintedTitles } = await createFixture();
    await damageFile(context.fileSystem, resolveFileUri(context, photo.fileUri));

    expect(await runExport()).toEqual({ status: 'ok', value: { missingPhotoCount: 1 } });
    expect(listPrintedTitles()).toContain('Waffles');
  });

  it('refuses a user without the entitlement', async () => {
    const { device, runExport } = await createFixture({ isUnlocked: false });

    expect(await runExport()).toHaveProperty('failure.kind', 'entitlementRequired');
    expect(device.dialogs.sharedFiles).toEqual([]);
  });

  it('refuses an empty cookbook', async () => {
    const { runExport, seedCookbook } = await createFixture();

    expect(await runExport({ cookbookId: await seedCookbook('Empty', []) })).toHaveProperty(
      'failure.kind',
      'pdfEmpty',
    );
  });

  it('reports a full disk instead of omitting the photos', async () => {
    const { device, context, runExport } = await createFixture();
    const createPdf = jest.spyOn(context.printer, 'createPdf');
    device.faults.isFileSystemFull = true;

    expect(await runExport()).toHaveProperty('failure.kind', 'storageFull');
    expect(createPdf).not.toHaveBeenCalled();
  });

  it('reports an error of the printer', async () => {
    const { context, runExport } = await createFixture();
    context.printer.createPdf = () => Promise.reject(new Error('The web view failed'));

    expect(await runExport()).toHaveProperty('failure.kind', 'unexpected');
  });

  it('times out when the printer never answers', async () => {
    const { context, runExport } = await createFixture();
    context.printer.createPdf = () => new Promise(() => undefined);
    jest.useFakeTimers();

    const pendingResult = runExport();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await pendingResult).toHaveProperty('failure.kind', 'pdfTimeout');
  });

  it.each(['reading', 'measuring', 'photos', 'rendering'])(
    'leaves no file after a cancellation in the phase %s',
    async (cancelledPhase) => {
      const { device, controller, runExport } = await createFixture();

      const result = await runExport({}, ({ phase }) => {
        if (phase === cancelledPhase) controller.abort();
      });

      expect(result).toEqual({ status: 'cancelled' });
      expect(device.listCacheFiles()).toEqual([]);
    },
  );

  it('cancels without waiting for the printer', async () => {
    const { context, controller, runExport } = await createFixture();
    context.printer.createPdf = () => new Promise(() => controller.abort());

    expect(await runExport()).toEqual({ status: 'cancelled' });
  });
});
