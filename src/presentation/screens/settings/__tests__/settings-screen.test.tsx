import { updateSettings } from '@application/settings/update-settings';
import { DARK_COLORS } from '@presentation/theme/colors';
import { screen, within } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@tests/support/render-app';
import { seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

async function renderSettings({ isUnlocked = false, settings = {}, recipes = [] } = {}) {
  const { device, context } = await createTestContext({ isUnlocked });
  await updateSettings(context, settings);
  await seedRecipes(context, recipes);
  await renderApp(device);
  await openTab('Settings');
  return device;
}

async function renderManageTags(
  recipes = [{ tagNames: ['quick'] }, { tagNames: ['quick'] }, { tagNames: ['Éclair'] }],
) {
  await renderSettings({ recipes });
  await pressButton('Manage tags');
}

/** Sorted, because recycling changes the order of the rows in the tree. */
function listTagRows() {
  return screen
    .queryAllByTestId('tag-row')
    .map((row) =>
      within(row)
        .getAllByText(/./)
        .map((text) => text.props.children)
        .join(': '),
    )
    .sort();
}

async function submitTagName(currentName: string, text: string) {
  await pressButton(`Rename “${currentName}”`);
  await fillField('Tag name', text);
  await pressButton('Rename');
}

describe('Settings', () => {
  it('changes the default units', async () => {
    await renderSettings({ isUnlocked: true });

    await pressButton('Default units');
    await pressControl('radio', 'Metric');

    expect(screen.getByRole('button', { name: 'Default units, Metric' })).toBeOnTheScreen();
  });

  it('shows a free user Original units and the unlock sheet', async () => {
    await renderSettings({ settings: { unitSystem: 'metric' } });

    await pressButton('Default units, Original');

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

describe('Manage tags', () => {
  it('finds a tag without its accent or case', async () => {
    await renderManageTags();

    await fillField('Search tags', ' ecl');

    expect(listTagRows()).toEqual(['Éclair: 1 recipe']);
  });

  it('renames a tag', async () => {
    await renderManageTags();

    await submitTagName('Éclair', 'pastry');

    expect(listTagRows()).toEqual(['pastry: 1 recipe', 'quick: 2 recipes']);
  });

  it('keeps an invalid name in the field beside its error', async () => {
    await renderManageTags();

    await submitTagName('quick', 'hot, sour');

    expect(screen.getByText('A tag can’t contain a comma or semicolon')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('hot, sour');
  });

  it('merges only after a confirmation', async () => {
    await renderManageTags();
    await submitTagName('Éclair', 'Quick');
    expect(screen.getByText('Merge into “quick”?')).toBeOnTheScreen();

    await pressButton('Merge');

    expect(listTagRows()).toEqual(['quick: 3 recipes']);
  });

  it('returns to the typed name when the merge is cancelled', async () => {
    await renderManageTags();
    await submitTagName('Éclair', 'Quick');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('Quick');
  });

  it('deletes a tag after a confirmation', async () => {
    await renderManageTags();

    await pressButton('Delete “quick”');
    await pressButton('Delete');

    expect(listTagRows()).toEqual(['Éclair: 1 recipe']);
  });

  it('mounts only some rows of 1,000 tags', async () => {
    await renderManageTags([{ tagNames: Array.from({ length: 1000 }, (_, index) => `tag ${index}`) }]);

    expect(listTagRows()).toContain('tag 0: 1 recipe');
    expect(listTagRows().length).toBeLessThan(100);
  });
});
