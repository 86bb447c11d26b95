import { formatIngredientLine } from '../format-ingredient-line';
import { joinSegments } from '../segments';
import type { UnitSystem } from '../unit-system';

function formatText(rawText: string, scaleFactor: number, unitSystem: UnitSystem = 'original'): string {
  return joinSegments(formatIngredientLine(rawText, { scaleFactor, unitSystem }));
}

describe('scaling', () => {
  it.each([
    ['•  1 1/4  Tbsp. miso', '•  2½  Tbsp. miso'],
    ['3-pound duck', '6-pound duck'],
    ['1 tsp yeast stirred into 2 tbsp milk', '2 tsp yeast stirred into 4 tbsp milk'],
    ['200 g eggs (about 4, 1 cup)', '400 g eggs (about 8, 2 cups)'],
    ['1 or 2 leeks', '2 or 4 leeks'],
    ['Rye: 1 cup (120 g)', 'Rye: 2 cups (240 g)'],
    ['450g/1lb plums', '900g/2lb plums'],
    ['1 stick (8 tbsp) butter', '2 sticks (16 tbsp) butter'],
    ['½ cup/1 stick butter', '1 cup/2 sticks butter'],
    ['3 leeks (about 1 lb)', '6 leeks (about 2 lb)'],
    ['2 (1 lb total) trout', '4 (2 lb total) trout'],
    ['2 eggs + 1 yolk', '4 eggs + 2 yolk'],
    ['1 large or 2 small leeks', '2 large or 4 small leeks'],
    ['¼ cup juice (from 2-3 limes)', '½ cup juice (from 4-6 limes)'],
    ['1 lb beets (approx. 4)', '2 lb beets (approx. 8)'],
    ['1 lb beets (4 small)', '2 lb beets (8 small)'],
    ['1 lb (3 or 4) beets', '2 lb (6 or 8) beets'],
    ['Zest of 2 limes and juice of 3 lemons', 'Zest of 4 limes and juice of 6 lemons'],
    ['1 tsp (5 ml) each salt and sugar', '2 tsp (10 ml) each salt and sugar'],
    ['1 egg plus 1 tsp each salt and sugar', '2 egg plus 2 tsp each salt and sugar'],
    ['1 can corn or 2 cups fresh', '2 cans corn or 4 cups fresh'],
    ['1 tbsp (1 packet) yeast', '2 tbsp (2 packet) yeast'],
  ])('doubles each amount of %j', (rawText, expected) => {
    expect(formatText(rawText, 2)).toBe(expected);
  });

  it.each([
    ['1 (15 oz) can corn (about 1½ cups)', '2 (15 oz) cans corn (about 3 cups)'],
    ['1 × 340g/12oz tin corn', '2 × 340g/12oz tins corn'],
    ['1 jar (about 8 oz or 225 g) pesto', '2 jars (about 8 oz or 225 g) pesto'],
    ['½ a 340 g can corn', '1 a 340 g can corn'],
    ['½ of a 3 lb duck', '1 of a 3 lb duck'],
    ['1 whole 3 lb duck', '2 whole 3 lb duck'],
    ['1 can corn, 340 g', '2 cans corn, 340 g'],
    ['1 large (28 oz) can tomatoes', '2 large (28 oz) cans tomatoes'],
    ['1 15-oz can corn (425 g)', '2 15-oz cans corn (425 g)'],
    ['2 trout, 8 oz each (1 lb)', '4 trout, 8 oz each (2 lb)'],
    ['2 trout (each weighing about 225g)', '4 trout (each weighing about 225g)'],
    ['2 racks of lamb (8 ribs each)', '4 racks of lamb (8 ribs each)'],
    ['1 lb pork, shaped into 4 (4 oz) patties', '2 lb pork, shaped into 4 (4 oz) patties'],
    ['1 kg dough, cut into 100 g balls', '2 kg dough, cut into 100 g balls'],
    ['2 ripe 8-ounce pears', '4 ripe 8-ounce pears'],
    ['1 lb shrimp (21-25 per lb)', '2 lb shrimp (21-25 per lb)'],
    ['1 lb beef (80/20 blend)', '2 lb beef (80/20 blend)'],
    ['1 cup water (about 40 C)', '2 cups water (about 40 C)'],
    ['2 eggs, boiled about 7 minutes', '4 eggs, boiled about 7 minutes'],
    ['100 g plain or 00 flour', '200 g plain or 00 flour'],
    ['- 340g/12oz tin corn', '- 2 × 340g/12oz tin corn'],
    ['8-ounce package tempeh', '2 × 8-ounce package tempeh'],
  ])('keeps the size or description in %j', (rawText, expected) => {
    expect(formatText(rawText, 2)).toBe(expected);
  });

  it.each([
    ['1 Bunch dill', 2, '2 Bunches dill'],
    ['1 POUND PLUMS', 2, '2 POUNDS PLUMS'],
    ['2 fluid ounces gin', 0.5, '1 fluid ounce gin'],
    ['2 thick slices rye', 0.25, '½ thick slice rye'],
    ['1 garlic clove, crushed', 3, '3 garlic cloves, crushed'],
    ['½-1 cup milk', 2, '1-2 cups milk'],
    ['1 cup milk', 1.02, '1 cup milk'],
    ['2 lemons in slices', 0.5, '1 lemons in slices'],
    ['2 head-on prawns', 2, '4 head-on prawns'],
  ])('inflects only the unit or count noun of %j at factor %d', (rawText, scaleFactor, expected) => {
    expect(formatText(rawText, scaleFactor)).toBe(expected);
  });

  it.each([
    ['1lb 10oz pork', 2, '3lb 4oz pork'],
    ['1 pound 8 ounces pork', 2, '3 pounds pork'],
    ['1 lb 8 oz pork', 0.5, '12 oz pork'],
    ['1 lb 5 oz pork', 1.5, '2 lb pork'],
  ])('carries between the ounces and pounds of %j at factor %d', (rawText, scaleFactor, expected) => {
    expect(formatText(rawText, scaleFactor)).toBe(expected);
  });
});

