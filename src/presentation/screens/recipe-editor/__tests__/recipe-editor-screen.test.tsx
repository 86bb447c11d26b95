import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pauseStorage } from '@tests/support/draft-fixtures';
import { listCardTitles } from '@tests/support/library-queries';
import {
  advanceTime,
  fillField,
  getControl,
  pressButton,
  renderApp,
  restartApp,
} from '@tests/support/render-app';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { AppState, Linking } from 'react-native';

async function openNewRecipe() {
  const device = await renderApp();
  await pressButton('Manual');
  return device;
}

async function openSavedRecipe() {
  const { context, device } = await createTestContext();
  const recipe = await seedRecipe(context, { photos: [await seedPhoto(context), await seedPhoto(context)] });
  await seedRecipe(context, { title: 'Rösti', tagNames: ['quick'] });
  await renderApp(device);
  await pressButton('Lemon Rice');
  await pressButton(/^Edit/);
  return { recipe, getStoredRecipe: () => context.repositories.recipes.getRecipe(recipe.id) };
}

function listIngredientTexts() {
  return screen.getAllByLabelText(/^Ingredient /).map((input) => input.props.value);
}

test('Return starts the next row', async () => {
  await openNewRecipe();

  await userEvent.type(screen.getByLabelText('Ingredient 1'), '1 egg', { submitEditing: true });
  await advanceTime();

  expect(listIngredientTexts()).toEqual(['1 egg', '']);
});

test('Backspace in an empty row removes it', async () => {
  await openNewRecipe();
  await fillField('Ingredient 1', '1 egg\n');

  await userEvent.type(screen.getByLabelText('Ingredient 2'), '{Backspace}');

  expect(listIngredientTexts()).toEqual(['1 egg']);
});

test('Return keeps the autocorrection that arrives with it', async () => {
  await openNewRecipe();
  await fillField('Ingredient 1', '1 cup sugarr');

  await fireEvent(screen.getByLabelText('Ingredient 1'), 'submitEditing', {
    nativeEvent: { text: '1 cup sugar' },
  });
  await advanceTime();

  expect(listIngredientTexts()).toEqual(['1 cup sugar', '']);
});

test('a list of thousands of lines is edited as plain text', async () => {
  const device = await openNewRecipe();
  await fillField('Title', 'Feast');

  await fillField('Ingredient 1', '1 egg\n'.repeat(3000));
  await fillField('Ingredients, one per line', '2 eggs\n'.repeat(200));
  await pressButton('Save');

  expect(device.selectRows('SELECT id FROM ingredient_lines')).toHaveLength(200);
});

test('a line is flagged only once the user leaves it', async () => {
  await openNewRecipe();

  await userEvent.type(screen.getByLabelText('Ingredient 1'), 'salt', { skipBlur: true });
  expect(screen.queryByText('not understood')).toBeNull();

  await fireEvent(screen.getByLabelText('Ingredient 1'), 'blur');
  expect(screen.getByText('not understood')).toBeOnTheScreen();
});

describe('Save with two invalid fields', () => {
  beforeEach(async () => {
    await openNewRecipe();
    await fillField('Source address', 'grandma');
    await pressButton('Save');
  });

  it('shows both errors', () => {
    expect(screen.getByText('Give your recipe a title')).toBeOnTheScreen();
    expect(screen.getByText('Enter a full web address')).toBeOnTheScreen();
  });

  it('removes only the error of the field that is corrected', async () => {
    await fillField('Title', 'Toast');

    expect(screen.queryByText('Give your recipe a title')).toBeNull();
    expect(screen.getByText('Enter a full web address')).toBeOnTheScreen();
  });
});

test('a double tap on Save has the effect of a single tap', async () => {
  const device = await openNewRecipe();
  await fillField('Title', 'Toast');
  const pause = pauseStorage(device, 'databaseWrite');

  await pressButton('Save');
  await pressButton('Save');
  pause.resume();
  await advanceTime();
  await pressButton('Back');

  expect(listCardTitles()).toEqual(['Toast']);
});

test('an untouched editor closes without a confirmation', async () => {
  await openNewRecipe();

  await pressButton('Close');

  expect(screen.getByText('No recipes yet — add your first')).toBeOnTheScreen();
});

test('closing with changes asks for a confirmation', async () => {
  await openSavedRecipe();
  await pressButton('Remove cover photo');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding changes keeps the saved recipe', async () => {
  const { recipe, getStoredRecipe } = await openSavedRecipe();
  await pressButton('Remove cover photo');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByText('Edit recipe')).toBeNull();
  expect(await getStoredRecipe()).toEqual(recipe);
});

test('accessibility actions reorder rows and photos', async () => {
  const { recipe, getStoredRecipe } = await openSavedRecipe();
  const runAction = (name: string, actionName: string) =>
    fireEvent(getControl('button', name), 'accessibilityAction', { nativeEvent: { actionName } });

  await runAction('Reorder ingredient 1', 'moveLater');
  await runAction('Reorder photo 2', 'moveToStart');
  await pressButton('Save');

  expect(await getStoredRecipe()).toMatchObject({
    ingredients: [{ rawText: 'a pinch salt' }, { rawText: '2 cups rice' }],
    photos: [recipe.photos[1], recipe.photos[0]],
  });
});

test('a tap on a handle moves a row without a drag', async () => {
  await openNewRecipe();
  await fillField('Ingredient 1', '1 egg\n2 figs\n3 limes');

  await pressButton('Reorder ingredient 3');
  await pressButton('Move to top');

  expect(listIngredientTexts()).toEqual(['3 limes', '1 egg', '2 figs']);
});

test('saving an edit leaves one detail screen in the back stack', async () => {
  await openSavedRecipe();
  await fillField('Title', 'Lime Rice');

  await pressButton('Save');
  await pressButton('Back');

  expect(listCardTitles()).toContain('Lime Rice');
});

test('the recipe’s own title is not reported as a duplicate', async () => {
  await openSavedRecipe();

  expect(screen.queryByText(/already have a recipe/)).toBeNull();
});

test('the title of another recipe is reported as a duplicate', async () => {
  await openSavedRecipe();

  await fillField('Title', 'rosti');

  expect(await screen.findByText(/already have a recipe/)).toBeOnTheScreen();
});

test('typed text is resumed after the app is killed', async () => {
  const device = await openNewRecipe();
  await fillField('Step 1', 'Toast the bread.');

  await restartApp(device);
  await pressButton('Resume draft');

  expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Toast the bread.');
});

test('going to the background persists the draft without waiting for a timer', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const device = await openNewRecipe();
  await fireEvent.changeText(screen.getByLabelText('Notes'), 'From Ada');

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('background');
  });

  expect(device.selectRows("SELECT content ->> 'notes' AS notes FROM draft")).toEqual([
    { notes: 'From Ada' },
  ]);
});

test('denied photo access links to the system settings', async () => {
  const device = await openNewRecipe();
  device.dialogs.galleryAnswer = 'denied';

  await pressButton('Add photos');
  await pressButton('Choose from gallery');
  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
