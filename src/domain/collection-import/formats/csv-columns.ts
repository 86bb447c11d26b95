import { createSearchText } from '@domain/text/normalize-text';

/** Each pattern matches a whole header key. */
const HEADER_PATTERNS = {
  id: /^(uu?)?id$/,
  title: /^(titles?|names?|recipes?|(dish|meal)(name)?|titel|rezept|titre|nom|recette|titulo|nombre|receta)$/,
  servings:
    /^((numberof|noof)?(servings?|portions?|people|persons)|serves|yields?|makes|portionen|personen|personnes|raciones)$/,
  tags: /^(tags?|labels?|categor(y|ies?|ias?)|courses?|kategorien?)$/,
  ingredients: /^(ingredients?(list)?|zutaten|ingredientes)$/,
  steps:
    /^(steps?|(cooking)?(directions?|instructions?)|method|preparation|procedure|zubereitung|etapes|preparacion|pasos)$/,
  notes: /^(notes?|comments?|description|notizen|notas)$/,
  source: /^(source(url|link)?|url|(web)?link|website|quelle|fuente)$/,
  createdAt: /^((date)?(created|added)(at|on|date)?|creationdate)$/,
  // Either a nutrition value or the main ingredient, such as "Chicken".
  protein: /^proteins?$/,
  nutrition:
    /^(nutrition.*|(k?cals?|calories?|energy|proteins?|(total|saturated|sat|trans)?fats?|(net|total)?carb(ohydrate)?s?|(dietary)?fib(er|re)|sugars?|sodium|cholesterol)(content|m?g|kcal|kj)?(perserving)?)$/,
};

export type ColumnKind = keyof typeof HEADER_PATTERNS | 'other';

const COLUMN_KINDS = Object.keys(HEADER_PATTERNS) as (keyof typeof HEADER_PATTERNS)[];

/** Only letters count, so "Recipe_Name" is "name" and "Ingredient 2" is "ingredient". */
function createHeaderKey(header: string): string {
  return createSearchText(header)
    .replace(/[^a-z]/g, '')
    .replace(/^recipe(?=..)/, '');
}

/** Returns what each cell of `headers` names. At most one is the title. */
export function identifyColumns(headers: string[]): ColumnKind[] {
  const keys = headers.map(createHeaderKey);
  const kinds = keys.map((key) => COLUMN_KINDS.find((kind) => HEADER_PATTERNS[kind].test(key)) ?? 'other');
  // Beside "Title", a "Name" may be the author's; beside either, "Recipe" holds the steps.
  const titleIndex = [
    keys.indexOf('title'),
    kinds.findIndex((kind, index) => kind === 'title' && keys[index] !== 'recipe'),
    kinds.indexOf('title'),
  ].find((index) => index >= 0);
  return kinds.map((kind, index) => {
    if (kind !== 'title' || index === titleIndex) return kind;
    return keys[index] === 'recipe' ? 'steps' : 'other';
  });
}
