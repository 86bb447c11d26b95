import { act, screen } from '@testing-library/react-native';
import { listCardTitles } from '@tests/support/library-queries';
import {
  advanceTime,
  fillField,
  getControl,
  pressButton,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { renderRecipe } from '@tests/support/render-recipe';
import { listRecipeTitles, seedRecipe, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

jest.mock('expo-keep-awake');

async function pressMenuRow(title: string) {
  await pressButton('More');
  await pressButton(title);
}

afterEach(() => jest.restoreAllMocks());

describe('the recipe screen', () => {
  it('does not flag a heading among the ingredients', async () => {
    await renderRecipe({ ingredients: ['For the sauce:', '1 onion'] });

    expect(getControl('heading', 'For the sauce:')).toBeOnTheScreen();
    expect(screen.queryByText('not understood')).toBeNull();
  });

  it('does not number a heading among the steps', async () => {
    await renderRecipe({ steps: ['Sauce:', 'Chop.', 'To serve:', 'Pour.'] });

    expect(getControl('heading', 'To serve:')).toBeOnTheScreen();
    expect(screen.getByText('Pour.').parent).toHaveTextContent('2Pour.');
  });

  it('keeps an ingredient checked while scaling', async () => {
    await renderRecipe();
    await pressControl('checkbox', '2 cups rice');

    await pressButton('More servings');

    expect(getControl('checkbox', '2½ cups rice')).toBeChecked();
  });

  it('has no checked ingredient when it is opened again', async () => {
    await renderRecipe();
    await pressControl('checkbox', '2 cups rice');

    await pressButton('Back');
    await pressButton('Lemon Rice');

    expect(getControl('checkbox', '2 cups rice')).not.toBeChecked();
  });

  it('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await renderRecipe();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('filters the library by a pressed tag', async () => {
    const { device, context } = await createTestContext();
    await seedRecipes(context, [{ title: 'Dal', tagNames: ['quick'] }, { title: 'Stew' }]);
    await renderApp(device);

    await pressButton('Dal');
    await pressButton('quick, your tag');

    expect(listCardTitles()).toEqual(['Dal']);
  });

  it('opens a web source in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderRecipe({ sourceUrl: 'https://www.example.com/rice' });

    await pressButton('Source, example.com');

    expect(openUrl).toHaveBeenCalledWith('https://www.example.com/rice');
  });

  it('shows a source with another scheme as plain text', async () => {
    await renderRecipe({ sourceUrl: 'tel:5550100' });

    expect(screen.getByText('tel:5550100')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Source/ })).toBeNull();
  });

  it('shows a message when the recipe no longer exists', async () => {
    const { device, context } = await createTestContext();
    const recipe = await seedRecipe(context);
    await renderApp(device);
    // The app is not notified of a write through another context, so its list keeps the card.
    await context.repositories.recipes.deleteRecipes([recipe.id]);

    await pressButton('Lemon Rice');

    expect(getControl('heading', 'This recipe is gone')).toBeOnTheScreen();
  });

  it('opens a recipe that is only a source photo in the editor', async () => {
    await renderRecipe({ ingredients: [], steps: [] }, { sourcePhotoCount: 1 });

    await pressButton('Type it up');

    expect(screen.getByDisplayValue('Lemon Rice')).toBeOnTheScreen();
  });
});

describe('the More menu', () => {
  it('adds the recipe to a new cookbook', async () => {
    const { device, recipe } = await renderRecipe({}, { isUnlocked: true });

    await pressMenuRow('Add to cookbook');
    await pressButton('New cookbook');
    await fillField('Name', 'Weeknights');
    await pressButton('Create');

    expect(device.selectRows('SELECT recipe_id FROM cookbook_entries')).toEqual([{ recipe_id: recipe.id }]);
  });

  it('adds the recipe to the meal plan', async () => {
    await renderRecipe({}, { isUnlocked: true });

    await pressMenuRow('Add to meal plan');
    await pressButton('Tomorrow');

    expect(getControl('button', 'Add to meal plan, Tomorrow')).toBeOnTheScreen();
  });

  describe.each(['Add to cookbook', 'Add to meal plan'])('when a free user presses %j', (title) => {
    async function unlockFromMenuRow() {
      const { device } = await renderRecipe();
      await pressMenuRow(title);
      await pressButton(/^Unlock for/);
      await pressButton('Continue');
      return device;
    }

    it('opens the sheet after the purchase', async () => {
      await unlockFromMenuRow();

      expect(getControl('heading', title)).toBeOnTheScreen();
    });

    it('closes the sheet on a refund', async () => {
      const { store } = await unlockFromMenuRow();

      await act(() => store.refundPurchase());
      await advanceTime();

      expect(screen.queryByRole('heading', { name: title })).toBeNull();
    });
  });
});

describe('deleting a recipe', () => {
  it('changes nothing when cancelled', async () => {
    const { context } = await renderRecipe();

    await pressMenuRow('Delete recipe');
    await pressButton('Cancel');

    expect(await listRecipeTitles(context)).toEqual(['Lemon Rice']);
  });

  it('returns to the library', async () => {
    await renderRecipe();

    await pressMenuRow('Delete recipe');
    await pressButton('Delete');

    expect(await screen.findByText(/No recipes yet/)).toBeOnTheScreen();
  });

  it('removes the photo files', async () => {
    const { device } = await renderRecipe({}, { photoCount: 2 });

    await pressMenuRow('Delete recipe');
    await pressButton('Delete');

    expect(device.listDocumentFiles()).toEqual([]);
  });

  it('keeps the content from the commit until the screen unmounts', async () => {
    const { device, context } = await renderRecipe({}, { photoCount: 1 });
    jest.spyOn(device.services.fileSystem, 'deleteFile').mockReturnValue(new Promise(() => undefined));

    await pressMenuRow('Delete recipe');
    await pressButton('Delete');

    expect(await listRecipeTitles(context)).toEqual([]);
    expect(screen.getByText('2 cups rice', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('stays on the recipe when the write fails', async () => {
    const { device } = await renderRecipe();
    device.faults.isDatabaseFull = true;

    await pressMenuRow('Delete recipe');
    await pressButton('Delete');

    expect(screen.getByText('Not enough space; nothing was lost')).toBeOnTheScreen();
    expect(screen.getByText('2 cups rice')).toBeOnTheScreen();
  });
});
