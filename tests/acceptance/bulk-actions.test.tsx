import { act, screen, within } from '@testing-library/react-native';
import { listCardTitles, SEARCH_LABEL } from '@tests/support/library-queries';
import {
  advanceTime,
  fillField,
  getControl,
  longPressButton,
  pressButton,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { listRecipeTitles, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { BackHandler } from 'react-native';

async function renderSelection([firstTitle, ...otherTitles], { isUnlocked = true } = {}) {
  const { device, context } = await createTestContext({ isUnlocked });
  await seedRecipes(context, [
    { title: 'Apple Pie', tagNames: ['baking'] },
    { title: 'Bean Soup', tagNames: ['winter'] },
    { title: 'Carrot Soup', tagNames: ['winter'] },
    { title: 'Dal' },
    { title: 'Egg Salad' },
    { title: 'Focaccia' },
  ]);
  await renderApp(device);
  await longPressButton(firstTitle);
  for (const title of otherTitles) await pressControl('checkbox', title);
  return context;
}

describe('bulk actions', () => {
  afterEach(() => jest.restoreAllMocks());

  it('acceptance 8: five selected recipes gain the tag, and its filter returns exactly them', async () => {
    const titles = ['Apple Pie', 'Bean Soup', 'Carrot Soup', 'Dal', 'Egg Salad'];
    await renderSelection(titles);

    await pressButton('Add tags');
    await fillField('Add tag', 'quick');
    await pressButton('Add tags');

    for (const title of titles) expect(within(getControl('button', title)).getByText('quick')).toBeVisible();
    await pressControl('checkbox', 'quick, 5 recipes');
    expect(listCardTitles().sort()).toEqual(titles);
  });

  it('shows a free user the paywall on a long press', async () => {
    await renderSelection(['Dal'], { isUnlocked: false });

    expect(screen.getAllByText('Cookbook Pack')).not.toHaveLength(0);
    expect(screen.queryByText('1 selected', { includeHiddenElements: true })).toBeNull();
  });

  it('adds the current results to the selection on Select all', async () => {
    await renderSelection(['Dal']);
    await fillField(SEARCH_LABEL, 'soup');

    await pressButton('Select all');

    expect(screen.getByText('3 selected')).toBeVisible();
  });

  it('offers to remove only the tags that are on the selection', async () => {
    await renderSelection(['Bean Soup', 'Dal']);

    await pressButton('Remove tags');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('winter, on 1');
  });

  it('removes a tag from the selected recipes only', async () => {
    const context = await renderSelection(['Bean Soup']);

    await pressButton('Remove tags');
    await pressControl('checkbox', 'winter');
    await pressButton('Remove tags');

    expect(await listRecipeTitles(context, { searchText: 'winter' })).toEqual(['Carrot Soup']);
  });

  it('says how many of the recipes to delete the filter hides', async () => {
    await renderSelection(['Bean Soup', 'Dal', 'Focaccia']);
    await fillField(SEARCH_LABEL, 'soup');

    await pressButton('Delete');

    expect(screen.getByText('Delete 3 recipes?')).toBeVisible();
    expect(screen.getByText(/includes 2 recipes that the current filter hides/)).toBeVisible();
  });

  it('deletes the selected recipes after the confirmation', async () => {
    await renderSelection(['Bean Soup', 'Carrot Soup', 'Dal', 'Egg Salad']);

    await pressButton('Delete');
    await pressButton('Delete');

    expect(listCardTitles().sort()).toEqual(['Apple Pie', 'Focaccia']);
  });

  it('ends the selection on the hardware back button', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSelection(['Dal']);
    const [, handleBack] = addBackListener.mock.lastCall;

    await act(handleBack);
    await advanceTime();

    expect(screen.queryByText('1 selected')).toBeNull();
  });
});
