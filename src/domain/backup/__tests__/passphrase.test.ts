import { isPassphraseLongEnough } from '../passphrase';

describe('isPassphraseLongEnough', () => {
  it.each([
    ['seven letters', 'tomatos', false],
    ['eight letters', 'tomatoes', true],
    ['four emoji', '🍅🍅🍅🍅', false],
    ['seven letters with decomposed accents', 'brûlées'.normalize('NFD'), false],
  ])('counts the characters of %s', (_description, passphrase, expected) => {
    expect(isPassphraseLongEnough(passphrase)).toBe(expected);
  });
});
