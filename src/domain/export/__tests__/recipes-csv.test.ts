import { serializeRecipesCsv } from '../recipes-csv';

const HEADER = '\uFEFFid,title,servings,tags,ingredients,steps,notes,sourceUrl\r\n';
const TOAST = {
  id: 'r1',
  title: 'Toast',
  servings: null,
  tags: [],
  ingredients: [],
  steps: [],
  notes: '',
  sourceUrl: null,
};

describe('serializeRecipesCsv', () => {
  it('writes only the header for no recipes', () => {
    expect(serializeRecipesCsv([])).toBe(HEADER);
  });

  it.each([
    ['leaves absent values empty', {}, 'r1,Toast,,,,,,'],
    ['writes servings with a decimal point', { servings: 1.5 }, 'r1,Toast,1.5,,,,,'],
    [
      'joins tags with semicolons',
      { tags: [{ name: 'quick' }, { name: 'gluten free' }] },
      'r1,Toast,,quick;gluten free,,,,',
    ],
    [
      'joins lines with LF inside quotes',
      { ingredients: [{ rawText: '1 slice bread' }, { rawText: 'butter' }], steps: ['Toast.', 'Spread.'] },
      'r1,Toast,,,"1 slice bread\nbutter","Toast.\nSpread.",,',
    ],
    ['quotes commas and doubles quotes', { title: 'Pie, 9" tin' }, 'r1,"Pie, 9"" tin",,,,,,'],
    [
      'keeps formulas as text',
      { title: '=1+1', tags: [{ name: '@home' }], notes: '-5 min' },
      "r1,'=1+1,,'@home,,,'-5 min,",
    ],
    ['writes the source last', { sourceUrl: 'https://example.com/a' }, 'r1,Toast,,,,,,https://example.com/a'],
  ])('%s', (_description, fields, expectedRecord) => {
    expect(serializeRecipesCsv([{ ...TOAST, ...fields }])).toBe(`${HEADER}${expectedRecord}\r\n`);
  });
});
