import { listRecipeMoves } from '../recipe-moves';

describe('listRecipeMoves', () => {
  it.each([
    [0, 1, {}],
    [0, 2, { moveDown: 1 }],
    [1, 3, { moveUp: 0, moveDown: 2 }],
    [2, 3, { moveToTop: 0, moveUp: 1 }],
    [2, 5, { moveToTop: 0, moveUp: 1, moveDown: 3, moveToBottom: 4 }],
  ])(
    'offers index %i of %i recipes only the moves with distinct targets',
    (index, count, expectedTargets) => {
      const targets = listRecipeMoves(index, count).map((move) => [move.name, move.targetIndex]);

      expect(Object.fromEntries(targets)).toEqual(expectedTargets);
    },
  );
});
