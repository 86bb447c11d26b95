import { updateSettings } from '@application/settings/update-settings';
import { DARK_COLORS } from '@presentation/theme/colors';
import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl, renderApp, restartApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-device';

async function renderSettings({ isUnlocked = false, settings = {} } = {}) {
  const { device, context } = await createTestContext({ isUnlocked });
  await updateSettings(context, settings);
  await renderApp(device);
  await openTab('Settings');
  return device;
}

describe('Settings', () => {
  it('changes the default units', async () => {
    await renderSettings({ isUnlocked: true });

    await pressButton('Default units');
    await pressControl('radio', 'Metric');

    expect(screen.getByRole('button', { name: 'Default units, Metric' })).toBeOnTheScreen();
  });

  it('shows a free user Original units, whatever unitSystem is stored', async () => {
    await renderSettings({ settings: { unitSystem: 'metric' } });

    expect(screen.getByRole('button', { name: 'Default units, Original' })).toBeOnTheScreen();
  });

  it('opens the unlock sheet when a free user presses Default units', async () => {
    await renderSettings();

    await pressButton('Default units');

    expect(screen.getByRole('button', { name: /^Unlock for/ })).toBeOnTheScreen();
  });

  it('keeps the chosen appearance after a restart', async () => {
    const device = await renderSettings();
    await pressButton('Appearance');
    await pressControl('radio', 'Dark');

    await restartApp(device);

    expect(screen.getByRole('heading', { name: 'Library' })).toHaveStyle({ color: DARK_COLORS.textPrimary });
  });

  it.each([
    [null, 'No backup yet'],
    [new Date(new Date().getFullYear(), 0, 2).toISOString(), 'Last backup Jan 2'],
    [new Date(2020, 11, 31, 23).toISOString(), 'Last backup Dec 31, 2020'],
  ])('shows lastBackupAt %s as %j', async (lastBackupAt, expectedText) => {
    await renderSettings({ settings: { lastBackupAt } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the version on the about page', async () => {
    await renderSettings();

    await pressButton('About & privacy');

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });
});
