import { generateRecipes } from '../generate-recipes';

describe('generateRecipes', () => {
  const recipes = generateRecipes(2000);

  function countRecipesWithIngredient(word: string): number {
    return recipes.filter((recipe) => recipe.ingredients.some((line) => line.includes(word))).length;
  }

  it.each([0, 1, 50])('returns %i recipes for that recipeCount', (recipeCount) => {
    expect(generateRecipes(recipeCount)).toHaveLength(recipeCount);
  });

  it('returns the same recipes only for the same seed', () => {
    expect(generateRecipes(20, 7)).toEqual(generateRecipes(20, 7));
    expect(generateRecipes(20, 7)).not.toEqual(generateRecipes(20, 8));
  });

  it('gives each recipe 12 distinct ingredient lines, 3 distinct tags and 4 to 8 steps', () => {
    expect(new Set(recipes.map((recipe) => new Set(recipe.ingredients).size))).toEqual(new Set([12]));
    expect(new Set(recipes.map((recipe) => new Set(recipe.tagNames).size))).toEqual(new Set([3]));
    expect(new Set(recipes.map((recipe) => recipe.steps.length))).toEqual(new Set([4, 5, 6, 7, 8]));
  });

  it('produces both common and rare ingredients', () => {
    expect(countRecipesWithIngredient('onions')).toBeGreaterThan(800);
    expect(countRecipesWithIngredient('asafoetida')).toBeGreaterThan(0);
    expect(countRecipesWithIngredient('asafoetida')).toBeLessThan(20);
  });

  it.each(['Crêpes', 'Пирог', 'ラーメン'])('produces a title that contains %s', (word) => {
    expect(recipes.some((recipe) => recipe.title.includes(word))).toBe(true);
  });

  it('gives a picture to most recipes but not to all', () => {
    const pictureCount = recipes.flatMap((recipe) => recipe.pictureNames).length;
    expect(pictureCount / recipes.length).toBeCloseTo(0.85, 1);
  });
});
