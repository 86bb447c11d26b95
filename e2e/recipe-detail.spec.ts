import type { Page } from '@playwright/test';
import { expect, test, type AppDriver } from './support/app-fixture';

async function openRecipe(app: AppDriver, page: Page, searchText: string) {
  await page.getByRole('searchbox').fill(searchText);
  await expect(page.getByTestId('recipe-card')).toHaveCount(1);
  await page.getByTestId('recipe-card').click();
  await expect(app.getControl('button', 'More')).toBeVisible();
}

async function scrollPage(page: Page, distance: number) {
  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, distance);
}

/** Starts slowly and sets its own timestamps, because the gestures read the velocity of the first moves. */
async function dispatchSwipe(page: Page, start: { x: number; y: number }, { deltaX = 0, deltaY = 0 }) {
  const moveCount = 16;
  const frameSeconds = 0.016;
  const startSeconds = Date.now() / 1000;
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index <= moveCount; index++) {
    const progress = (index / moveCount) ** 3;
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x + deltaX * progress, y: start.y + deltaY * progress }],
      timestamp: startSeconds + index * frameSeconds,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('with the sample recipes', () => {
  test.beforeEach(({ app }) => app.runDevAction('Load 12 sample recipes'));

  test('a doubled recipe is shared with its doubled amounts', async ({ app, page }) => {
    await openRecipe(app, page, 'Tomato Basil Spaghetti');
    await app.checkState('recipe-locked');
    await app.pressButton('4 servings');
    await app.checkState('recipe-scale-sheet');
    await app.fillField('Servings', '0');
    await app.pressButton('Apply');
    await app.checkState('recipe-scale-error');
    await app.pressButton('×2');
    await page.getByRole('checkbox').first().click();
    await app.checkState('recipe-scaled');
    await scrollPage(page, 5000);
    await expect(page.getByText('Amounts in the steps are for 4 servings.')).toBeVisible();
    await app.checkState('recipe-scrolled');
    await app.pressButton('More');
    await app.checkState('recipe-menu');
    const { buffer } = await app.receiveFile('Share as text');

    expect(buffer.toString()).toContain('Tomato Basil Spaghetti\nServes 8');
  });

  test('Metric converts the oven temperatures', async ({ app, page }) => {
    await app.runDevAction('Restart unlocked');
    await openRecipe(app, page, 'Blueberry Pie');
    await app.pressControl('radio', 'Metric');
    await app.checkState('recipe-metric');

    await expect(page.getByText(/^Bake at 204°C for 20 minutes, then at 177°C/)).toBeVisible();
  });

  test('a recipe without servings steps through multipliers', async ({ app, page }) => {
    await openRecipe(app, page, 'Chocolate Chip Cookies');
    await app.pressButton('Make more');
    await app.checkState('recipe-multiplier');

    await expect(page.getByText('Batch ×1½')).toBeVisible();
  });

  test('photos swipe in the carousel and the viewer, and a pull closes the viewer', async ({ app, page }) => {
    await openRecipe(app, page, 'Shakshuka');
    await expect(app.getControl('button', 'Photo 1 of 3').locator('img')).toHaveCount(3);
    await dispatchSwipe(page, { x: 340, y: 200 }, { deltaX: -280 });
    await expect(page.getByText('2 / 3')).toBeVisible();
    await app.pressButton('Photo 2 of 3');
    await app.checkState('photo-viewer');
    await dispatchSwipe(page, { x: 340, y: 420 }, { deltaX: -280 });
    await expect(app.getControl('img', 'Photo 3 of 3')).toBeVisible();
    await dispatchSwipe(page, { x: 195, y: 350 }, { deltaY: 300 });

    await expect(app.getControl('button', 'Zoom in')).toBeHidden();
    await expect(app.getControl('heading', 'Shakshuka')).toBeVisible();
  });

  test('the carousel keeps its photo at the full width when the window widens', async ({ app, page }) => {
    await openRecipe(app, page, 'Shakshuka');
    await app.checkState('recipe-carousel');
    await dispatchSwipe(page, { x: 340, y: 200 }, { deltaX: -280 });
    const photos = app.getControl('button', 'Photo 2 of 3').locator('img');
    await expect(photos).toHaveCount(3);

    await page.setViewportSize({ width: 820, height: 1180 });

    await expect
      .poll(() => photos.evaluateAll((images) => images.map((image) => image.getBoundingClientRect().left)))
      .toEqual([-820, 0, 820]);
  });
});

test.describe('with the edge-case recipes', () => {
  test.beforeEach(({ app }) => app.runDevAction('Load edge-case recipes'));

  test('thirty tags are collapsed until they are asked for', async ({ app, page }) => {
    await openRecipe(app, page, 'Wilhelmina');
    await expect(page.getByText('your tag')).toHaveCount(3);
    await app.checkState('recipe-long-content');
    await scrollPage(page, 5000);
    await app.checkState('recipe-long-content-scrolled');
    await app.pressButton('27 more tags');

    await expect(page.getByText('your tag')).toHaveCount(30);
    await app.checkState('recipe-all-tags');
  });

  test('a source photo is magnified without a gesture', async ({ app, page }) => {
    await openRecipe(app, page, 'Grandma');
    await app.checkState('recipe-source-photo');
    await app.pressButton('Source photo 1 of 1');
    await app.pressButton('Zoom in');
    await app.checkState('photo-viewer-magnified');

    const { width } = await app.getControl('img', 'Photo 1 of 1').boundingBox();
    expect(width).toBeGreaterThan(2 * page.viewportSize().width);
  });

  test('a skeleton shows until the recipe has loaded', async ({ app, page }) => {
    await expect(page.getByTestId('recipe-card')).toHaveCount(4);
    await app.runDevAction('Pause database reads');
    await app.pressButton('麻婆豆腐');
    await expect(app.getControl('progressbar', 'Loading')).toBeVisible();
    await app.checkState('recipe-loading');
    await app.runDevAction('Clear all faults');

    await expect(app.getControl('heading', '麻婆豆腐')).toBeVisible();
    await app.checkState('recipe-no-photo');
  });

  test('a recipe that no longer exists leads back to the library', async ({ app, page }) => {
    await expect(page.getByTestId('recipe-card')).toHaveCount(4);
    await app.runDevAction('Delete recipes without a reload');
    await app.pressButton('Toast');
    await app.checkState('recipe-missing');
    await app.pressButton('Go to Library');

    await expect(app.getControl('heading', 'Library')).toBeVisible();
  });

  test('Delete asks first and returns to the library', async ({ app, page }) => {
    await app.pressButton('Toast');
    await app.checkState('recipe-title-only');
    await app.pressButton('More');
    await app.pressButton('Delete recipe');
    await app.checkState('recipe-delete');
    await app.pressButton('Delete');

    await expect(page.getByText('3 recipes', { exact: true })).toBeVisible();
  });
});
