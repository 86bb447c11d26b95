import fc from 'fast-check';
import { createNameKey, createSearchText } from '../normalize-text';

describe('createNameKey', () => {
  it.each([
    ['Éclair', 'éclair'],
    ['E\u0301clair', 'éclair'],
    ['Süß', 'SÜSS'],
    [' Sunday  lunch ', 'sunday lunch'],
  ])('gives %j and %j the same key', (name, otherName) => {
    expect(createNameKey(name)).toBe(createNameKey(otherName));
  });

  it('gives names that differ in an accent different keys', () => {
    expect(createNameKey('pâte')).not.toBe(createNameKey('pâté'));
  });
});

describe('createSearchText', () => {
  it.each([
    ['Rösti', 'rosti'],
    ['Борщ', 'борщ'],
    ['ΜΟΥΣΑΚΆΣ', 'μουσακασ'],
    ['Grandma’s', "grandma's"],
    ['पनीर टिक्का', 'पनीर टिक्का'],
    ['ต้มยำกุ้ง', 'ต้มยำกุ้ง'],
  ])('maps %j to %j', (text, expected) => {
    expect(createSearchText(text)).toBe(expected);
  });

  it('maps a text and its upper case to the same value', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(createSearchText(text.toUpperCase())).toBe(createSearchText(text));
      }),
      { seed: 1 },
    );
  });
});
