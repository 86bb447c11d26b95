import { screen } from '@testing-library/react-native';
import { listCardTitles } from '@tests/support/library-queries';
import { getControl, pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { renderRecipe } from '@tests/support/render-recipe';
import { listRecipeTitles, seedRecipe, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { Linking } from 'react-native';

async function openDeleteConfirmation() {
  await pressButton('More');
  await pressButton('Delete recipe');
}

afterEach(() => jest.restoreAllMocks());

describe('the recipe screen', () => {
  it('neither flags nor numbers a heading', async () => {
    await renderRecipe({
      ingredients: ['For the sauce:', '1 onion'],
      steps: ['Sauce:', 'Chop.', 'To serve:', 'Pour.'],
    });

    expect(getControl('heading', 'For the sauce:')).toBeOnTheScreen();
    expect(getControl('heading', 'To serve:')).toBeOnTheScreen();
    expect(screen.queryByText('not understood')).toBeNull();
    expect(screen.getByText('Pour.').parent).toHaveTextContent('2Pour.');
  });

  it('keeps an ingredient checked while scaling, and not after leaving', async () => {
    await renderRecipe();

    await pressControl('checkbox', '2 cups rice');
    await pressButton('More servings');
    expect(getControl('checkbox', '2½ cups rice')).toBeChecked();

    await pressButton('Back');
    await pressButton('Lemon Rice');
    expect(getControl('checkbox', '2 cups rice')).not.toBeChecked();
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

  it('says so when the recipe no longer exists', async () => {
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

describe('deleting a recipe', () => {
  it('changes nothing when cancelled', async () => {
    const { context } = await renderRecipe();

    await openDeleteConfirmation();
    await pressButton('Cancel');

    expect(await listRecipeTitles(context)).toEqual(['Lemon Rice']);
  });

  it('removes the photo files and returns to the library', async () => {
    const { device } = await renderRecipe({}, { photoCount: 2 });

    await openDeleteConfirmation();
    await pressButton('Delete');

    expect(await screen.findByText(/No recipes yet/)).toBeOnTheScreen();
    expect(device.listDocumentFiles()).toEqual([]);
  });

  it('keeps the content between the commit and the end of the screen', async () => {
    const { device, context } = await renderRecipe({}, { photoCount: 1 });
    jest.spyOn(device.services.fileSystem, 'deleteFile').mockReturnValue(new Promise(() => undefined));

    await openDeleteConfirmation();
    await pressButton('Delete');

    expect(await listRecipeTitles(context)).toEqual([]);
    expect(screen.getByText('2 cups rice', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('stays on the recipe when the write fails', async () => {
    const { device } = await renderRecipe();
    device.faults.isDatabaseFull = true;

    await openDeleteConfirmation();
    await pressButton('Delete');

    expect(screen.getByText('Not enough space; nothing was lost')).toBeOnTheScreen();
    expect(screen.getByText('2 cups rice')).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  it('moves between photos with buttons', async () => {
    await renderRecipe({}, { photoCount: 2 });

    await pressButton('Photo 1 of 2');
    await pressButton('Next photo');

    expect(screen.getByLabelText('Photo 2 of 2')).toBeOnTheScreen();
    expect(getControl('button', 'Next photo')).toBeDisabled();
  });

  it('opens at the first source photo that the page leaves out', async () => {
    await renderRecipe({}, { sourcePhotoCount: 6 });

    await pressButton('See 2 more photos');

    expect(screen.getByLabelText('Photo 5 of 6')).toBeOnTheScreen();
  });

  it('stays on the same photo after zooming out', async () => {
    await renderRecipe({}, { sourcePhotoCount: 3 });

    await pressButton('Source photo 3 of 3');
    await pressButton('Zoom in');
    await pressButton('Previous photo');
    await pressButton('Zoom out');

    expect(screen.getByLabelText('Photo 2 of 3')).toBeOnTheScreen();
  });
});
