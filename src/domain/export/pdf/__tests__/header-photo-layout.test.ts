import { getDishPhotoLayout } from '../header-photo-layout';
import { PAGE_LAYOUTS } from '../page-layout';

const LANDSCAPE = { width: 1600, height: 1200 };

function getLayout(size: typeof LANDSCAPE, stepCount: number) {
  const recipe = {
    title: 'Soup',
    ingredients: [],
    steps: Array(stepCount).fill('Stir.'),
    notes: '',
    sourceUrl: null,
  };
  return getDishPhotoLayout(size, recipe, PAGE_LAYOUTS.letter);
}

describe('getDishPhotoLayout', () => {
  it.each([
    ['a landscape photo of a short recipe', 'banner', LANDSCAPE, 4],
    ['a portrait photo', 'side', { width: 1200, height: 1600 }, 4],
    ['a photo with few pixels', 'side', { width: 400, height: 300 }, 4],
    ['a recipe that fits one page only with a smaller photo', 'side', LANDSCAPE, 18],
    ['a recipe that needs two pages anyway', 'banner', LANDSCAPE, 30],
  ])('gives %s the position %s', (_description, expectedPosition, size, stepCount) => {
    expect(getLayout(size, stepCount).position).toBe(expectedPosition);
  });

  it('crops a banner more as the text grows', () => {
    expect(getLayout(LANDSCAPE, 13).aspectRatio).toBeGreaterThan(getLayout(LANDSCAPE, 4).aspectRatio);
  });
});
