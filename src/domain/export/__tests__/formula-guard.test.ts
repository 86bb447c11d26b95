import fc from 'fast-check';
import { addFormulaGuard, removeFormulaGuard } from '../formula-guard';

describe('the formula guard', () => {
  it.each(['=1+1', '+1 egg', '- 2 eggs', '@SUM(A1)', '\tx', '\rx', ' \n=1', '＝1', "'=1"])(
    'guards %j',
    (cell) => {
      expect(addFormulaGuard(cell)).toBe(`'${cell}`);
    },
  );

  it.each(['', 'Soup', "'Nduja", '1+1=2', "'"])('leaves %j unchanged in both directions', (cell) => {
    expect([addFormulaGuard(cell), removeFormulaGuard(cell)]).toEqual([cell, cell]);
  });

  it('is reversible for any text', () => {
    const cells = fc.string({ unit: fc.constantFrom(..."'=+-@＝ \t\r\na1") });

    fc.assert(
      fc.property(cells, (cell) => expect(removeFormulaGuard(addFormulaGuard(cell))).toBe(cell)),
      { seed: 6, numRuns: 2000 },
    );
  });
});
