import { formatFraction } from '../format-fraction';

describe('formatFraction', () => {
  it.each([
    [0.5, '½'],
    [1, '1'],
    [1.5, '1½'],
    [4 / 3, '1⅓'],
    [12.5, '12½'],
    [3 / 16, '3/16'],
    [1 / 12, '1/12'],
    [1.1, '1.1'],
    [0.7, '0.7'],
    [10 / 7, '1.43'],
    [0, '0'],
  ])('formats %d as %j', (value, expected) => {
    expect(formatFraction(value)).toBe(expected);
  });
});
