import { numberLines } from '../number-lines';

describe('numberLines', () => {
  it.each([
    { texts: ['Knead.', 'Rest.'], expectedNumbers: [1, 2] },
    { texts: ['Dough:', 'Knead.', 'Sauce:', 'Simmer.'], expectedNumbers: [null, 1, null, 2] },
    { texts: ['Day one:', 'Dough:', 'Knead.', 'Later:'], expectedNumbers: [null, null, 1, null] },
  ])('numbers $texts as $expectedNumbers', ({ texts, expectedNumbers }) => {
    expect(numberLines(texts).map((line) => line.itemNumber)).toEqual(expectedNumbers);
  });
});
