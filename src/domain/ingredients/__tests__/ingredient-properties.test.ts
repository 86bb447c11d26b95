import fc from 'fast-check';
import { analyzeLine } from '../analyze-line';
import { convertTemperatures } from '../convert-temperatures';
import { formatIngredientLine } from '../format-ingredient-line';
import { isFlaggedLine } from '../heading';
import { parseIngredientLine } from '../parse-ingredient-line';
import { parseSimpleLine } from '../parse-simple-line';
import { joinSegments } from '../segments';
import { UNIT_SYSTEMS } from '../unit-system';
import { UNIT_BY_SPELLING } from '../units';

const PARAMETERS = { seed: 1, numRuns: 2000 };

const fragment = fc.oneof(
  fc.constantFrom(...'0 1 2 12 350 000 .5 1,5 1/2 22/3 ½ ⅛'.split(' ')),
  fc.constantFrom(...'cup tsp lb oz g kg ml pint can cloves sticks inch rye °F C'.split(' ')),
  fc.constantFrom(...'( ) / - , . : % x to or and plus about each'.split(' ')),
);
const ingredientLikeText = fc
  .array(fc.tuple(fragment, fc.constantFrom(' ', ' ', '', '\u00a0 ')), { maxLength: 10 })
  .map((parts) => parts.flat().join(''));
const arbitraryText = fc.oneof(ingredientLikeText, ingredientLikeText, fc.string({ unit: 'binary' }));

const validLine = fc
  .tuple(
    fc.constantFrom('0.01', '1/16', '⅓', '1', '1½', '2-3', '9.99', '25', '999'),
    fc.constantFrom(
      '',
      'cups',
      'tbsp',
      'tsp',
      'fl oz',
      'pints',
      'oz',
      'lb',
      'lb 4 oz',
      'ml',
      'l',
      'g',
      'kg',
      'oz can',
    ),
  )
  .map(([quantity, unit]) => `${quantity} ${unit} rye`);
const scaleFactor = fc
  .tuple(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 1, max: 100 }))
  .map(([targetServings, baseServings]) => targetServings / baseServings);
const formatOptions = fc.record({ scaleFactor, unitSystem: fc.constantFrom(...UNIT_SYSTEMS) });

describe('ingredient lines', () => {
  it('never changes a flagged line', () => {
    fc.assert(
      fc.property(arbitraryText.filter(isFlaggedLine), formatOptions, (rawText, options) => {
        expect(formatIngredientLine(rawText, options)).toEqual([{ text: rawText, isAmount: false }]);
      }),
      PARAMETERS,
    );
  });

  it('returns any line exactly at factor 1 in the original units', () => {
    fc.assert(
      fc.property(arbitraryText, (rawText) => {
        expect(joinSegments(formatIngredientLine(rawText, { scaleFactor: 1, unitSystem: 'original' }))).toBe(
          rawText,
        );
      }),
      PARAMETERS,
    );
  });

  it('never shows a result of 0, NaN or an exponent', () => {
    fc.assert(
      fc.property(validLine, formatOptions, (rawText, options) => {
        expect(joinSegments(formatIngredientLine(rawText, options))).not.toMatch(
          /NaN|Infinity|\de|(?<![\d.])0(?:\.0+)?(?![\d.])|^ /,
        );
      }),
      PARAMETERS,
    );
  });

  it('gives a positive quantity exactly when a line is parsed', () => {
    fc.assert(
      fc.property(arbitraryText, (rawText) => {
        const { quantity, parsed } = parseIngredientLine(rawText);
        expect(quantity !== null && quantity > 0 && Number.isFinite(quantity)).toBe(parsed);
      }),
      PARAMETERS,
    );
  });

  it('parses a simple line the same on the fast path and in the full analysis', () => {
    const simpleLine = fc
      .tuple(
        fc.constantFrom('1 ', '40 ', '250', '2/3 ', '3/2 ', '11/2 ', '1 1/2 ', '1 3/2 ', '½ ', '1½ '),
        fc.constantFrom('', 'large '),
        fc.oneof(
          fc.constantFrom(...UNIT_BY_SPELLING.keys()),
          fc.constantFrom(...'eggs cloves can inch percent heaped fluid and of x th'.split(' ')),
        ),
        fc.constantFrom(' ', ' ', '. ', ', ', '-'),
        fc.constantFrom('rye', 'Gruyère', 'of rye', 'ounces', 'can corn', 'each', 'per person', 'plus extra'),
        fc.constantFrom('', '', ' 2 tbsp', ' (1 1/2 cups)', ' or 0 g', ' 1/2-inch'),
        fc.string({ maxLength: 6 }),
      )
      .map((parts) => parts.join(''))
      .filter((rawText) => parseSimpleLine(rawText) !== null);
    fc.assert(
      fc.property(simpleLine, (rawText) => {
        // A leading space keeps a line off the fast path.
        expect(parseSimpleLine(rawText)).toEqual(parseIngredientLine(` ${rawText}`));
      }),
      PARAMETERS,
    );
  });

  it('flags exactly the lines that the full analysis rejects', () => {
    fc.assert(
      fc.property(arbitraryText, (rawText) => {
        expect(parseIngredientLine(rawText).parsed).toBe(analyzeLine(rawText) !== null);
      }),
      PARAMETERS,
    );
  });

  it('formats arbitrary text as a line and as a step without an exception or NaN', () => {
    fc.assert(
      fc.property(arbitraryText, formatOptions, (text, options) => {
        expect(joinSegments(formatIngredientLine(text, options))).not.toMatch(/NaN|Infinity/);
        expect(convertTemperatures(text, options.unitSystem)).not.toMatch(/NaN|Infinity/);
      }),
      PARAMETERS,
    );
  });
});
