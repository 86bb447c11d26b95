import { parseServingsText } from '../parse-servings-text';
import { stepServingsText } from '../step-servings-text';

test.each([
  ['4', 4],
  [' 4 ', 4],
  ['４', 4],
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['.5', 0.5],
  ['1/2', 0.5],
  ['½', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['0.25', 0.25],
  ['999', 999],
])('"%s" is %d servings', (text, expected) => {
  expect(parseServingsText(text)).toBe(expected);
});

test.each(['', '0', '0.2', '1000', '-2', '4-6', '4 people', 'four', '1/0', '1e2'])(
  '"%s" is no number of servings',
  (text) => {
    expect(parseServingsText(text)).toBeNull();
  },
);

test.each([
  ['', 1, '1'],
  ['4', 1, '5'],
  ['4', -1, '3'],
  ['1½', 1, '2'],
  ['1½', -1, '1'],
  ['1', -1, ''],
  ['999', 1, '999'],
  ['many', 1, '1'],
] as const)('stepping "%s" by %d gives "%s"', (text, direction, expected) => {
  expect(stepServingsText(text, direction)).toBe(expected);
});
