import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import type { TestDevice } from './test-device';

export const PAGE_URL = 'https://example.com/lemon-rice';
export const IMAGE_URL = 'https://example.com/lemon-rice.jpg';

const RECIPE_JSON = JSON.stringify({
  '@type': 'Recipe',
  name: 'Lemon Rice',
  image: IMAGE_URL,
  recipeYield: '4',
  recipeIngredient: ['2 cups rice'],
  recipeInstructions: [{ '@type': 'HowToStep', text: 'Boil.' }],
});

export function createPageAnswer(html = `<script type="application/ld+json">${RECIPE_JSON}</script>`) {
  return { contentType: 'text/html', body: new TextEncoder().encode(html) };
}

/** Makes the fake HTTP client answer PAGE_URL with Lemon Rice, and IMAGE_URL with its image. */
export function serveRecipePage({ http }: TestDevice) {
  http.answersByUrl.set(PAGE_URL, createPageAnswer());
  http.answersByUrl.set(IMAGE_URL, { contentType: 'image/jpeg', body: createFakeImage('lemon-rice') });
}
