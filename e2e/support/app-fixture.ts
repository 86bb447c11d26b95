import { test as baseTest, expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { assertAccessible, DEV_MENU_TAB_SELECTOR } from './accessibility';
import { installPausableTimers, writeScreenshots } from './screenshots';

const ANIMATION_DELAY_MS = 450;
const DEV_ACTION_TIMEOUT_MS = 180_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

function createAppDriver(page: Page, projectName: string) {
  /** `name` is the accessible name or, for a row or card with several texts, its title. */
  function getControl(role, name: string | RegExp) {
    const namedControl = page.getByRole(role, { name, exact: true });
    if (name instanceof RegExp) return namedControl;
    const namePrefix = new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
    const title = page.getByText(name, { exact: true });
    return namedControl.or(page.getByRole(role, { name: namePrefix }).filter({ has: title }));
  }
  const pressControl = (role, name: string | RegExp) => getControl(role, name).click();
  const pressButton = (name: string | RegExp) => pressControl('button', name);

  return {
    getControl,
    pressControl,
    pressButton,
    openTab: (name: string) => pressControl('tab', name),
    fillField: (name: string, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text),
    getFixtureUrl: (pathname: string) => `${process.env.FIXTURE_ORIGIN}${pathname}`,

    /** Returns the titles of the mounted library cards in visual order, which recycling keeps out of the DOM order. */
    listCardTitles: () =>
      page.getByTestId('recipe-card').evaluateAll((cards) =>
        cards
          .map((card) => ({ title: card.innerText.split('\n')[0], box: card.getBoundingClientRect() }))
          .sort((first, second) => first.box.top - second.box.top || first.box.left - second.box.left)
          .map((card) => card.title),
      ),

    async runDevAction(label: string) {
      await page.locator(DEV_MENU_TAB_SELECTOR).click();
      await page.getByTestId('dev-menu').getByRole('button', { name: label, exact: true }).click();
      await expect(page.getByTestId('dev-menu')).toBeHidden({ timeout: DEV_ACTION_TIMEOUT_MS });
    },

    /** Presses the button that opens a gallery or document picker, and picks `files`. */
    async pickFiles(buttonName: string | RegExp, files) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(buttonName)]);
      await fileChooser.setFiles(files);
    },

    /** Presses the button that shares, saves or prints a file, and returns that file. */
    async receiveFile(buttonName: string | RegExp) {
      const [download] = await Promise.all([page.waitForEvent('download'), pressButton(buttonName)]);
      const buffer = await readFile(await download.path());
      return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
    },

    /** Names the state on screen. The flows project scans it; the screenshots project writes it to files. */
    async checkState(stateName: string) {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await (projectName === 'screenshots' ? writeScreenshots : assertAccessible)(page, stateName);
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Each test starts on a fresh install, and fails if the app throws an uncaught error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, runTest, testInfo) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    if (testInfo.project.name === 'screenshots') await page.addInitScript(installPausableTimers);
    await page.goto(process.env.PREVIEW_ORIGIN);
    await expect.soft(page.getByRole('heading', { name: 'Library' })).toBeVisible();
    expect(pageErrors).toEqual([]);

    await runTest(createAppDriver(page, testInfo.project.name));

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
