import { expect, test } from './support/app-fixture';

const MAX_MOUNTED_CARD_COUNT = 59;

// Loading the collection is slow, so the checks are steps of one test.
test('the library stays sound with 10,000 recipes', async ({ app, page }) => {
  await app.runDevAction('Load 10,000 generated recipes');
  await expect(page.getByText('10,000 recipes')).toBeVisible();
  const cards = page.getByTestId('recipe-card');

  await test.step('the list loads thumbnails only', async () => {
    await expect(cards.locator('img').first()).toBeVisible();
    await expect(cards.locator('img:not([src$=".thumb.jpg"])')).toHaveCount(0);
  });

  await test.step('fewer than 60 cards are mounted while scrolling through several pages', async () => {
    await page.mouse.move(195, 500);
    for (let scrollCount = 0; scrollCount < 12; scrollCount += 1) {
      const previousTitles = await app.listCardTitles();
      await page.mouse.wheel(0, 1500);
      await expect.poll(app.listCardTitles).not.toEqual(previousTitles);
      expect(await cards.count()).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
    }
    await app.checkState('library-without-photos');
  });

  await test.step('the scroll position survives opening a recipe', async () => {
    const expectedTitles = await app.listCardTitles();
    await cards.nth(3).dispatchEvent('click');
    await app.pressButton('Back');
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
    await expect.poll(app.listCardTitles).toEqual(expect.arrayContaining(expectedTitles.slice(3, 7)));
  });

  await test.step('a slow search result does not replace a newer one', async () => {
    await app.runDevAction('Pause database reads');
    await page.getByRole('searchbox').fill('salt');
    await page.getByRole('searchbox').fill('salsify');
    await app.runDevAction('Clear all faults');
    await expect(page.getByText('2 of 10,000 recipes')).toBeVisible();
    await expect(cards).toHaveCount(2);
  });
});
