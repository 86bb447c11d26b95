import { fitTagNames } from '../fit-tag-names';

describe('fitTagNames', () => {
  it.each([
    ['keeps all names that fit', ['italian', 'pasta', 'quick'], 230, ['italian', 'pasta', 'quick']],
    ['leaves room for the overflow pill', ['italian', 'pasta', 'quick'], 175, ['italian', 'pasta']],
    ['keeps a first name that is wider than the line', ['a'.repeat(40), 'pasta'], 100, ['a'.repeat(40)]],
  ])('%s', (_description, tagNames, lineWidth, expected) => {
    expect(fitTagNames(tagNames, lineWidth)).toEqual(expected);
  });
});
