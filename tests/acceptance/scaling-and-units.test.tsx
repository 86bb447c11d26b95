import { updateSettings } from '@application/settings/update-settings';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  getControl,
  pressButton,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { renderRecipe } from '@tests/support/render-recipe';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

const BREAD = { title: 'Bread', ingredients: ['1 lb flour'], steps: ['Bake at 350°F.'] };

async function unlockFromMetric() {
  await pressControl('radio', 'Metric');
  await pressButton(/^Unlock for/);
  await pressButton('Continue');
}

async function applyServings(text: string) {
  await fillField('Servings', text);
  await pressButton('Apply');
}

describe('scaling', () => {
  it('acceptance 3: 8 servings double the rice, and change neither the flagged line nor stored data', async () => {
    const { context, recipe } = await renderRecipe({
      servings: 4,
      ingredients: ['2 cups rice', 'a pinch salt'],
    });

    for (let servings = 4; servings < 8; servings++) await pressButton('More servings');

    expect(getControl('button', '8 servings, Saved as 4')).toBeOnTheScreen();
    expect(screen.getByText('4 cups rice')).toBeOnTheScreen();
    expect(getControl('checkbox', 'a pinch salt, not understood')).toBeOnTheScreen();
    expect(await context.repositories.recipes.getRecipe(recipe.id)).toEqual({ ...recipe, servings: 4 });
  });

  it('says that the steps are not scaled', async () => {
    await renderRecipe();

    await pressButton('Fewer servings');

    expect(screen.getByText('Amounts in the steps are for 4 servings.')).toBeOnTheScreen();
  });

  it('starts from the stored servings when the recipe is opened again', async () => {
    await renderRecipe();
    await pressButton('More servings');

    await pressButton('Back');
    await pressButton('Lemon Rice');

    expect(screen.getByText('2 cups rice')).toBeOnTheScreen();
  });

  it('shows the recipe as written after Reset', async () => {
    await renderRecipe();
    await pressButton('Fewer servings');

    await pressButton('Reset');

    expect(screen.queryByText(/^Amounts in the steps/)).toBeNull();
    expect(screen.getByText('2 cups rice')).toBeOnTheScreen();
  });

  it('offers multipliers when the servings are empty', async () => {
    await renderRecipe({ servings: null });

    await pressButton('Batch ×1');
    await pressButton('×½');

    expect(screen.getByText('1 cup rice')).toBeOnTheScreen();
  });

  it('marks the preset of the current scale as selected', async () => {
    await renderRecipe();
    await pressButton('4 servings');
    await pressButton('×2');

    await pressButton('8 servings');

    expect(screen.getByRole('button', { name: /^×/, selected: true })).toHaveAccessibleName('×2, 8 servings');
  });

  it('refuses typed servings outside the limits', async () => {
    await renderRecipe();
    await pressButton('4 servings');

    await applyServings('0');

    expect(screen.getByText('Enter a number from 0.25 to 999')).toBeOnTheScreen();
  });

  it('applies typed servings after a refused value', async () => {
    await renderRecipe();
    await pressButton('4 servings');
    await applyServings('0');

    await applyServings('1,5');

    expect(screen.getByText('¾ cup rice')).toBeOnTheScreen();
  });

  it('starts again from the new servings after an edit', async () => {
    await renderRecipe();
    await pressButton('More servings');

    await pressButton('Edit');
    await fillField('Servings', '2');
    await pressButton('Save');

    expect(getControl('button', '2 servings, As written')).toBeOnTheScreen();
  });
});

describe('units', () => {
  it('acceptance 6: Metric shows 1 lb flour as 453.6 g flour', async () => {
    await renderRecipe(BREAD, { isUnlocked: true });

    await pressControl('radio', 'Metric');

    expect(screen.getByText('453.6 g flour')).toBeOnTheScreen();
  });

  it('starts from the default in Settings, in the steps too', async () => {
    const { device, context } = await createTestContext({ isUnlocked: true });
    await seedRecipe(context, BREAD);
    await updateSettings(context, { unitSystem: 'metric' });
    await renderApp(device);

    await pressButton('Bread');

    expect(screen.getByText('Bake at 177°C.')).toBeOnTheScreen();
  });

  it('applies the choice of a free user after unlocking', async () => {
    await renderRecipe(BREAD);

    await unlockFromMetric();

    expect(screen.getByText('453.6 g flour')).toBeOnTheScreen();
  });

  it('falls back to Original after a refund', async () => {
    const { device } = await renderRecipe(BREAD);
    await unlockFromMetric();

    await act(() => device.store.refundPurchase());
    await advanceTime();

    expect(getControl('radio', 'Original')).toBeChecked();
    expect(screen.getByText('1 lb flour')).toBeOnTheScreen();
  });
});
