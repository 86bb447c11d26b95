import { applyRowEdit, countFilledRows, listRowNumbers, parseRowEdit, removeRow } from '../draft-rows';
import { moveItem } from '../move-item';

const createRows = (...texts: string[]) => texts.map((text) => ({ key: text, text }));

test.each([
  ['typing keeps spaces and bullets', '- 2', '- 2 ', [], '- 2 '],
  ['typing does not split an imported row of two lines', 'Mix.\nRest', 'Mix.\nRest.', [], 'Mix.\nRest.'],
  ['Return at the end starts an empty row', '2 eggs', '2 eggs\n', ['2 eggs'], ''],
  ['Return in the middle splits the row', '2 eggs salt', '2 eggs\n salt', ['2 eggs'], 'salt'],
  ['Return keeps a typed number', '1. Mix', '1. Mix\n', ['1. Mix'], ''],
  ['Return at the start inserts an empty row above', 'salt', '\nsalt', [''], 'salt'],
  ['Return in an empty row adds nothing', '', '\n', [], ''],
  ['a paste loses its blank lines and bullets', '', '• 2 eggs\r\n\r\n- salt\r\n', ['2 eggs', 'salt'], ''],
  ['a paste loses list numbers but no amounts', '', '1. Mix\u20281.5 cups rice', ['Mix'], '1.5 cups rice'],
])('%s', (_title, previousText, changedText, precedingTexts, text) => {
  expect(parseRowEdit(previousText, changedText)).toMatchObject({ precedingTexts, text });
});

test('the edited row keeps its key and takes the last line', () => {
  const rows = applyRowEdit(
    createRows('rice', 'salt'),
    'rice',
    parseRowEdit('rice', 'rice\noil'),
    () => 'new',
  );

  expect(rows).toEqual([
    { key: 'new', text: 'rice' },
    { key: 'rice', text: 'oil' },
    { key: 'salt', text: 'salt' },
  ]);
});

test('removing the only row empties it', () => {
  expect(removeRow(createRows('rice'), 'rice')).toEqual([{ key: 'rice', text: '' }]);
});

test('headings are not numbered', () => {
  expect(listRowNumbers(createRows('Dough:', 'Knead.', 'Sauce:', 'Stir.'))).toEqual([null, 1, null, 2]);
});

test('headings and blank rows are not counted', () => {
  expect(countFilledRows(createRows('Dough:', 'flour', ' '))).toBe(1);
});

test.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [1, 1, 'abc'],
  [0, 9, 'bca'],
])('moving index %d of "abc" to %d gives "%s"', (fromIndex, toIndex, expected) => {
  expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
});
