import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@tests/support/render-app';
import { seedRecipe, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { listCardTitles, SEARCH_LABEL } from '@tests/support/library-queries';

async function renderLibrary() {
  const { device, context } = await createTestContext();
  await seedRecipes(context, [
    { title: 'Rösti', tagNames: ['quick', 'swiss'], createdAt: '2026-03-01T00:00:00.000Z' },
    { title: 'Apple Pie', tagNames: ['baking'], createdAt: '2026-01-01T00:00:00.000Z' },
    { title: 'Omelette', tagNames: ['quick'], createdAt: '2026-02-01T00:00:00.000Z' },
  ]);
  await renderApp(device);
  return device;
}

describe('LibraryScreen', () => {
  it('lists the most recently added recipe first', async () => {
    await renderLibrary();

    expect(listCardTitles()).toEqual(['Rösti', 'Omelette', 'Apple Pie']);
  });

  it('counts the results of a search', async () => {
    await renderLibrary();
    await fillField(SEARCH_LABEL, 'quick');

    expect(screen.getByText('2 of 3 recipes')).toBeVisible();
  });

  it('narrows by a tag chip together with the search', async () => {
    await renderLibrary();
    await pressControl('checkbox', 'quick, 2 recipes');
    await fillField(SEARCH_LABEL, 'ost');

    expect(listCardTitles()).toEqual(['Rösti']);
  });

  it('offers only the tags that leave a result', async () => {
    await renderLibrary();
    await pressControl('checkbox', 'quick, 2 recipes');

    expect(screen.queryByRole('checkbox', { name: /^baking/ })).toBeNull();
  });

  it('remembers the sort order after a restart', async () => {
    const device = await renderLibrary();
    await pressButton('Sort');
    await pressControl('radio', 'Title');
    await restartApp(device);

    expect(listCardTitles()).toEqual(['Apple Pie', 'Omelette', 'Rösti']);
  });

  it('remembers the grid layout after a restart', async () => {
    const device = await renderLibrary();
    await pressButton('Show as grid');
    await restartApp(device);

    expect(screen.getByRole('button', { name: 'Show as list' })).toBeVisible();
  });

  it('shows a skeleton, not the empty state, until the recipes have loaded', async () => {
    const { device, context } = await createTestContext();
    await seedRecipe(context);
    device.faults.beforeOperation = () => new Promise((resolve) => setTimeout(resolve, 1000));
    await renderApp(device);
    await advanceTime(2500);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.queryByText('No recipes yet — add your first')).toBeNull();
  });
});
