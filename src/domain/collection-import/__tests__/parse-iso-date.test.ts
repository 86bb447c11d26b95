import { parseIsoDate } from '../field-text';

it.each([
  ['2024-03-05 10:11:12 +0100', '2024-03-05T09:11:12.000Z'],
  ['2024-03-05T10:11:12+01', '2024-03-05T09:11:12.000Z'],
  ['2024-03-05T10:11:12 UTC', '2024-03-05T10:11:12.000Z'],
  ['2024-03-05T10:11:12-05:30', '2024-03-05T15:41:12.000Z'],
])('parseIsoDate applies the offset of %j', (text, expected) => {
  expect(parseIsoDate(text)).toBe(expected);
});
