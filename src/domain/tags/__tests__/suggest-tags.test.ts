import { suggestTagNames } from '../suggest-tags';

describe('suggestTagNames', () => {
  it('puts prefix matches before other matches, ignoring accents', () => {
    expect(suggestTagNames(['special', 'quick', 'Éclair'], [], 'ec')).toEqual(['Éclair', 'special']);
  });

  it('omits the names that are already chosen', () => {
    expect(suggestTagNames(['quick', 'easy'], ['Quick'], '')).toEqual(['easy']);
  });
});
