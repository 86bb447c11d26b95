import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './app-fixture';

/** Chooses `titles`, in order, in the open recipe picker, without confirming. */
async function selectRecipes(app: AppDriver, page: Page, titles: string[]) {
  for (const title of titles) {
    await page.getByRole('dialog').getByRole('searchbox').fill(title);
    await expect(
      page.getByRole('dialog').getByRole('checkbox', { name: /^(?!.*, \d+ recipes?$)/ }),
    ).toHaveCount(1);
    await app.pressControl('checkbox', new RegExp(title));
  }
}

export async function pickRecipes(app: AppDriver, page: Page, titles: string[]) {
  await selectRecipes(app, page, titles);
  await app.pressButton(/^Add \d+ recipes?$/);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

export async function createCookbook(app: AppDriver, name: string) {
  await app.getControl('button', 'New cookbook').first().click();
  await app.fillField('Name', name);
  await app.pressButton('Create');
}
