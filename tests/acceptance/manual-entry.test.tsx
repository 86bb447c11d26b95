import { screen } from '@testing-library/react-native';
import { listCardTitles } from '@tests/support/library-queries';
import { fillField, pressButton, renderApp } from '@tests/support/render-app';

test('acceptance 2: a manually added recipe is listed, and its unreadable line is flagged and unchanged', async () => {
  const device = await renderApp();

  await pressButton('Manual');
  await fillField('Title', 'Lemon Rice');
  await fillField('Servings', '4');
  await fillField('Ingredient 1', '2 cups rice');
  await pressButton('Add ingredient');
  await fillField('Ingredient 2', 'a pinch salt');
  await pressButton('Save');

  expect(await screen.findByText('a pinch salt')).toBeOnTheScreen();
  expect(screen.getAllByText('not understood')).toHaveLength(1);
  await pressButton('Back');
  expect(listCardTitles()).toEqual(['Lemon Rice']);
  expect(device.selectRows('SELECT servings FROM recipes')).toEqual([{ servings: 4 }]);
  expect(device.selectRows('SELECT raw_text, parsed FROM ingredient_lines ORDER BY position')).toEqual([
    { raw_text: '2 cups rice', parsed: 1 },
    { raw_text: 'a pinch salt', parsed: 0 },
  ]);
});
