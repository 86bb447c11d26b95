import { screen } from '@testing-library/react-native';
import { emitAppState } from '@tests/support/app-state';
import { advanceTime, openTab, pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

/** `localTime` has no offset, so it names the same date in every time zone. */
async function renderLibraryAt(localTime: string) {
  jest.setSystemTime(new Date(localTime));
  const { device, context } = await createTestContext({ isUnlocked: true });
  await seedRecipe(context);
  return renderApp(device);
}

async function renderMealPlanAt(localTime = '2027-01-08T23:00') {
  await renderLibraryAt(localTime);
  await openTab('Meal Plan');
}

async function planLemonRice(dayLabel: string) {
  await pressButton(`Plan ${dayLabel}, Nothing planned`);
  await pressControl('checkbox', 'Lemon Rice');
  await pressButton('Add 1 recipe');
}

function listButtonLabels(name: RegExp) {
  return screen.queryAllByLabelText(name).map((button) => button.props.accessibilityLabel);
}

describe('the Meal Plan screen', () => {
  it('shows Monday to Sunday on a Sunday, with today marked', async () => {
    await renderMealPlanAt('2027-01-03T12:00');

    expect(listButtonLabels(/^Plan /)).toEqual([
      'Plan Mon 28, Nothing planned',
      'Plan Tue 29, Nothing planned',
      'Plan Wed 30, Nothing planned',
      'Plan Thu 31, Nothing planned',
      'Plan Fri 1, Nothing planned',
      'Plan Sat 2, Nothing planned',
      'Plan today, Sun 3, Nothing planned',
    ]);
  });

  it('keeps an entry in its own week', async () => {
    await renderMealPlanAt();
    await pressButton('Next week');
    await planLemonRice('Tue 12');

    await pressButton('Back to this week');
    expect(listButtonLabels(/^Lemon Rice/)).toEqual([]);
    await pressButton('Next week');

    expect(listButtonLabels(/^Lemon Rice/)).toEqual(['Lemon Rice, Tuesday, Jan 12']);
  });

  it('removes one entry of a repeated recipe', async () => {
    await renderMealPlanAt();
    await planLemonRice('Mon 4');
    await planLemonRice('Sun 10');

    await pressButton('Remove Lemon Rice from Monday, Jan 4');

    expect(listButtonLabels(/^Lemon Rice/)).toEqual(['Lemon Rice, Sunday, Jan 10']);
  });

  it('opens the recipe of an entry', async () => {
    await renderMealPlanAt();
    await planLemonRice('Mon 4');

    await pressButton('Lemon Rice, Monday, Jan 4');

    expect(screen.getByText('Boil the rice.')).toBeVisible();
  });

  it('moves today at midnight', async () => {
    await renderMealPlanAt('2027-01-08T23:59:50');

    await advanceTime(10_000);

    expect(listButtonLabels(/^Plan today/)).toEqual(['Plan today, Sat 9, Nothing planned']);
  });

  it('shows the new week when the app returns from the background after midnight', async () => {
    await renderMealPlanAt('2027-01-10T23:00');

    // The clock moves, but no timer fires, as in the background.
    jest.setSystemTime(new Date('2027-01-11T07:00'));
    await emitAppState('active');

    expect(screen.getByText(/^This week( ·)? Jan 11 – 17$/)).toBeVisible();
    expect(listButtonLabels(/^Plan today/)).toEqual(['Plan today, Mon 11, Nothing planned']);
  });
});

describe('Add to meal plan', () => {
  async function openDaySheet() {
    const device = await renderLibraryAt('2026-12-31T23:00');
    await pressButton('Lemon Rice');
    await pressButton('Add to meal plan');
    return device;
  }

  it('plans the recipe for the chosen day', async () => {
    const device = await openDaySheet();

    await pressButton('Tomorrow');

    expect(device.selectRows('SELECT date FROM meal_plan_entries')).toEqual([{ date: '2027-01-01' }]);
  });

  it('offers the days of a later week', async () => {
    const device = await openDaySheet();

    await pressButton('Next week');
    await pressButton('Friday');

    expect(device.selectRows('SELECT date FROM meal_plan_entries')).toEqual([{ date: '2027-01-08' }]);
  });

  it('shows the next planned day in its row', async () => {
    await openDaySheet();

    await pressButton('Tomorrow');

    expect(screen.getByRole('button', { name: 'Add to meal plan, Tomorrow' })).toBeVisible();
  });
});
