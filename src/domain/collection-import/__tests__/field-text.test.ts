import { splitIngredientText } from '../field-text';

describe('splitIngredientText', () => {
  it.each([
    ['removes bullets and rules', '• 2 eggs\n-----\n- 1 lemon', ['2 eggs', '1 lemon']],
    ['removes the numbers of a numbered list', '1. 2 eggs\n2. 1 lemon', ['2 eggs', '1 lemon']],
    ['keeps a number that is an amount', '(2) cans tomatoes\n3. eggs', ['(2) cans tomatoes', '3. eggs']],
    [
      'keeps a can size and asterisks',
      '#10 can beans\n2 * 400 g rice*',
      ['#10 can beans', '2 * 400 g rice*'],
    ],
  ])('%s', (_title, text, expectedLines) => {
    expect(splitIngredientText(text)).toEqual(expectedLines);
  });
});
