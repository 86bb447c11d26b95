import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=switch], [role=link]';
export const DEV_MENU_TAB_SELECTOR = '[data-testid=dev-menu-tab]';

// These rules are about Tab-key focus in a web page, which a phone's screen reader does not use.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(DEV_MENU_TAB_SELECTOR)
    .exclude('[aria-hidden=true]')
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, [minSize, ignoredSelector]) =>
      controls.flatMap((control) => {
        const { offsetWidth: width, offsetHeight: height } = control;
        const isReachable = width > 0 && control.closest(ignoredSelector) === null;
        const name = control.getAttribute('aria-label') ?? control.textContent;
        return isReachable && Math.min(width, height) < minSize ? [`${name}: ${width}×${height}`] : [];
      }),
    [MIN_TARGET_SIZE, `[aria-hidden=true], ${DEV_MENU_TAB_SELECTOR}`],
  );
}

export async function assertAccessible(page: Page, stateName: string) {
  expect.soft(await listSeriousViolations(page), `axe violations in ${stateName}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small touch targets in ${stateName}`).toEqual([]);
}
