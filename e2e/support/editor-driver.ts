import type { Locator, Page } from '@playwright/test';

const DRAG_ACTIVATION_DELAY_MS = 500;

export function getPicturePath(name: string) {
  return `dev/sample-data/pictures/${name}.jpg`;
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function listRowTexts(page: Page, labelPrefix: 'Ingredient' | 'Step') {
  return page
    .getByRole('textbox', { name: new RegExp(`^${labelPrefix} `) })
    .evaluateAll((inputs) => inputs.map((input) => input.value));
}

export async function dragWithLongPress(page: Page, source: Locator, target: Locator) {
  await source.hover();
  const box = await target.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_DELAY_MS);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 20 });
  await page.waitForTimeout(DRAG_ACTIVATION_DELAY_MS);
  await page.mouse.up();
}
