import { removeListMarker } from '../list-marker';

describe('removeListMarker', () => {
  it.each([
    '- ',
    '-',
    '* ',
    '\t•\t',
    '▢',
    '✔️ ',
    '- [ ] ',
    '[X] ',
    '1. ',
    '12) ',
    '(3) ',
    'Step 1: ',
    'ÉTAPE 2 – ',
    '1️⃣ ',
  ])('removes %j', (marker) => {
    expect(removeListMarker(`${marker}2 eggs`)).toBe('2 eggs');
  });

  it.each([
    '2 eggs',
    '1.5 cups flour',
    '1 - 2 limes',
    '2 (14 oz) cans',
    '*optional',
    'Step away from the pan',
  ])('keeps %j unchanged', (line) => {
    expect(removeListMarker(line)).toBe(line);
  });
});
