import { screen, within } from '@testing-library/react-native';
import { fillField, openTab, pressButton, renderApp } from '@tests/support/render-app';
import { seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

async function renderManageTags(
  recipes = [{ tagNames: ['quick'] }, { tagNames: ['quick'] }, { tagNames: ['Éclair'] }],
) {
  const { device, context } = await createTestContext();
  await seedRecipes(context, recipes);
  await renderApp(device);
  await openTab('Settings');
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
