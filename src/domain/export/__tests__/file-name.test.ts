import fc from 'fast-check';
import { createSafeFileName } from '../file-name';

describe('createSafeFileName', () => {
  it.each(['Weeknights', 'Mum’s 100% rye #2', '家常菜', 'وصفات جدتي', 'Бабушкины пироги', 'Tacos 🌮'])(
    'keeps the name %s',
    (baseName) => {
      expect(createSafeFileName(baseName, 'pdf')).toBe(`${baseName}.pdf`);
    },
  );

  it.each([
    ['Soups / Stews: "best"?', 'Soups Stews best.pdf'],
    ['../../photos', 'photos.pdf'],
    ['.hidden', 'hidden.pdf'],
    ['two\nlines\u0000', 'two lines.pdf'],
    ['menu\u202egpj', 'menu gpj.pdf'],
    ['half \ud83c', 'half.pdf'],
    ['???', 'Keepspoon.pdf'],
    ['', 'Keepspoon.pdf'],
  ])('turns %j into %s', (baseName, expectedName) => {
    expect(createSafeFileName(baseName, 'pdf')).toBe(expectedName);
  });

  it('returns one visible path segment of at most 255 bytes for any text', () => {
    const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(text, (baseName) => {
        const fileName = decodeURIComponent(encodeURIComponent(createSafeFileName(baseName, 'keepspoon')));

        expect(fileName).toMatch(/^[^./\\][^/\\]*\.keepspoon$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
      { seed: 1 },
    );
  });
});
