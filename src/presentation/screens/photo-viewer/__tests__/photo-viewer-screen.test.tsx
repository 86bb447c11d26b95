import { screen } from '@testing-library/react-native';
import { getControl, pressButton } from '@tests/support/render-app';
import { renderRecipe } from '@tests/support/render-recipe';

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
