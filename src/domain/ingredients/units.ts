import { createNounMap, createWordSet } from './vocabulary';

export interface Unit {
  symbol: string;
  system: 'us' | 'metric';
  dimension: 'volume' | 'mass';
  /** Milliliters or grams in one unit; null for a unit that scales but does not convert. */
  baseFactor: number | null;
}

export const UNITS = {
  cup: { symbol: 'cup', system: 'us', dimension: 'volume', baseFactor: 236.588 },
  tbsp: { symbol: 'tbsp', system: 'us', dimension: 'volume', baseFactor: 14.787 },
  tsp: { symbol: 'tsp', system: 'us', dimension: 'volume', baseFactor: 4.929 },
  flOz: { symbol: 'fl oz', system: 'us', dimension: 'volume', baseFactor: 29.574 },
  pint: { symbol: 'pint', system: 'us', dimension: 'volume', baseFactor: null },
  quart: { symbol: 'quart', system: 'us', dimension: 'volume', baseFactor: null },
  gallon: { symbol: 'gallon', system: 'us', dimension: 'volume', baseFactor: null },
  oz: { symbol: 'oz', system: 'us', dimension: 'mass', baseFactor: 28.3495 },
  lb: { symbol: 'lb', system: 'us', dimension: 'mass', baseFactor: 453.592 },
  ml: { symbol: 'ml', system: 'metric', dimension: 'volume', baseFactor: 1 },
  cl: { symbol: 'cl', system: 'metric', dimension: 'volume', baseFactor: 10 },
  dl: { symbol: 'dl', system: 'metric', dimension: 'volume', baseFactor: 100 },
  l: { symbol: 'l', system: 'metric', dimension: 'volume', baseFactor: 1000 },
  g: { symbol: 'g', system: 'metric', dimension: 'mass', baseFactor: 1 },
  kg: { symbol: 'kg', system: 'metric', dimension: 'mass', baseFactor: 1000 },
} as const satisfies Record<string, Unit>;

/** Nouns take a plural "s" when scaled; invariant spellings stay as typed. */
const SPELLINGS: [unit: Unit, nouns: string[], invariantSpellings: string][] = [
  [UNITS.cup, ['cup', 'cupful'], 'c'],
  [UNITS.tbsp, ['tablespoon', 'tablespoonful'], 'tbsp tbsps tbs tb tbl tbls tblsp tblsps tbspn'],
  [UNITS.tsp, ['teaspoon', 'teaspoonful'], 'tsp tsps tspn teasp t'],
  [UNITS.flOz, [], 'floz'],
  [UNITS.pint, ['pint'], 'pt pts'],
  [UNITS.quart, ['quart'], 'qt qts'],
  [UNITS.gallon, ['gallon'], 'gal gals'],
  [UNITS.oz, ['ounce'], 'oz ozs'],
  [UNITS.lb, ['pound'], 'lb lbs'],
  [UNITS.ml, ['milliliter', 'millilitre'], 'ml mls мл'],
  [UNITS.cl, ['centiliter', 'centilitre'], 'cl'],
  [UNITS.dl, ['deciliter', 'decilitre'], 'dl'],
  [UNITS.l, ['liter', 'litre'], 'l lt ltr ltrs litro litros litri л'],
  [UNITS.g, ['gram', 'gramme'], 'g gs gr grs gm gms gramm grammi gramos gramas г гр'],
  [UNITS.kg, ['kilogram', 'kilogramme', 'kilo'], 'kg kgs kilogramm кг'],
];

export const UNIT_NOUNS = createNounMap(...SPELLINGS.flatMap(([, nouns]) => nouns));

export const UNIT_BY_SPELLING: ReadonlyMap<string, Unit> = new Map(
  SPELLINGS.flatMap(([unit, nouns, invariantSpellings]) => {
    const spellings = createWordSet(...createNounMap(...nouns).keys(), invariantSpellings);
    return Array.from(spellings, (spelling) => [spelling, unit] as const);
  }),
);
