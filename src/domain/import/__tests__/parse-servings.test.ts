import fc from 'fast-check';

import { SERVINGS_MAX, SERVINGS_MIN } from '@domain/recipes/recipe';

import { parseServings } from '../parse-servings';

describe('parseServings', () => {
  it.each<[unknown, number]>([
    [4, 4],
    [' 4 ', 4],
    ['Serves 4', 4],
    ['SERVINGS: 4', 4],
    ['Serves four', 4],
    ['8 serving(s)', 8],
    ['Für 4 Personen', 4],
    ['6 porções', 6],
    ['２人分', 2],
    ['1,5 Portionen', 1.5],
    ['1 1/2 servings', 1.5],
    [['4', '4 servings'], 4],
  ])('reads %j as %d without a note', (yieldValue, servings) => {
    expect(parseServings(yieldValue)).toEqual({ servings, note: null });
  });

  it.each<[unknown, number | null, string]>([
    [['8', '8 buns'], 8, 'Yield: 8 buns'],
    ['4–6', 4, 'Yield: 4–6'],
    ['Serves 4 to 6', 4, 'Serves 4 to 6'],
    ['2 dozen', 24, 'Yield: 2 dozen'],
    ['1½-2 dozen', 18, 'Yield: 1½-2 dozen'],
    ['half a dozen', 6, 'Yield: half a dozen'],
    ['Makes 8 8-inch tortillas', 8, 'Makes 8 8-inch tortillas'],
    ['1 9-inch pie (8 servings)', 8, 'Yield: 1 9-inch pie (8 servings)'],
    ['Serves 4 in 20 minutes', 4, 'Serves 4 in 20 minutes'],
    ['20 tablespoons', 20, 'Yield: 20 tablespoons'],
    ['one 9-inch pie', null, 'Yield: one 9-inch pie'],
    ['9x13 pan', null, 'Yield: 9x13 pan'],
    ['500 g', null, 'Yield: 500 g'],
    ['2–3 cups', null, 'Yield: 2–3 cups'],
    [['500', '500 g'], null, 'Yield: 500 g'],
    [1000, null, 'Yield: 1000'],
    ['a crowd', null, 'Yield: a crowd'],
  ])('reads %j as %p and keeps the wording as a note', (yieldValue, servings, note) => {
    expect(parseServings(yieldValue)).toEqual({ servings, note });
  });

  it.each([[undefined], [null], [''], [0], ['0'], [-4], [NaN], [[]], [{}]])(
    'finds nothing in %p',
    (yieldValue) => {
      expect(parseServings(yieldValue)).toEqual({ servings: null, note: null });
    },
  );

  it.each([
    ['Pour 6/8 personnes', 6],
    ['Serves 4/6', 4],
    ['10/12 people', 10],
    ['2 3/4 servings', 2.75],
    ['3/4 loaf', 0.75],
  ])('tells a range from a fraction in %j', (text, expected) => {
    expect(parseServings(text).servings).toBe(expected);
  });

  it('returns null or a count within the limits for any value', () => {
    const property = fc.property(fc.oneof(fc.jsonValue(), fc.double(), fc.string()), (yieldValue) => {
      const { servings } = parseServings(yieldValue);
      expect(servings === null || (servings >= SERVINGS_MIN && servings <= SERVINGS_MAX)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
