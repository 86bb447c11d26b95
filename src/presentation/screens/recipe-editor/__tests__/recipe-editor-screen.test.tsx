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

test('Return starts the next row, and Backspace in that empty row removes it', async () => {
  await openNewRecipe();

  await userEvent.type(screen.getByLabelText('Ingredient 1'), '1 egg', { submitEditing: true });
  await advanceTime();
  expect(listIngredientTexts()).toEqual(['1 egg', '']);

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

test('Save shows every error, and each disappears when its field is corrected', async () => {
  await openNewRecipe();
  await fillField('Source address', 'grandma');

  await pressButton('Save');
  expect(screen.getByText('Give your recipe a title')).toBeOnTheScreen();

  await fillField('Title', 'Toast');
  expect(screen.queryByText('Give your recipe a title')).toBeNull();
  expect(screen.getByText('Enter a full web address')).toBeOnTheScreen();
});

test('a double tap on Save makes one recipe and opens it once', async () => {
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

test('an untouched editor closes without a question', async () => {
  await openNewRecipe();

  await pressButton('Close');

  expect(screen.getByText('No recipes yet — add your first')).toBeOnTheScreen();
});

test('leaving with changes asks first, and discarding them keeps the saved recipe', async () => {
  const { recipe, getStoredRecipe } = await openSavedRecipe();
  await pressButton('Remove cover photo');

  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressButton('Discard');

  expect(screen.queryByText('Edit recipe')).toBeNull();
  expect(await getStoredRecipe()).toEqual(recipe);
});

test('accessibility actions reorder rows and photos', async () => {
  const { recipe, getStoredRecipe } = await openSavedRecipe();
  const runAction = (name: string, actionName: string) =>
    fireEvent(getControl('button', name), 'accessibilityAction', { nativeEvent: { actionName } });

  await runAction('Reorder ingredient 1', 'moveLater');
  await runAction('Reorder photo 2', 'moveEarlier');
  await pressButton('Save');

  expect(await getStoredRecipe()).toMatchObject({
    ingredients: [{ rawText: 'a pinch salt' }, { rawText: '2 cups rice' }],
    photos: [recipe.photos[1], recipe.photos[0]],
  });
});

test('saving an edit leaves one detail screen in the back stack', async () => {
  await openSavedRecipe();
  await fillField('Title', 'Lime Rice');

  await pressButton('Save');
  await pressButton('Back');

  expect(listCardTitles()).toContain('Lime Rice');
});

test('the title of another recipe gets a notice, but the recipe’s own does not', async () => {
  await openSavedRecipe();
  expect(screen.queryByText(/already have a recipe/)).toBeNull();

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