describe('rounding', () => {
  it.each([
    ['7 figs', 1.5, '11 figs'],
    ['5 figs', 1.99, '10 figs'],
    ['2⅛ tsp', 0.5, '1⅛ tsp'],
    ['4 tsp', 1 / 3, '1⅓ tsp'],
    ['1 tsp', 0.35, '⅓ tsp'],
    ['½ tsp', 1 / 3, '⅙ tsp'],
    ['⅞ tsp', 0.5, '7/16 tsp'],
    ['¼ tsp', 1 / 3, '1/12 tsp'],
    ['⅛ tsp', 0.01, '1/800 tsp'],
    ['25 g', 0.5, '13 g'],
    ['10 g', 1 / 3, '3.33 g'],
    ['2.01 l', 0.5, '1.01 l'],
    ['800 ml', 2, '1600 ml'],
    ['0.1 g', 0.02, '0.002 g'],
  ])('shows %j at factor %d as %j', (rawText, scaleFactor, expected) => {
    expect(formatText(rawText, scaleFactor)).toBe(expected);
  });
});

describe('conversion', () => {
  it.each([
    ['½ lb. plums', '226.8 g plums'],
    ['3- to 4-pound duck', '1.36 to 1.81 kg duck'],
    ['5 cups stock', '1.18 l stock'],
    ['2 to 3 lb plums', '907.2 to 1360.8 g plums'],
    ['1 cup plus 1 tbsp rye', '251.4 ml rye'],
    ['1 cup rye, plus 20 g to dust', '236.6 ml rye, plus 20 g to dust'],
    ['1 heaped tsp cocoa', '4.9 ml (heaped) cocoa'],
    ['3 leeks (1 lb)', '3 leeks (453.6 g)'],
  ])('converts %j to metric', (rawText, expected) => {
    expect(formatText(rawText, 1, 'metric')).toBe(expected);
  });

  it.each([
    ['1 l stock', '4¼ cups stock'],
    ['60ml oil', '¼ cup oil'],
    ['3 cl rum', '2 tbsp rum'],
    ['10 ml rum', '2 tsp rum'],
    ['450 g plums', '1 lb plums'],
    ['400 g plums', '14 oz plums'],
    ['30-60 ml oil', '2-4 tbsp oil'],
    ['227 g - 1 kg plums', '8 oz - 35 oz plums'],
  ])('converts %j to US units', (rawText, expected) => {
    expect(formatText(rawText, 1, 'us')).toBe(expected);
  });

  it.each<[string, UnitSystem]>([
    ['1 1/2 cups (180 g) rye', 'metric'],
    ['600ml/1 pint milk', 'us'],
    ['1/2 quart stock', 'metric'],
    ['1 pint 2 fl oz milk', 'metric'],
    ['1 stick butter', 'metric'],
    ['2 trout (8 oz each)', 'metric'],
    ['340 g tin corn', 'us'],
    ['1,5 g agar', 'us'],
  ])('leaves %j as typed in the %s system', (rawText, unitSystem) => {
    expect(formatText(rawText, 1, unitSystem)).toBe(rawText);
  });

  it('rounds once, after scaling and converting', () => {
    expect(formatText('1 cup milk', 0.3, 'metric')).toBe('71 ml milk');
  });

  it('scales an amount that no US unit fits', () => {
    expect(formatText('1 g agar', 2, 'us')).toBe('2 g agar');
  });
});

describe('segments', () => {
  it.each([
    ['2/3 cup kefir', 2, '[1⅓ cups] kefir'],
    ['2/3 cup kefir', 1, '[2/3 cup] kefir'],
    ['1 bunch dill', 2, '[2 bunches] dill'],
    ['1 bunch dill', 1, '[1 bunch] dill'],
    ['Rye: 1 cup (120 g)', 2, 'Rye: [2 cups] ([240 g])'],
    ['1 (15 oz) can corn', 2, '[2] (15 oz) cans corn'],
    ['some dill', 2, 'some dill'],
  ])('marks the amounts of %j at factor %d', (rawText, scaleFactor, expected) => {
    const segments = formatIngredientLine(rawText, { scaleFactor, unitSystem: 'original' });
    expect(segments.map(({ text, isAmount }) => (isAmount ? `[${text}]` : text)).join('')).toBe(expected);
  });
});
