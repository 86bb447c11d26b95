import fc from 'fast-check';

/** Characters that grow under normalization, or that an encoding or the database treats specially. */
const SPECIAL_CHARACTERS = ['\0', '\ud83c', '\udf4b', '🍋', '\u0344', 'ﷺ', 'İ', 'ß', '\ufeff', '\u2028'];

/** Joins the syntax `fragments` of a parser with a few arbitrary characters, which alone reach no branch. */
export function createTextArbitrary(fragments: string[], maxLength = 10) {
  const unit = fc.oneof(
    { weight: 10, arbitrary: fc.constantFrom(...fragments) },
    { weight: 2, arbitrary: fc.constantFrom(...SPECIAL_CHARACTERS) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
  );
  return fc.array(unit, { maxLength, size: 'max' }).map((units) => units.join(''));
}

export const recipeTexts = createTextArbitrary([
  ...['\n', '\n', '\r\n', ' ', '# ', '#', '- ', '1. ', '2) ', '**', '[a](b)', '---', ':', ',', ';', '|', '"'],
  ...['<br>', '<li>', '&#0;', '2 cups ', '1/0 ', '½', 'rice', 'For the sauce', 'Step 1', '9'.repeat(320)],
]);

export const numberTexts = createTextArbitrary(
  [...'0124 ./,-½⅛', '25', '999', '1e3', ' dozen', 'Serves ', 'PT', 'H', 'M', '9'.repeat(320)],
  4,
);

export const urlTexts = fc
  .tuple(
    fc.constantFrom('https://', 'https://a.example/', ' HTTP://www.a.example/?', 'data:a;base64,', ''),
    createTextArbitrary([...'a./:@[]%?&=#) ', 'é', '%ff', 'xn--', ':99999', 'utm_source=a'], 6),
  )
  .map((parts) => parts.join(''));

/** Reaches the length limits of a tag, a cookbook name and a title. */
export const nameTexts = fc
  .tuple(
    fc.constantFrom(0, 0, 39, 79, 199),
    createTextArbitrary([...'aA ,;、\n\u0301', ...SPECIAL_CHARACTERS], 3),
  )
  .map(([paddingLength, text]) => 'x'.repeat(paddingLength) + text);

export const dateTexts = fc.oneof(
  fc
    .tuple(
      fc.constantFrom(
        '0000-01-01',
        '2024-02-31',
        '2024-13-01',
        '9999-12-31',
        '15/03/2024',
        '1.2.2024',
        '45323',
      ),
      fc.constantFrom('', '', ' 10:00', 'T00:00:00+0100', 'T23:59:59-12:00', 'T25:61'),
    )
    .map((parts) => parts.join('')),
  numberTexts,
);
