import fc from 'fast-check';

import { parseLenientJson } from '../parse-lenient-json';

const PARAMETERS = { seed: 1, numRuns: 1000 };

describe('parseLenientJson', () => {
  it.each<[string, string, unknown]>([
    ['missing commas', '{"a":"x" "b":["y""z"]\n"c":{}}', { a: 'x', b: ['y', 'z'], c: {} }],
    ['surplus commas', '{"a":["x",,"y",],}', { a: ['x', 'y'] }],
    ['a missing colon', '{"a" "x","b":"y"}', { a: 'x', b: 'y' }],
    ['a missing value', '{"a":,"b":"y","c":}', { b: 'y' }],
    ['a missing square bracket', '{"a":["x","b":"y"}', { a: ['x'], b: 'y' }],
    ['a missing brace', '[{"a":"x",{"a":"y"}]', [{ a: 'x' }, { a: 'y' }]],
    ['an early end', '{"a":["x","y', { a: ['x', 'y'] }],
    ['unescaped quotes', '["The "best", easiest pie","Say "hi""]', ['The "best", easiest pie', 'Say "hi"']],
    ['an inch mark', '["1 9" crust","2 eggs"]', ['1 9" crust', '2 eggs']],
    ['single quotes around an apostrophe', "{'a':'Ann's pie'}", { a: "Ann's pie" }],
    ['curly quotes', '{“a”:”x”,”b”:”4″}', { a: 'x', b: '4' }],
    [
      'unquoted text',
      '{a: 4 servings, b: https://example.com/a.jpg}',
      { a: '4 servings', b: 'https://example.com/a.jpg' },
    ],
    ['literals', '["x",4,1.5,true,null,undefined,]', ['x', 4, 1.5, true, null, null]],
    ['comments', '{"a":"x", // it\'s\n"b":4 /* "c":1 */}', { a: 'x', b: 4 }],
    ['a raw line break', '["x\ny"]', ['x\ny']],
    ['an invalid escape', String.raw`["Ann\'s caf\u00e9"]`, ["Ann's café"]],
  ])('reads JSON with %s', (_fault, text, expectedValue) => {
    expect(parseLenientJson(text)).toEqual([expectedValue]);
  });

  it('reads each of thousands of strings with unescaped quotes', () => {
    const lines = Array(10_000).fill('Ann’s "best" pie');

    expect(parseLenientJson(`["${lines.join('","')}"]`)).toEqual([lines]);
  });

  it('lets no key replace the prototype of an object', () => {
    expect(parseLenientJson('{"__proto__":{"name":"x"}}')[0]).not.toHaveProperty('name');
  });

  it('reads valid JSON as JSON.parse does', () => {
    const scalar = fc.oneof(fc.string(), fc.integer(), fc.boolean(), fc.constant(null));
    const node = fc.record({ '@type': scalar, name: scalar, items: fc.array(scalar) });
    fc.assert(
      fc.property(fc.array(node), fc.constantFrom(0, 2), (value, indentWidth) => {
        expect(parseLenientJson(JSON.stringify(value, null, indentWidth))).toEqual([value]);
      }),
      PARAMETERS,
    );
  });

  it('returns a list for arbitrary text', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(...'{}[]"\'“,:\\/* \n0-.au'), size: 'medium' }),
        (text) => {
          expect(parseLenientJson(text)).toBeInstanceOf(Array);
        },
      ),
      PARAMETERS,
    );
  });
});
