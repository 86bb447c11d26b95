import { screen } from '@testing-library/react-native';
import { listCardTitles, SEARCH_LABEL } from '@tests/support/library-queries';
import { advanceTime, fillField, pressButton, renderApp } from '@tests/support/render-app';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

function throwReadError() {
  throw new Error('disk I/O error');
}

async function createSeededDevice() {
  const { device, context } = await createTestContext();
  await seedRecipe(context);
  return device;
}

async function retryWithoutFault(device) {
  device.faults.beforeOperation = null;
  await pressButton('Try again');
  await advanceTime();
}

describe('App', () => {
  afterEach(() => jest.restoreAllMocks());

  it('asks for an update when the database is from a newer version', async () => {
    const device = await createSeededDevice();
    device.sqlDatabase.run('PRAGMA user_version = 999');

    await renderApp(device);

    expect(screen.getByText('Keepspoon needs an update')).toBeVisible();
  });

  it('opens the recipes on a retry after the database was unreadable', async () => {
    const device = await createSeededDevice();
    device.faults.beforeOperation = throwReadError;
    await renderApp(device);
    expect(screen.getByText('Couldn’t open your recipes')).toBeVisible();

    await retryWithoutFault(device);

    expect(listCardTitles()).toEqual(['Lemon Rice']);
  });

  it('recovers on a retry after a screen has thrown', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const device = await renderApp(await createSeededDevice());
    device.faults.beforeOperation = throwReadError;
    await fillField(SEARCH_LABEL, 'rice');
    expect(screen.getByText('Something went wrong')).toBeVisible();

    await retryWithoutFault(device);

    expect(listCardTitles()).toEqual(['Lemon Rice']);
  });
});
