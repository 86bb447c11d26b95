import { readFileSync } from 'node:fs';
import { expect, test } from './support/app-fixture';
import { getField, getPicturePath } from './support/editor-driver';

const CARD_FILE = {
  name: 'card.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync(getPicturePath('recipe-card')),
};
const UNREADABLE_FILE = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') };

test.beforeEach(({ app }) => app.pressButton('From photo'));

test('a recipe is transcribed beneath its source photos', async ({ app, page }) => {
  await app.checkState('photo-import');
  await app.pickFiles('Choose from gallery', [CARD_FILE, CARD_FILE]);
  await expect(getField(page, 'Title')).toHaveValue('');
  await app.fillField('Title', 'Lemon Rice');
  await getField(page, 'Ingredient 1').pressSequentially('2 cups rice\n1 lemon, juice');
  await app.checkState('editor-source-photo');

  await getField(page, 'Source address').click();
  await app.pressButton(/^Source photo 1 \/ 2/);
  const photo = page.getByRole('img', { name: 'Source photo 2 / 2' });
  await expect(photo).toBeInViewport();
  const { width, height } = page.viewportSize();
  // A double tap has no effect until the new photo is measured.
  await expect(async () => {
    await page.mouse.dblclick(width / 3, height / 4, { delay: 40 });
    await expect
      .poll(async () => (await photo.boundingBox()).width, { timeout: 3000 })
      .toBeGreaterThan(width * 1.5);
  }).toPass();
  await app.checkState('editor-source-photo-zoomed');

  await app.pressButton('Hide source photo');
  await expect(photo).toBeHidden();
  await app.checkState('editor-source-photo-collapsed');

  await app.pressButton('Save');
  await app.pressButton('Back');
  await expect(page.getByTestId('recipe-card')).toBeVisible();
});

test('a portrait page fills the width and starts at its top', async ({ app, page, browser }) => {
  const textPage = await browser.newPage();
  await textPage.setContent(
    `<h1>Plum Cake</h1>${'<p>Halve the plums and press them into the batter.</p>'.repeat(40)}`,
  );
  const buffer = await textPage.screenshot({ fullPage: true });
  await textPage.close();
  await app.pickFiles('Choose from gallery', { name: 'page.png', mimeType: 'image/png', buffer });
  const photo = page.getByRole('img', { name: 'Source photo' });

  await expect.poll(async () => (await photo.boundingBox()).y).toBeGreaterThan(0);
  expect((await photo.boundingBox()).width).toBe(page.viewportSize().width);
  await app.checkState('editor-source-photo-portrait');
});

test('the camera takes several photos in a row without a network request', async ({ app, page, context }) => {
  const requestUrls: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  await page.reload();
  await app.pressButton('From photo');
  await app.pressButton('Take photos');
  await app.pressButton('Take photo');
  await expect(page.getByLabel('1 photo taken')).toBeVisible();
  await app.pressButton('Take photo');
  await expect(page.getByLabel('2 photos taken')).toBeVisible();
  await app.checkState('camera');
  await app.pressButton('Done');

  await expect(page.getByText('Source photo 1 / 2')).toBeVisible();
  expect(
    requestUrls.filter((url) => /^https?:/.test(url) && !url.startsWith(process.env.PREVIEW_ORIGIN)),
  ).toEqual([]);
});

test('denied camera access is explained', async ({ app, page }) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await app.pressButton('Take photos');

  await expect(app.getControl('button', 'Open Settings')).toBeVisible();
  await app.checkState('camera-denied');
});

test('a camera that fails to start offers a retry', async ({ app, page }) => {
  await page.evaluate(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    // The permission request passes `video: true`; the preview passes constraints.
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('Device in use', 'NotReadableError'));
  });
  await app.pressButton('Take photos');
  await expect(page.getByText('The camera didn’t start')).toBeVisible();
  await app.checkState('camera-unavailable');

  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await app.pressButton('Try again');
  await expect(app.getControl('button', 'Take photo')).toBeEnabled();
});

test('a photo that is taken on a full disk is added once space is free', async ({ app, page }) => {
  await app.runDevAction('Fill the disk');
  await app.pressButton('Take photos');
  await app.pressButton('Take photo');
  await expect(app.getControl('button', 'Try again')).toBeVisible();
  await app.checkState('camera-storage-full');

  await app.runDevAction('Clear all faults');
  await app.pressButton('Try again');
  await app.pressButton('Done');
  await expect(page.getByRole('img', { name: 'Source photo' })).toBeVisible();
});

test('denied gallery access is explained', async ({ app }) => {
  await app.runDevAction('Deny photo access');
  await app.pressButton('Choose from gallery');

  await expect(app.getControl('button', 'Open Settings')).toBeVisible();
  await app.checkState('photo-import-gallery-denied');
});

test('cancelling while the photos are stored leaves no draft', async ({ app, page }) => {
  await app.runDevAction('Pause file writes');
  await app.pickFiles('Choose from gallery', [CARD_FILE, CARD_FILE]);
  await expect(page.getByText('Photo 1 of 2')).toBeVisible();
  await app.checkState('photo-import-progress');
  await app.pressButton('Cancel');
  await app.runDevAction('Clear all faults');

  await expect(page.getByText('No recipes yet — add your first')).toBeVisible();
  await expect(app.getControl('button', 'Resume draft')).toBeHidden();
});

test('an unreadable image does not lose the others', async ({ app, page }) => {
  await app.pickFiles('Choose from gallery', UNREADABLE_FILE);
  await expect(page.getByText('1 photo couldn’t be read')).toBeVisible();
  await app.checkState('photo-import-unreadable');

  await app.pickFiles('Choose from gallery', [UNREADABLE_FILE, CARD_FILE]);
  await expect(page.getByRole('img', { name: 'Source photo' })).toBeVisible();
  await expect(page.getByText('1 photo couldn’t be read')).toBeVisible();
  await app.checkState('editor-unreadable-image');
});
