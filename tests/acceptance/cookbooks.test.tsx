import { createCookbook } from '@application/cookbooks/edit-cookbook';
import { planRecipes } from '@application/meal-plan/edit-meal-plan';
import { applyPurchase } from '@application/purchases/apply-purchase';
import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import { toLocalDate } from '@domain/meal-plan/local-date';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  getControl,
  longPressButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@tests/support/render-app';
import { seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

const TITLES = ['Apple Pie', 'Bean Soup', 'Dal'];

async function seedLibrary(titles = TITLES) {
  const { device, context } = await createTestContext();
  device.store.delayMs = 0;
  await applyPurchase(context, device.store.addPurchase());
  const recipes = await seedRecipes(
    context,
    titles.map((title) => ({ title })),
  );
  return { device, context, recipeIds: recipes.map((recipe) => recipe.id) };
}

/** Starts the app with one cookbook, Weeknights, that holds every recipe. */
async function renderLibrary(titles = TITLES) {
  const fixture = await seedLibrary(titles);
  await createCookbook(fixture.context, 'Weeknights', fixture.recipeIds);
  await renderApp(fixture.device);
  return fixture;
}

async function openCookbook() {
  await openTab('Cookbooks');
  await pressButton('Weeknights');
}

async function renderCookbook(titles = TITLES) {
  const fixture = await renderLibrary(titles);
  await openCookbook();
  return fixture;
}

async function submitNewCookbook(name: string) {
  await pressButton('New cookbook');
  await fillField('Name', name);
  await pressButton('Create');
}

async function dropRow(sourceIndex: number, targetIndex: number) {
  await fireEvent(screen.getByTestId('cookbook-recipes'), 'reorder', { from: sourceIndex, to: targetIndex });
  await advanceTime();
}

async function refundPurchase(device) {
  await act(() => device.store.refundPurchase());
  await advanceTime();
}

async function restoreNewPurchase(device) {
  device.store.addPurchase();
  await pressButton('Restore purchases');
  await pressButton('Done');
}

function listRowTitles() {
  return screen
    .queryAllByTestId('cookbook-recipe')
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}

describe('a cookbook', () => {
  it('acceptance 7: the third recipe, dragged to the first position, stays there after a restart', async () => {
    const { device } = await seedLibrary();
    await renderApp(device);
    await openTab('Cookbooks');
    await submitNewCookbook('Weeknights');
    await pressButton('Add recipes');
    for (const title of TITLES) await pressControl('checkbox', title);
    await pressButton('Add 3 recipes');

    await dropRow(2, 0);
    await restartApp(device);
    await openCookbook();

    expect(listRowTitles()).toEqual(['Dal', 'Apple Pie', 'Bean Soup']);
  });

  it.each([
    ['moveEarlier', ['Bean Soup', 'Apple Pie', 'Dal']],
    ['moveLater', ['Apple Pie', 'Dal', 'Bean Soup']],
  ])('reorders on the screen reader action %s', async (actionName, expectedTitles) => {
    await renderCookbook();
    const row = screen.getAllByTestId('cookbook-recipe')[1];

    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  it('returns to the stored order when a reorder cannot be saved', async () => {
    const { device } = await renderCookbook();
    device.faults.isDatabaseFull = true;

    await dropRow(2, 0);

    expect(screen.getByText('Not enough space; nothing was lost')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(TITLES);
  });

  it('mounts fewer than 60 of 1,000 rows', async () => {
    await renderCookbook(Array.from({ length: 1000 }, (_, index) => `Recipe ${index}`));

    expect(screen.getByText('1,000 recipes')).toBeVisible();
    expect(listRowTitles()[0]).toBe('Recipe 0');
    expect(listRowTitles().length).toBeLessThan(60);
  });

  it('takes its cover from the gallery', async () => {
    const { device, context } = await renderCookbook();
    device.dialogs.galleryAnswer = [createFakeImage('cover')];

    await pressButton('Change cover');
    await pressButton('Choose from gallery');

    const [{ coverPhotoUri }] = await context.repositories.cookbooks.listCookbooks();
    expect(device.listDocumentFiles()).toContain(coverPhotoUri);
  });

  it('shows a gallery cover as the selected option', async () => {
    const { device } = await renderCookbook();
    device.dialogs.galleryAnswer = [createFakeImage('cover')];
    await pressButton('Change cover');
    await pressButton('Choose from gallery');

    await pressButton('Change cover');

    expect(getControl('radio', 'Current cover')).toBeChecked();
  });

  it('opens the PDF export with its own cover page', async () => {
    await renderCookbook();

    await pressButton('Export PDF');

    expect(screen.getByRole('img', { name: /Weeknights/ })).toBeVisible();
  });

  it('loses a recipe that is unchecked on the recipe screen', async () => {
    const { context } = await renderLibrary();
    await pressButton('Dal');
    await pressButton('Add to cookbook, Weeknights');

    await pressControl('checkbox', 'Weeknights');

    expect(getControl('checkbox', 'Weeknights')).not.toBeChecked();
    expect(await context.repositories.cookbooks.listCookbooks()).toMatchObject([{ recipeCount: 2 }]);
  });
});

describe('the bulk move', () => {
  it.each([
    ['Keep there too', 3],
    ['Remove from there', 1],
  ])('after "%s" leaves %i in the previous cookbook', async (choice, expectedCount) => {
    const { context } = await renderLibrary();
    await longPressButton('Dal');
    await pressControl('checkbox', 'Bean Soup');
    await pressButton('Cookbook');
    await submitNewCookbook('Winter');

    await pressButton('Move');
    await pressButton(choice);

    expect(await context.repositories.cookbooks.listCookbooks()).toMatchObject([
      { name: 'Weeknights', recipeCount: expectedCount },
      { name: 'Winter', recipeCount: 2 },
    ]);
  });

  it('asks nothing when the recipes are in no other cookbook', async () => {
    await renderLibrary();
    await longPressButton('Dal');
    await pressButton('Cookbook');
    await pressControl('radio', 'Weeknights');

    await pressButton('Move');

    expect(screen.getByText('Moved 1 recipe to “Weeknights”')).toBeOnTheScreen();
  });
});

describe('a refund', () => {
  it('locks an open cookbook without deleting it', async () => {
    const { device, context } = await renderCookbook();
    await pressButton('Add recipes');

    await refundPurchase(device);

    expect(screen.queryAllByTestId('cookbook-recipe', { includeHiddenElements: true })).toEqual([]);
    expect(await context.repositories.cookbooks.listCookbooks()).toHaveLength(1);
  });

  it('is undone on an open cookbook by a new purchase', async () => {
    const { device } = await renderCookbook();
    await pressButton('Add recipes');
    await refundPurchase(device);

    await restoreNewPurchase(device);

    expect(listRowTitles()).toEqual(TITLES);
  });

  it.each([
    ['Cookbooks', 'Weeknights'],
    ['Meal Plan', 'Dal'],
  ])('hides the content of the %s tab until a new purchase', async (tabName, text) => {
    const { device, context, recipeIds } = await renderLibrary();
    await planRecipes(context, toLocalDate(new Date()), recipeIds);
    await openTab(tabName);

    await refundPurchase(device);
    expect(screen.queryByText(text)).toBeNull();
    await restoreNewPurchase(device);

    expect(screen.getByText(text)).toBeVisible();
  });
});
