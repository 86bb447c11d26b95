import { listItemMoves } from '../item-moves';

test.each([
  ['list', 0, 1, {}],
  ['list', 0, 2, { 'Move down': 1 }],
  ['list', 1, 2, { 'Move up': 0 }],
  ['list', 0, 3, { 'Move down': 1, 'Move to bottom': 2 }],
  ['list', 2, 5, { 'Move to top': 0, 'Move up': 1, 'Move down': 3, 'Move to bottom': 4 }],
  ['photoGrid', 1, 2, { 'Use as cover': 0 }],
  ['photoGrid', 2, 5, { 'Use as cover': 0, 'Move earlier': 1, 'Move later': 3, 'Move to end': 4 }],
] as const)('in a %s, index %d of %d items has the moves %j', (layout, index, itemCount, expected) => {
  const moves = listItemMoves(layout, index, itemCount);

  expect(moves.map((move) => [move.label, move.targetIndex])).toEqual(Object.entries(expected));
});
