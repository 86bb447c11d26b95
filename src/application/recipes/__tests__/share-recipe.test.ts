import { formatRecipe } from '@domain/recipes/format-recipe';
import { createBaseScale } from '@domain/recipes/recipe-scale';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { shareRecipe } from '../share-recipe';

describe('shareRecipe', () => {
  it.each([
    {
      servings: 4,
      target: 8,
      unitSystem: 'original',
      expected: 'Bread\nServes 8\n\nIngredients\n• 6 lb flour',
    },
    {
      servings: 1,
      target: 1 / 3,
      unitSystem: 'metric',
      expected: 'Bread\nServes 0.33\n\nIngredients\n• 453.6 g flour',
    },
    { servings: null, target: 2, unitSystem: 'original', expected: 'Bread\n\nIngredients\n• 6 lb flour' },
  ] as const)(
    'shares $servings servings scaled to $target',
    async ({ servings, target, unitSystem, expected }) => {
      const { device, context } = await createTestContext();
      const recipe = await seedRecipe(context, {
        title: 'Bread',
        servings,
        ingredients: ['3 lb flour'],
        steps: [],
      });

      await shareRecipe(context, formatRecipe(recipe, { ...createBaseScale(servings), target }, unitSystem));

      expect(device.dialogs.sharedTexts).toEqual([expected]);
    },
  );

  it('returns a failure when the share sheet does not open', async () => {
    const { context } = await createTestContext();
    const recipe = formatRecipe(await seedRecipe(context), createBaseScale(4), 'original');
    const shareSheet = { ...context.shareSheet, shareText: () => Promise.reject(new Error('No activity')) };

    const result = await shareRecipe({ ...context, shareSheet }, recipe);

    expect(result).toMatchObject({ status: 'failed', failure: { kind: 'unexpected' } });
  });
});
