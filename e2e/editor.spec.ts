import { expect, test, type AppDriver } from './support/app-fixture';
import { dragWithLongPress, getField, getPicturePath, listRowTexts } from './support/editor-driver';
import { installRenderRecorder } from './support/render-recorder';

const PHOTO_PATHS = ['shakshuka', 'shakshuka-plated'].map(getPicturePath);

async function addTwoPhotos(app: AppDriver) {
  await app.pressButton('Add photos');
  await app.pickFiles('Choose from gallery', PHOTO_PATHS);
  await app.getControl('button', 'Reorder cover photo').waitFor();
  await app.getControl('button', 'Reorder photo 2').waitFor();
}

function getPhotoUrl(app: AppDriver, photoName: string) {
  return app.getControl('button', `Reorder ${photoName}`).locator('img').last().getAttribute('src');
}

test.describe('a new recipe', () => {
  test.beforeEach(({ app }) => app.pressButton('Manual'));

  test('is typed in, saved and edited', async ({ app, page }) => {
    await app.checkState('editor-empty');
    await app.pressButton('Add photos');
    await app.checkState('editor-add-photos');
    await app.pickFiles('Choose from gallery', PHOTO_PATHS);
    await app.fillField('Title', 'Shakshuka');
    await app.fillField('Servings', '3');
    await app.pressButton('More servings');
    await app.fillField('Add tag', 'brunch, quick,');
    await getField(page, 'Ingredient 1').pressSequentially(
      '6 eggs\n800 g tomatoes\n2-3 tbsp olive oil\na pinch of cumin',
    );
    await getField(page, 'Step 1').pressSequentially(
      'Simmer the tomatoes with the oil and cumin until thick.\nTo finish:\nCrack in the eggs and cover.',
    );
    await expect(getField(page, 'Step 2')).toHaveValue('Crack in the eggs and cover.');
    await app.fillField('Notes', 'From Noa. Good with warm flatbread.');
    await getField(page, 'Source address').scrollIntoViewIfNeeded();
    await app.checkState('editor-steps');
    await app.pressButton('Save');

    await expect(page.getByText('4 servings').last()).toBeVisible();
    await app.pressButton(/^Edit/);
    await expect(page.getByText('Recipe saved')).toBeHidden();
    await app.checkState('editor-filled');
    await app.fillField('Title', 'Green Shakshuka');
    await app.pressButton('Close');
    await app.checkState('editor-discard-changes');
    await app.pressButton('Keep editing');
    await app.pressButton('Save');
    await app.pressButton('Back');
    await expect(page.getByTestId('recipe-card')).toHaveText([/Green Shakshuka/]);
    await expect(page.getByTestId('recipe-card')).toBeVisible();

    await app.pressButton(/^Add/);
    await app.pressButton('Manual');
    await app.fillField('Title', 'green shakshuka');
    await expect(page.getByText('You already have a recipe with this title')).toBeVisible();
    await getField(page, 'Add tag').click();
    await expect(app.getControl('button', 'Use tag brunch')).toBeVisible();
    await expect(page.getByText('Recipe saved')).toBeHidden();
    await app.checkState('editor-duplicate-title');
  });

  test('splits and removes rows with paste, Return and Backspace', async ({ app, page }) => {
    await page.evaluate(() => navigator.clipboard.writeText('- 2 eggs\r\n\r\n- 1 lemon 3 figs'));
    await getField(page, 'Ingredient 1').press('ControlOrMeta+v');
    await expect.poll(() => listRowTexts(page, 'Ingredient')).toEqual(['2 eggs', '1 lemon 3 figs']);

    for (let count = 0; count < '3 figs'.length; count++) await page.keyboard.press('ArrowLeft');
    await page.keyboard.type('\n1');
    await expect.poll(() => listRowTexts(page, 'Ingredient')).toEqual(['2 eggs', '1 lemon', '13 figs']);

    await app.pressButton('Add ingredient');
    await expect(getField(page, 'Ingredient 4')).toBeFocused();
    await page.keyboard.press('Backspace');
    await page.keyboard.type(', ripe');
    await expect.poll(() => listRowTexts(page, 'Ingredient')).toEqual(['2 eggs', '1 lemon', '13 figs, ripe']);
  });

  test('reorders rows and photos by dragging', async ({ app, page }) => {
    const getHandle = (name: string) => app.getControl('button', `Reorder ${name}`);
    await addTwoPhotos(app);
    const secondPhotoUrl = await getPhotoUrl(app, 'photo 2');
    await app.fillField('Ingredient 1', '1 egg\n2 figs\n3 limes');

    await dragWithLongPress(page, getHandle('ingredient 3'), getHandle('ingredient 1'));
    await expect.poll(() => listRowTexts(page, 'Ingredient')).toEqual(['3 limes', '1 egg', '2 figs']);

    await dragWithLongPress(page, getHandle('photo 2'), getHandle('cover photo'));
    await expect.poll(() => getPhotoUrl(app, 'cover photo')).toBe(secondPhotoUrl);
  });

  test('reorders steps and photos by tapping', async ({ app, page }) => {
    await addTwoPhotos(app);
    const secondPhotoUrl = await getPhotoUrl(app, 'photo 2');
    await app.pressButton('Reorder photo 2');
    await app.pressButton('Use as cover');
    await expect.poll(() => getPhotoUrl(app, 'cover photo')).toBe(secondPhotoUrl);

    await app.fillField('Step 1', 'Mix.\nServe.\nBake.\nCool.');
    await app.pressButton('Reorder step 2');
    await app.checkState('editor-reorder');
    await app.pressButton('Move to bottom');
    await expect.poll(() => listRowTexts(page, 'Step')).toEqual(['Mix.', 'Bake.', 'Cool.', 'Serve.']);
  });

  test('shows each error beside its field and scrolls to it', async ({ app, page }) => {
    await app.fillField('Servings', '1000');
    await app.fillField('Add tag', 'the one we had on holiday in the mountains');
    await app.fillField('Ingredient 1', '1 egg\n'.repeat(12));
    await app.fillField('Source address', 'grandma');
    await getField(page, 'Source address').click();
    await app.pressButton('Save');
    await expect(page.getByText('Give your recipe a title')).toBeInViewport();
    await app.checkState('editor-errors');

    await app.fillField('Title', 'Omelette');
    await app.fillField('Servings', '1,5');
    await app.fillField('Add tag', 'holiday');
    await app.pressButton('Save');
    await expect(page.getByText('Enter a full web address')).toBeInViewport();
    await app.checkState('editor-url-error');
  });

  test('asks before it is discarded, and survives a restart until then', async ({ app, page }) => {
    await app.fillField('Title', 'Plum Cake');
    await app.pressButton('Close');
    await app.checkState('editor-discard');
    await app.pressButton('Keep editing');

    await page.reload();
    await app.pressButton('Resume draft');
    await expect(getField(page, 'Title')).toHaveValue('Plum Cake');
    await app.pressButton('Close');
    await app.pressButton('Discard');
    await expect(page.getByText('No recipes yet — add your first')).toBeVisible();
    await expect(page.getByText('Plum Cake')).toBeHidden();
  });

  test('is saved with its photo once a full disk has space again', async ({ app, page }) => {
    const failure = page.getByText('Not enough space; nothing was lost');
    await app.fillField('Title', 'Shakshuka');
    await app.runDevAction('Fill the disk');
    await app.pressButton('Save');
    await expect(failure).toBeVisible();
    await app.checkState('editor-storage-full');
    await app.pressButton('Add photos');
    await app.pickFiles('Choose from gallery', PHOTO_PATHS[0]);
    await expect(page.getByLabel('Photo not added yet')).toBeVisible();
    await app.checkState('editor-photo-storage-full');

    await app.runDevAction('Clear all faults');
    await app.runDevAction('Pause file writes');
    await app.pressButton('Save');
    await app.checkState('editor-saving');
    await app.runDevAction('Clear all faults');
    await app.pressButton('Back');
    await expect(page.getByTestId('recipe-card').locator('img')).toBeVisible();
  });

  test('explains denied photo access', async ({ app }) => {
    await app.runDevAction('Deny photo access');
    await app.pressButton('Add photos');
    await app.pressButton('Choose from gallery');

    await expect(app.getControl('button', 'Open Settings')).toBeVisible();
    await app.checkState('editor-gallery-denied');
  });

  test('holds a long title, long lines and 30 tags', async ({ app, page }) => {
    const title = 'Slow-roasted lamb shoulder with preserved lemon and '.repeat(4).slice(0, 200);
    await app.fillField('Add tag', Array.from({ length: 30 }, (_, index) => `tag ${index},`).join(''));
    await app.fillField(
      'Ingredient 1',
      'For the marinade:\na generous handful of flat-leaf parsley, stalks and all, roughly chopped\nsalt\n2 kg lamb shoulder on the bone, at room temperature',
    );
    await getField(page, 'Step 1').click();
    await expect(page.getByText('not understood')).toHaveCount(2);
    await app.checkState('editor-long-lines');

    await app.fillField('Title', `${title}s`);
    await expect(page.getByText('A title can have up to 200 characters')).toBeVisible();
    await app.fillField('Title', title);
    await app.checkState('editor-long-title');
  });

  test('shows a paste of a thousand lines as plain text', async ({ app, page }) => {
    await page.evaluate(() => navigator.clipboard.writeText('1 egg\n'.repeat(1000)));
    await getField(page, 'Ingredient 1').press('ControlOrMeta+v');

    await expect(getField(page, 'Ingredients, one per line')).toHaveValue('1 egg\n'.repeat(1000));
    await app.checkState('editor-plain-text-rows');
  });

  test('keeps a row that is added to a long list in view', async ({ app, page }) => {
    await app.fillField('Ingredient 1', '1 egg\n'.repeat(40).trim());
    await app.pressButton('Add ingredient');

    await expect(getField(page, 'Ingredient 41')).toBeFocused();
    await expect(getField(page, 'Ingredient 41')).toBeInViewport();
  });
});

test('a keystroke in a 60-line editor re-renders one row', async ({ app, page }) => {
  const lines = Array.from({ length: 60 }, (_, index) => `${index + 1} g flour`);
  await page.addInitScript(installRenderRecorder);
  await page.reload();
  await app.pressButton('Manual');
  await app.fillField('Ingredient 1', lines.join('\n'));
  await getField(page, 'Ingredient 30').click();

  await page.evaluate(() => (window.renderedLabels = []));
  await page.keyboard.type('s');
  await expect(getField(page, 'Ingredient 30')).toHaveValue('30 g flours');

  const renderedLabels = await page.evaluate(() => window.renderedLabels);
  expect(renderedLabels).toContain('Ingredient 30');
  expect(renderedLabels.filter((label) => label !== null && !/ingredient 30$/i.test(label))).toEqual([]);
  expect(renderedLabels.length).toBeLessThan(20);
});
