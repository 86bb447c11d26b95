import type { Page } from '@playwright/test';
import { DEV_MENU_TAB_SELECTOR } from './accessibility';

/** After a resize, sortable rows are measured again and then slide for 300 ms. */
const LAYOUT_DELAY_MS = 600;
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 820, height: 1180 };

// The tablet comes last, because its taller viewport can reset the scroll offset.
const VARIANTS = {
  '390-light': { viewport: PHONE, colorScheme: 'light' },
  '390-dark': { viewport: PHONE, colorScheme: 'dark' },
  '390-large-text': { viewport: PHONE, colorScheme: 'light', fontScale: 2 },
  '320-dark': { viewport: SMALL_PHONE, colorScheme: 'dark' },
  '320-light': { viewport: SMALL_PHONE, colorScheme: 'light' },
  '820-light': { viewport: TABLET, colorScheme: 'light' },
  '820-dark': { viewport: TABLET, colorScheme: 'dark' },
};

async function applyVariant(page: Page, { viewport, colorScheme, fontScale = 1 }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('fontscalechange', { detail })),
    fontScale,
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Runs in the page. While `areLongTimersPaused` is set, a toast stays on screen for every variant. */
export function installPausableTimers() {
  const setNativeTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...callbackArguments) => {
    if (!(delayMs >= 2000)) return setNativeTimeout(callback, delayMs, ...callbackArguments);
    // clearTimeout also clears an interval.
    const intervalId = setInterval(() => {
      if (window.areLongTimersPaused) return;
      clearInterval(intervalId);
      callback(...callbackArguments);
    }, delayMs);
    return intervalId;
  };
}

/** Writes screenshots/<variant>/<stateName>.png. SCREENSHOT_VARIANTS, comma-separated, limits the variants. */
export async function writeScreenshots(page: Page, stateName: string) {
  await page.evaluate(() => (window.areLongTimersPaused = true));
  for (const variantName of process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS)) {
    await applyVariant(page, VARIANTS[variantName]);
    await page.screenshot({
      path: `screenshots/${variantName}/${stateName}.png`,
      scale: VARIANTS[variantName].viewport === PHONE ? 'device' : 'css',
      style: `${DEV_MENU_TAB_SELECTOR} { display: none !important }`,
    });
  }
  await applyVariant(page, VARIANTS['390-light']);
  await page.evaluate(() => (window.areLongTimersPaused = false));
}
