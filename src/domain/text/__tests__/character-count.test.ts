import { countCharacters, truncateText } from '../character-count';

describe('countCharacters', () => {
  it('counts a surrogate pair once', () => {
    expect(countCharacters('a🍋')).toBe(2);
  });
});

describe('truncateText', () => {
  it.each([
    ['lemon', 5, 'lemon'],
    ['lemon rice', 7, 'lemon…'],
    ['🍋🍋🍋', 3, '🍋🍋🍋'],
    ['🍋🍋🍋🍋', 3, '🍋🍋…'],
  ])('cuts %j at %i characters to %j', (text, maxLength, expected) => {
    expect(truncateText(text, maxLength)).toBe(expected);
  });
});
