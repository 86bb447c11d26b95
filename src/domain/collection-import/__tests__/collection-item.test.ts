import { createRecipeDocument } from '../collection-item';

describe('createRecipeDocument', () => {
  it('turns an error of the mapper into a failed item', () => {
    const { itemReaders } = createRecipeDocument('csv', ['row'], () => {
      throw new RangeError('Maximum call stack size exceeded');
    });

    expect(itemReaders[0]()).toEqual({ title: '', failure: { kind: 'recipeCorrupt' } });
  });
});
