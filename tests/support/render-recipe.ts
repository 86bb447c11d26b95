import { pressButton, renderApp } from './render-app';
import { seedPhoto, seedRecipe } from './seed-recipes';
import { createTestContext } from './test-device';

/** Starts the app with one recipe and opens it from the library. */
export async function renderRecipe(
  overrides: Parameters<typeof seedRecipe>[1] = {},
  { isUnlocked = false, photoCount = 0, sourcePhotoCount = 0 } = {},
) {
  const { device, context } = await createTestContext({ isUnlocked });
  const photos = [];
  for (let index = 0; index < photoCount + sourcePhotoCount; index++) {
    photos.push(await seedPhoto(context, { isSource: index >= photoCount }));
  }
  const recipe = await seedRecipe(context, { photos, ...overrides });
  await renderApp(device);
  await pressButton(recipe.title);
  return { device, context, recipe };
}
