import {
  COUNTED_INGREDIENTS,
  DISH_NAMES,
  LIQUID_INGREDIENTS,
  MAIN_INGREDIENTS,
  SEASONINGS,
  STEP_ACTIONS,
  STEP_VERBS,
  TAG_NAMES,
  TITLE_PREFIXES,
  UNMEASURED_LINES,
  WEIGHED_INGREDIENTS,
} from './generator-vocabulary';
import { SAMPLE_RECIPES, type SampleRecipe } from './sample-recipes';

/** Returns the next pseudorandom number in [0, 1). */
type RandomGenerator = () => number;

const PICTURE_PROBABILITY = 0.85;
const PICTURE_NAMES = SAMPLE_RECIPES.flatMap((recipe) => recipe.pictureNames);
const SERVINGS = [4, 2, 6, 8, 1, 12, null];
const MASS_AMOUNTS = ['200 g', '100 g', '8 oz', '1 lb', '450 g', '1 1/2 lb', '0.5 kg'];
const VOLUME_AMOUNTS = ['2 tbsp', '1 cup', '1/2 cup', '100 ml', '¾ cup', '3-4 tbsp', '4 fl oz'];
const SEASONING_AMOUNTS = ['1 tsp', '1/2 tsp', '2 tsp', '¼ tsp', '1½ tsp'];
const COUNT_AMOUNTS = ['2', '3', '4', '2-3', '6'];

/** Generates `recipeCount` recipes for load tests. The same `seed` gives the same recipes. */
export function generateRecipes(recipeCount: number, seed = 1): SampleRecipe[] {
  const random = createRandomGenerator(seed);
  return Array.from({ length: recipeCount }, () => generateRecipe(random));
}

function generateRecipe(random: RandomGenerator): SampleRecipe {
  const mainIngredient = sampleSkewed(random, MAIN_INGREDIENTS);
  const ingredientGroups = [
    { amounts: MASS_AMOUNTS, items: [mainIngredient.toLowerCase()] },
    { amounts: COUNT_AMOUNTS, items: sampleDistinct(random, COUNTED_INGREDIENTS, 3) },
    { amounts: MASS_AMOUNTS, items: sampleDistinct(random, WEIGHED_INGREDIENTS, 2) },
    { amounts: VOLUME_AMOUNTS, items: sampleDistinct(random, LIQUID_INGREDIENTS, 2) },
    { amounts: SEASONING_AMOUNTS, items: sampleDistinct(random, SEASONINGS, 3) },
  ];
  const measuredLines = ingredientGroups.flatMap(({ amounts, items }) =>
    items.map((item) => `${sampleSkewed(random, amounts)} ${item}`),
  );
  const stepItems = ingredientGroups.flatMap(({ items }) => items).slice(0, sampleInteger(random, 4, 8));
  const pictureIndex = sampleInteger(random, 0, PICTURE_NAMES.length - 1);
  return {
    title: `${sampleSkewed(random, TITLE_PREFIXES)} ${mainIngredient} ${sampleSkewed(random, DISH_NAMES)}`,
    servings: sampleSkewed(random, SERVINGS),
    ingredients: [...measuredLines, sampleSkewed(random, UNMEASURED_LINES)],
    steps: stepItems.map((item) => generateStep(random, item)),
    notes: '',
    sourceUrl: null,
    tagNames: sampleDistinct(random, TAG_NAMES, 3),
    pictureNames: random() < PICTURE_PROBABILITY ? PICTURE_NAMES.slice(pictureIndex, pictureIndex + 1) : [],
  };
}

function generateStep(random: RandomGenerator, item: string): string {
  const verb = sampleSkewed(random, STEP_VERBS);
  const action = sampleSkewed(random, STEP_ACTIONS);
  return `${verb} the ${item}, then ${action} for ${sampleInteger(random, 2, 20)} minutes.`;
}

/** Creates a 32-bit linear congruential generator, because `Math.random` takes no seed. */
function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Samples uniformly from `min` to `max`, both inclusive. */
function sampleInteger(random: RandomGenerator, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** Samples non-empty `values`. A product of two uniform numbers favors low indexes and has a thin tail. */
function sampleSkewed<T>(random: RandomGenerator, values: readonly T[]): T {
  return values[Math.floor(random() * random() * values.length)] as T;
}

/** `values` must contain at least `sampleSize` distinct entries. */
function sampleDistinct(random: RandomGenerator, values: readonly string[], sampleSize: number): string[] {
  const samples = new Set<string>();
  while (samples.size < sampleSize) samples.add(sampleSkewed(random, values));
  return [...samples];
}
