import fc from 'fast-check';

// The vocabulary is small, so that names collide and searches match.
export const titles = fc.constantFrom('Lemon Rice', 'Rösti', 'Quick Борщ', '100% Rye', "Nan's pie");
export const ingredientLists = fc.subarray(['2 cups rice', '1 lemon', '100 g pâté', 'a pinch of salt']);
export const tagNames = fc.constantFrom('quick', 'Quick', 'pâte', 'pâté', 'Süß', 'SÜSS', 'to_try');
export const cookbookNames = fc.constantFrom('Weeknights', 'WEEKNIGHTS', 'Weeknights (2)', 'Fête');

export const SEARCH_TEXTS = [
  '',
  'rice LEMON',
  'quick',
  'rosti',
  'борщ',
  'pate',
  'suss',
  '0%',
  '_',
  "n's salt",
];

/** Commands are generated before the state exists, so they refer to its items by index. */
export const indexes = fc.noBias(fc.nat(11));
export const indexLists = fc.array(indexes, { minLength: 1, maxLength: 4 });

/** Returns undefined if `items` is empty. */
export function selectItem<Item>(items: Item[], index: number) {
  return items[index % items.length];
}

export function selectId(records: object, index: number) {
  return selectItem(Object.keys(records), index);
}

export function selectIds(records: object, indexList: number[]) {
  return [...new Set(indexList.flatMap((index) => selectId(records, index) ?? []))];
}
