import { parseIngredientLine } from '../parse-ingredient-line';

describe('parseIngredientLine', () => {
  it.each([
    ['3', 3],
    ['2.5', 2.5],
    ['.25', 0.25],
    ['2,5', 2.5],
    ['0.125', 0.125],
    ['3/4', 0.75],
    ['3⁄4', 0.75],
    ['3 / 4', 0.75],
    ['11/16', 0.6875],
    ['2 1/4', 2.25],
    ['2-1/4', 2.25],
    ['2 and 1/4', 2.25],
    ['2 & 1/4', 2.25],
    ['2¼', 2.25],
    ['2 ¼', 2.25],
    ['2\u00a0¼', 2.25],
    ['2¹⁄₄', 2.25],
    ['⅖', 0.4],
    ['⅒', 0.1],
    ['１２', 12],
  ])('reads the number %j as %d', (numberText, quantity) => {
    expect(parseIngredientLine(`${numberText} cups barley`)).toEqual({
      quantity,
      quantityMax: null,
      unit: 'cup',
      item: 'barley',
      parsed: true,
    });
  });

  it.each([
    ['3-4 figs', 3, 4],
    ['3 – 4 figs', 3, 4],
    ['3 to 4 figs', 3, 4],
    ['3 OR 4 figs', 3, 4],
    ['3 à 4 figues', 3, 4],
    ['3 a\u0300 4 figues', 3, 4],
    ['3 bis 4 Feigen', 3, 4],
    ['3 ou 4 figues', 3, 4],
    ['3 a 4 higos', 3, 4],
    ['1-1 1/2 tsp salt', 1, 1.5],
    ['1/2-3/4 cup milk', 0.5, 0.75],
    ['3- to 4-pound duck', 3, 4],
  ])('reads the range in %j', (rawText, quantity, quantityMax) => {
    expect(parseIngredientLine(rawText)).toMatchObject({ quantity, quantityMax });
  });

  it.each([
    ['2 CUPS oats', 'cup'],
    ['2 c. oats', 'cup'],
    ['2 C oats', 'cup'],
    ['2 T honey', 'tbsp'],
    ['2 Tbsp. honey', 'tbsp'],
    ['2 heaped tablespoons cocoa', 'tbsp'],
    ['2 (level) tsp soda', 'tsp'],
    ['2 t. salt', 'tsp'],
    ['2 fl. oz. gin', 'fl oz'],
    ['2 fluid ounces gin', 'fl oz'],
    ['2 oz gin', 'oz'],
    ['2 pt cream', 'pint'],
    ['2 qts stock', 'quart'],
    ['2 gallons water', 'gallon'],
    ['2mL extract', 'ml'],
    ['2 cl rum', 'cl'],
    ['2 dl milk', 'dl'],
    ['2 litres stock', 'l'],
    ['2-pound brisket', 'lb'],
    ['2g agar', 'g'],
    ['2 kilos plums', 'kg'],
    ['2 кг слив', 'kg'],
    ['2 c. à café de sel', null],
    ['2 c.s. huile', null],
    ['2 c.c. sel', null],
    ['2 T-bone steaks', null],
    ['2 large leeks', null],
    ['2 sticks butter', null],
  ])('reads the unit of %j as %j', (rawText, unit) => {
    expect(parseIngredientLine(rawText)).toMatchObject({ quantity: 2, unit });
  });

  it.each([
    '2 (15 oz) cans corn',
    '2 x 340g tins corn',
    '2 340 g tins corn',
    '2 15-ounce cans corn',
    '2 - 15 oz cans corn',
    '2 9-inch crusts',
    '2 x 5cm pieces ginger',
  ])('reads the count and not the size in %j', (rawText) => {
    expect(parseIngredientLine(rawText)).toMatchObject({ quantity: 2, quantityMax: null, unit: null });
  });

  it.each([
    ['• 3 pears', 'pears'],
    ['- 3 pears', 'pears'],
    ['☑️ 3 pears', 'pears'],
    ['🍐 3 pears', 'pears'],
    ['1. 3 pears', 'pears'],
    ['\ufeff 3 pears ', 'pears'],
    ['Approx. 3 pears', 'pears'],
    ['up to 3 pears', 'pears'],
    ['~3 pears', 'pears'],
    ['a scant 3 cups of rye', 'rye'],
    ['Grated zest and juice of 3 limes', 'limes'],
    ['3 cups (360 g) rye', 'rye'],
    ['Yeast: 3 g', 'Yeast'],
    ['Yeast - 3 g.', 'Yeast'],
    ['Rye 3 cups (360 g)', 'Rye'],
    ['Salt (about 3 tsp)', 'Salt'],
    ['Type 550 flour: 3 kg', 'Type 550 flour'],
    ['2% milk, 3 cups', '2% milk'],
  ])('finds the amount and the item of %j', (rawText, item) => {
    expect(parseIngredientLine(rawText)).toMatchObject({ quantity: 3, item });
  });

  it.each([
    '',
    'salt to taste',
    'three pears',
    'Two cans corn (680 g)',
    'Eggs, 2 (100 g)',
    'Eggs: 2',
    'Salmon, 6 oz each',
    '70% chocolate',
    '8-inch tortillas',
    '8" tortillas',
    '2-3 cm ginger',
    '9 x 13 inch pan',
    '5-spice powder',
    '7up',
    '00 flour',
    '#10 can tomatoes',
    '1. Flour',
    'saffron soaked in 2 tbsp milk',
  ])('finds no amount in %j', (rawText) => {
    expect(parseIngredientLine(rawText)).toEqual({
      quantity: null,
      quantityMax: null,
      unit: null,
      item: rawText,
      parsed: false,
    });
  });

  it.each([
    '0 g salt',
    '0-1 tsp salt',
    '3/0 cup rye',
    '4-3 pears',
    '11/2 cups rye',
    '1 3/2 cups rye',
    '2,000 g rye',
    '2.000 g rye',
    '2 000 g rye',
    '2\u202f500 g rye',
    '1.2.3 g salt',
    '99999999999999999999999 g rye',
    '8 cups (1,000 g) rye',
  ])('rejects the doubtful amount in %j', (rawText) => {
    expect(parseIngredientLine(rawText)).toMatchObject({ quantity: null, parsed: false });
  });
});
