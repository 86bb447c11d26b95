import { expect, test } from './support/app-fixture';
import { pickRecipes } from './support/cookbook-actions';

// 23:00 on Friday, January 8 in Los Angeles, when it is already Saturday in UTC.
const START_TIME = new Date('2027-01-09T07:00:00Z');

test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(({ page }) => page.clock.setSystemTime(START_TIME));

test('a planned week is kept after a reload', async ({ app, page }) => {
  await app.runDevAction('Load 12 sample recipes');
  await app.runDevAction('Restart unlocked');
  await app.openTab('Meal Plan');
  await expect(page.getByText('This week · Jan 4 – 10')).toBeVisible();
  await app.checkState('meal-plan-empty');

  for (const [day, titles] of Object.entries({
    'Mon 4': ['Tomato Basil Spaghetti'],
    'Tue 5': ['Miso Ramen'],
    'Thu 7': ['Shakshuka'],
    'today, Fri 8': ['Margherita Pizza', 'Greek Salad'],
    'Sun 10': ['Pumpkin Soup'],
  })) {
    await app.pressButton(`Plan ${day}, Nothing planned`);
    await pickRecipes(app, page, titles);
  }
  await page.reload();
  await app.openTab('Meal Plan');
  await expect(app.getControl('button', /^Remove /)).toHaveCount(6);
  await app.checkState('meal-plan-week');

  await app.pressButton('Next week');
  await expect(page.getByText('Nothing planned')).toHaveCount(7);
  await app.checkState('meal-plan-next-week');
  await app.pressButton('Back to this week');
  await app.pressButton('Remove Greek Salad from Friday, Jan 8');
  await expect(app.getControl('button', /^Remove /)).toHaveCount(5);
  await app.checkState('meal-plan-removed');

  await app.pressButton('Miso Ramen, Tuesday, Jan 5');
  await app.pressButton('Add to meal plan');
  await expect(page.getByRole('alert')).toBeHidden();
  await app.checkState('meal-plan-add-recipe');
  await app.pressButton(/^Sat 9, Tomorrow/);
  await expect(page.getByText('Planned for Saturday, Jan 9')).toBeVisible();
});

test('the week shows a skeleton, and then the longest title fits', async ({ app, page }) => {
  await app.runDevAction('Load edge-case recipes');
  await app.runDevAction('Restart unlocked');
  await expect(app.getControl('button', 'Toast')).toBeVisible();
  await app.runDevAction('Pause database reads');
  await app.openTab('Meal Plan');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.checkState('meal-plan-loading');
  await app.runDevAction('Clear all faults');

  await app.pressButton('Plan Mon 4, Nothing planned');
  await app.checkState('meal-plan-picker');
  await pickRecipes(app, page, ['Toast', '麻婆豆腐', 'Great-Aunt Wilhelmina']);

  await expect(app.getControl('button', /^Remove /)).toHaveCount(3);
  await app.checkState('meal-plan-edge-cases');
});
