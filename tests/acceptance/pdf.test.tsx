import { resolveFileUri } from '@application/photos/photo-files';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getControl,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { seedPhoto, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

async function createCollection() {
  const { device, context } = await createTestContext({ isUnlocked: true });
  const photo = await seedPhoto(context);
  const [, soup] = await seedRecipes(context, [
    { title: 'Almond Cake', tagNames: ['gluten free'], photos: [photo] },
    { title: 'Bean Soup' },
  ]);
  const { cookbooks } = context.repositories;
  await cookbooks.insertCookbook({ id: '1', name: 'Weeknights', createdAt: soup.createdAt }, [soup.id]);
  await cookbooks.insertCookbook({ id: '2', name: 'Someday', createdAt: soup.createdAt }, []);
  return { device, photoUri: resolveFileUri(context, photo.fileUri) };
}

async function openPdfExport(device) {
  await renderApp(device);
  await openTab('Settings');
  await pressButton('Export & Backup');
  await pressButton('Print / PDF');
}

function readHtml([file]) {
  return new TextDecoder().decode(file.bytes);
}

describe('print and PDF', () => {
  it('acceptance 11: a dietary tag prints as plain text, with no badge and no verification wording', async () => {
    const { device } = await createCollection();
    await openPdfExport(device);

    await pressButton('Share PDF');

    const html = readHtml(device.dialogs.sharedFiles);
    expect(html).toContain('<bdi>Tags: <bdi>gluten free</bdi></bdi></p>');
    expect(html).not.toMatch(/badge|verif|certif|allergen|nutrition|calorie|[✓✔]/i);
  });

  it('prints the cookbook from which the screen was opened', async () => {
    const { device } = await createCollection();
    await renderApp(device);
    await openTab('Cookbooks');
    await pressButton('Weeknights');
    await pressButton('Export PDF');

    await pressButton('Print');

    expect(readHtml(device.dialogs.printedFiles)).toContain('Bean Soup');
    expect(readHtml(device.dialogs.printedFiles)).not.toContain('Almond Cake');
  });

  it('omits the photos on request', async () => {
    const { device } = await createCollection();
    await openPdfExport(device);

    await pressControl('radio', 'Without photos');
    await pressButton('Share PDF');

    expect(readHtml(device.dialogs.sharedFiles)).not.toContain('<img');
  });

  it.each([
    [199, 0],
    [200, 1],
  ])('with %i recipes has %i hint about smaller photos', async (recipeCount, expectedHintCount) => {
    const { device, context } = await createTestContext({ isUnlocked: true });
    await seedRecipes(context, Array(recipeCount).fill({}));

    await openPdfExport(device);

    expect(screen.getByText(`${recipeCount} recipes, by title`)).toBeVisible();
    expect(screen.queryAllByText(/^Photos are smaller in a book this long/)).toHaveLength(expectedHintCount);
  });

  it('opens for a free user after the purchase', async () => {
    const { device, context } = await createTestContext();
    await seedRecipes(context, [{}]);
    await openPdfExport(device);

    await pressButton(/^Unlock for/);
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });

  it('explains why an empty cookbook cannot be printed', async () => {
    await openPdfExport((await createCollection()).device);

    await pressButton('All recipes');
    await pressControl('radio', 'Someday');

    expect(screen.getByText(/This cookbook is empty/)).toBeVisible();
    expect(getControl('button', 'Print')).toBeDisabled();
  });

  it('says how many photos were omitted as unreadable', async () => {
    const { device, photoUri } = await createCollection();
    device.files.delete(photoUri);
    await openPdfExport(device);

    await pressButton('Print');

    expect(screen.getByText('1 photo couldn’t be read and was left out.')).toBeVisible();
  });

  it('returns to the options on Cancel', async () => {
    const { device } = await createCollection();
    device.services.printer.createPdf = () => new Promise(() => undefined);
    await openPdfExport(device);
    await pressButton('Print');

    await pressButton('Cancel');

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(getControl('button', 'Print')).toBeEnabled();
  });

  it('suggests a smaller book after a timeout', async () => {
    const { device } = await createCollection();
    device.services.printer.createPdf = () => new Promise(() => undefined);
    await openPdfExport(device);

    await pressButton('Print');
    await advanceTime(90_000);

    expect(screen.getByText(/took too long to make. Try it without photos/)).toBeVisible();
  });

  it('leads from an empty collection to the library', async () => {
    await openPdfExport((await createTestContext({ isUnlocked: true })).device);

    await pressButton('Go to Library');

    expect(screen.getByText('No recipes yet — add your first')).toBeVisible();
  });
});
