import type { Page } from '@playwright/test';

export function writeClipboard(page: Page, text: string) {
  return page.evaluate((value) => navigator.clipboard.writeText(value), text);
}
