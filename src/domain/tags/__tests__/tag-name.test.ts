import { parseTagNames, validateTagName } from '../tag-name';

describe('validateTagName', () => {
  it.each([
    ['  gluten   free ', 'gluten free'],
    ['E\u0301clair', 'Éclair'],
    ['🍋'.repeat(40), '🍋'.repeat(40)],
  ])('accepts %j as %j', (text, expected) => {
    expect(validateTagName(text)).toEqual({ status: 'ok', value: expected });
  });

  it.each([
    [' \t', 'tagNameEmpty'],
    ['a'.repeat(41), 'tagNameTooLong'],
    ['quick, easy', 'tagNameHasSeparator'],
  ])('refuses %j as %s', (text, kind) => {
    expect(validateTagName(text)).toEqual({ status: 'failed', failure: { kind } });
  });
});

describe('parseTagNames', () => {
  it.each([
    ['quick, easy;vegan', ['quick', 'easy', 'vegan']],
    ['川菜，家常', ['川菜', '家常']],
    [', quick,, ', ['quick']],
    ['Éclair, éclair', ['Éclair']],
    ['pâte, pâté', ['pâte', 'pâté']],
  ])('splits %j into %j', (text, expected) => {
    expect(parseTagNames(text)).toEqual({ status: 'ok', value: expected });
  });

  it('fails when one name is too long', () => {
    expect(parseTagNames(`quick, ${'a'.repeat(41)}`)).toMatchObject({ failure: { kind: 'tagNameTooLong' } });
  });
});
