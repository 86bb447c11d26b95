import { isPastedTextTooLong, PASTED_TEXT_MAX_LENGTH } from '../parse-recipe-text';

describe.each(['a', '🍋'])('isPastedTextTooLong with the character %s', (character) => {
  it('accepts text at the limit', () => {
    expect(isPastedTextTooLong(character.repeat(PASTED_TEXT_MAX_LENGTH))).toBe(false);
  });

  it('refuses one character more', () => {
    expect(isPastedTextTooLong(character.repeat(PASTED_TEXT_MAX_LENGTH + 1))).toBe(true);
  });
});
