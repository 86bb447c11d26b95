import { createBaseScale, getNextTarget, getPreviousTarget, getScaleFactor } from '../recipe-scale';

describe('the scale of a recipe', () => {
  it.each([
    { servings: 4, target: 8, expected: 2 },
    { servings: 4, target: 3, expected: 0.75 },
    { servings: null, target: 1.5, expected: 1.5 },
  ])('has the factor $expected from $servings servings to $target', ({ servings, target, expected }) => {
    expect(getScaleFactor({ ...createBaseScale(servings), target })).toBe(expected);
  });

  it.each([
    { servings: 4, target: 4, previous: 3, next: 5 },
    { servings: 4, target: 1, previous: 0.5, next: 2 },
    { servings: 4, target: 0.25, previous: null, next: 0.5 },
    { servings: 4, target: 6.5, previous: 6, next: 7 },
    { servings: 4, target: 999, previous: 998, next: null },
    { servings: 2.5, target: 2, previous: 1, next: 2.5 },
    { servings: 2.5, target: 3, previous: 2.5, next: 4 },
    { servings: 999, target: 1998, previous: 1997, next: null },
    { servings: 0.25, target: 0.125, previous: null, next: 0.25 },
    { servings: null, target: 1, previous: 0.5, next: 1.5 },
    { servings: null, target: 2, previous: 1.5, next: 3 },
  ])(
    'steps from $target to $previous or $next when saved as $servings',
    ({ servings, target, previous, next }) => {
      const scale = { ...createBaseScale(servings), target };

      expect([getPreviousTarget(scale), getNextTarget(scale)]).toEqual([previous, next]);
    },
  );
});
