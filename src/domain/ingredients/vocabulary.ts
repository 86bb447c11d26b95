/** Builds a set of token texts from space-separated lists. */
export function createWordSet(...wordLists: string[]): ReadonlySet<string> {
  return new Set(wordLists.flatMap((wordList) => wordList.split(' ')));
}

export function pluralizeNoun(noun: string): string {
  return noun.endsWith('ch') || noun.endsWith('x') ? `${noun}es` : `${noun}s`;
}

/** Maps the singular and the plural of each noun in the space-separated lists to its singular. */
export function createNounMap(...nounLists: string[]): ReadonlyMap<string, string> {
  const singularByForm = new Map<string, string>();
  for (const noun of createWordSet(...nounLists))
    singularByForm.set(noun, noun).set(pluralizeNoun(noun), noun);
  return singularByForm;
}

export const COUNT_NOUNS = createNounMap('clove can tin jar package slice stick head piece sprig bunch');

export const CONTAINER_NOUNS = createNounMap(
  'can tin jar package pkg packet pkt pack box bottle bag carton container tub tube envelope sachet pouch',
  'block bar',
);

export const NUMBER_WORDS = createWordSet(
  'half one two three four five six seven eight nine ten eleven twelve dozen',
);

export const APPROXIMATION_WORDS = createWordSet(
  'about approx approximately around roughly ca circa environ etwa ~ ≈',
);

/** Adjectives that may separate a number from its unit or count noun: "1 heaped tbsp", "2 large cloves". */
export const MEASURE_ADJECTIVES = createWordSet(
  'heaped heaping level rounded scant generous good full packed lightly loosely firmly tightly',
  'small medium large big',
);

/** Tokens that may precede a number without changing its role: "approx. 2", "a scant ½". */
export const QUALIFIERS = createWordSet(
  ...APPROXIMATION_WORDS,
  ...MEASURE_ADJECTIVES,
  'a an another additional extra .',
);

export const ADDITION_WORDS = createWordSet('and plus + &');

export const RANGE_WORDS = createWordSet('- ~ to or à ou bis oder o tot til till eller až do или');

export const OPENING_BRACKETS = createWordSet('( [');

export const CLOSING_BRACKETS = createWordSet(') ]');
