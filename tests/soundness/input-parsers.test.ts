import { HEADER_BYTE_COUNT, parseHeader } from '@domain/backup/backup-header';
import { parseRowEdit } from '@domain/drafts/draft-rows';
import { parseServingsText } from '@domain/drafts/parse-servings-text';
import { findPageUrl } from '@domain/import/find-page-url';
import { createUrlKey, parseWebUrl } from '@domain/import/web-url';
import { decodePage } from '@domain/import/web/decode-page';
import { formatFraction } from '@domain/ingredients/format-fraction';
import { SERVINGS_MAX, SERVINGS_MIN } from '@domain/recipes/recipe';
import { succeedWith } from '@domain/result';
import { parseTagNames } from '@domain/tags/tag-name';
import fc from 'fast-check';
import { createTextArbitrary, nameTexts, numberTexts, recipeTexts, urlTexts } from './text-arbitraries';

// The web, paste, yield, ingredient and temperature parsers have such properties beside their code.
const PARAMETERS = { seed: 1, numRuns: 1000 };

test.each([
  ['parseWebUrl', parseWebUrl],
  ['findPageUrl', findPageUrl],
])('%s returns null or an http or https URL for arbitrary text', (_name, parseUrl) => {
  const texts = fc.array(fc.oneof(urlTexts, urlTexts, recipeTexts), { minLength: 1, maxLength: 2 });
  const property = fc.property(texts, (lines) => {
    expect(String(parseUrl(lines.join('\n')))).toMatch(/^(null|https?:\/\/[!-~]+)$/);
  });
  fc.assert(property, PARAMETERS);
});

test('createUrlKey does not throw on arbitrary text', () => {
  const property = fc.property(urlTexts, (text) => expect(() => createUrlKey(text)).not.toThrow());
  fc.assert(property, PARAMETERS);
});

test('decodePage does not throw on arbitrary bytes and charset labels', () => {
  const labels = createTextArbitrary(
    ['utf-8', 'utf-16', 'UTF-16BE', 'utf-7', 'latin1', 'sjis', 'gb18030', 'iso-2022-kr', 'x-user-defined'],
    1,
  );
  const byteOrderMarks = fc.constantFrom([], [], [], [0xef, 0xbb, 0xbf], [0xff, 0xfe]);
  const property = fc.property(
    labels,
    labels,
    byteOrderMarks,
    fc.uint8Array(),
    (headerLabel, metaLabel, mark, bytes) => {
      const body = Uint8Array.from([...mark, ...Buffer.from(`<meta charset="${metaLabel}">`), ...bytes]);
      const response = { url: 'https://a.example/', contentType: `text/html; charset=${headerLabel}`, body };
      expect(() => decodePage(response)).not.toThrow();
    },
  );
  fc.assert(property, PARAMETERS);
});

test('parseTagNames refuses arbitrary text as too long, or returns names that parse to themselves', () => {
  const property = fc.property(fc.array(nameTexts, { maxLength: 2 }), (texts) => {
    const result = parseTagNames(texts.join(','));
    if (result.status === 'failed') expect(result.failure.kind).toBe('tagNameTooLong');
    else expect(parseTagNames(result.value.join(';'))).toEqual(succeedWith(result.value));
  });
  fc.assert(property, PARAMETERS);
});

test('parseServingsText returns null or a count within the limits for arbitrary text', () => {
  const property = fc.property(numberTexts, (text) => {
    const servings = parseServingsText(text);
    expect(servings === null || (servings >= SERVINGS_MIN && servings <= SERVINGS_MAX)).toBe(true);
  });
  fc.assert(property, PARAMETERS);
});

test('parseServingsText reads back any stored count as the editor shows it', () => {
  const counts = fc.integer({ min: SERVINGS_MIN * 48, max: SERVINGS_MAX * 48 }).map((count) => count / 48);
  const property = fc.property(counts, (servings) => {
    expect(parseServingsText(formatFraction(servings))).toBeCloseTo(servings, 1);
  });
  fc.assert(property, PARAMETERS);
});

test('parseRowEdit keeps the words of arbitrary text that is pasted into a row', () => {
  const property = fc.property(recipeTexts, recipeTexts, (previousText, pastedText) => {
    const text = previousText + pastedText;
    const edit = parseRowEdit(previousText, text);
    expect([...edit.precedingTexts, edit.text].join('\n').match(/rice/g)).toEqual(text.match(/rice/g));
  });
  fc.assert(property, PARAMETERS);
});

test('parseHeader accepts arbitrary bytes only with the signature, the full length and a known version', () => {
  const signatures = fc.constantFrom('KEEPSPOON', 'KEEPSPOON', 'keepspoon', 'PK\x03\x04');
  const randomBytes = fc.uint8Array({ minLength: HEADER_BYTE_COUNT });
  const byteCounts = fc.oneof(fc.constant(HEADER_BYTE_COUNT), fc.nat(HEADER_BYTE_COUNT));
  const property = fc.property(
    signatures,
    fc.nat(3),
    randomBytes,
    byteCounts,
    (signature, version, rest, byteCount) => {
      const bytes = Uint8Array.from([...Buffer.from(signature), version, ...rest]).subarray(0, byteCount);
      const isValid = signature === 'KEEPSPOON' && byteCount === HEADER_BYTE_COUNT && version <= 1;
      expect(parseHeader(bytes).status).toBe(isValid ? 'ok' : 'failed');
    },
  );
  fc.assert(property, PARAMETERS);
});
