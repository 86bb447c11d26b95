import fc from 'fast-check';
import { parseTestFile, readItems } from './parse-test-file';

const CSV_TEXT = 'Title,Steps\nCrêpe,Flip.';
const JSON_TEXT = '{"@type":"Recipe","name":"Crêpe"}';

describe('parseCollectionFile', () => {
  it.each([
    ['paprika', { uid: '1', name: 'Tea' }],
    ['mela', { id: '1', title: 'Tea', images: [] }],
    ['crouton', { uuid: '1', name: 'Tea', steps: [] }],
    ['recipeKeeper', '<div class="recipe-details"></div>'],
    ['schemaOrg', JSON_TEXT],
    ['csv', CSV_TEXT],
  ])('recognizes %s in a file without an extension', (format, content) => {
    expect(readItems('download', content)).toMatchObject([{ format }]);
  });

  describe.each([
    ['a.csv', CSV_TEXT],
    ['a.json', JSON_TEXT],
  ])('the encoding of %s', (name, text) => {
    it.each([
      ['UTF-8', Buffer.from(`\uFEFF${text}`)],
      ['UTF-16LE', Buffer.from(`\uFEFF${text}`, 'utf16le')],
      ['UTF-16BE', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ])('follows a %s byte order mark', (_encoding, bytes) => {
      expect(readItems(name, new Uint8Array(bytes))).toMatchObject([{ title: 'Crêpe' }]);
    });

    it.each([
      ['Windows-1252', Buffer.from(text, 'latin1')],
      ['UTF-16 without a byte order mark', Buffer.from(text.replace('ê', 'e'), 'utf16le')],
    ])('is refused when it is %s', (_encoding, bytes) => {
      expect(parseTestFile(name, new Uint8Array(bytes))).toMatchObject({
        failure: { kind: 'textEncodingInvalid' },
      });
    });
  });

  it.each([
    ['photo.jpg', 'unknownCollectionFormat', new Uint8Array([0xff, 0xd8, 0xff])],
    ['letter.txt', 'unknownCollectionFormat', 'Dear Sam,'],
    ['settings.json', 'unknownCollectionFormat', { theme: 'dark' }],
    ['blank.csv', 'collectionEmpty', '\n'],
    ['empty.json', 'collectionEmpty', []],
    ['truncated.json', 'jsonSyntaxInvalid', JSON_TEXT.slice(0, -3)],
  ])('refuses %s as %s', (name, kind, content) => {
    expect(parseTestFile(name, content)).toEqual({ status: 'failed', failure: { kind } });
  });

  it.each([
    ['a.paprikarecipe', { uid: '1', name: 'Tea' }, '6c16128b-56de-5c5a-a3c7-55c6fa0a8330'],
    ['a.paprikarecipe', { uid: '1', name: 'Renamed' }, '6c16128b-56de-5c5a-a3c7-55c6fa0a8330'],
    ['a.melarecipe', { id: '1', title: 'Tea' }, '41283e74-a223-5750-8b8b-c4769203268d'],
    ['a.csv', CSV_TEXT, 'cdf33556-81dd-56f3-b9dc-df9a9a0ef333'],
  ])('derives a fixed id for %s with %j', (name, content, expectedId) => {
    expect(readItems(name, content)[0].id).toBe(expectedId);
  });

  it('never throws on arbitrary content', () => {
    const names = fc.constantFrom('a.csv', 'a.json', 'a.crumb', 'a.html');
    const contents = fc.oneof(
      fc.uint8Array(),
      fc.json(),
      fc.string().map((text) => `${CSV_TEXT}\n${text}`),
    );

    fc.assert(
      fc.property(names, contents, (name, content) => {
        expect(() => parseTestFile(name, content)).not.toThrow();
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
