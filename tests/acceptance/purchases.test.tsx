import { screen } from '@testing-library/react-native';
import {
  fillField,
  longPressButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@tests/support/render-app';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

/** Buys on one install, then starts a second install that shares only the store account. */
async function purchaseAndReinstall() {
  const { store } = await renderApp();
  await openTab('Cookbooks');
  await pressButton('Unlock');
  await pressButton(/^Unlock for/);
  await screen.unmount();

  const { device, context } = await createTestContext();
  device.services.purchaseService = store;
  await seedRecipe(context, { title: 'Bread', ingredients: ['1 lb flour'] });
  return renderApp({ ...device, store });
}

describe('a free user', () => {
  it.each([
    ['acceptance 4: sees Cookbooks locked, with only Unlock and Restore', 'Cookbooks', /New cookbook/],
    ['sees Meal Plan locked, with only Unlock and Restore', 'Meal Plan', /week/],
  ])('%s', async (_title, tabName, paidButtonName) => {
    await renderApp();

    await openTab(tabName);

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeEnabled();
    expect(screen.queryAllByRole('button', { name: paidButtonName })).toEqual([]);
  });
});

describe('Restore purchases after a reinstall', () => {
  let device;

  beforeEach(async () => {
    device = await purchaseAndReinstall();
    await openTab('Settings');
    expect(screen.getByText('Unlock Cookbook Pack')).toBeOnTheScreen();
    await pressButton('Restore purchases');
    await pressButton('Done');
  });

  it('acceptance 10: makes cookbooks available', async () => {
    await openTab('Cookbooks');
    await pressButton('New cookbook');
    await fillField('Name', 'Weeknights');
    await pressButton('Create');

    expect(device.selectRows('SELECT name FROM cookbooks')).toEqual([{ name: 'Weeknights' }]);
  });

  it('acceptance 10: makes unit conversion available', async () => {
    await openTab('Library');
    await pressButton('Bread');
    await pressControl('radio', 'Metric');

    expect(screen.getByText('453.6 g flour')).toBeOnTheScreen();
  });

  it('acceptance 10: makes the meal plan available', async () => {
    await openTab('Meal Plan');
    await pressButton('Next week');
    await pressButton(/^Plan Mon/);
    await pressControl('checkbox', 'Bread');
    await pressButton('Add 1 recipe');

    expect(device.selectRows('SELECT id FROM meal_plan_entries')).toHaveLength(1);
  });

  it('acceptance 10: makes the PDF export available', async () => {
    await pressButton('Export & Backup');
    await pressButton('Print / PDF');
    await pressButton('Share PDF');

    expect(device.dialogs.sharedFiles.map((file) => file.name)).toEqual(['My Recipes.pdf']);
  });

  it('acceptance 10: makes bulk actions available, also offline after a restart', async () => {
    device.store.behavior = 'unreachable';
    await restartApp(device);

    await longPressButton('Bread');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});
