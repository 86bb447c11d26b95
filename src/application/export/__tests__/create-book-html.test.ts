import { PAGE_LAYOUTS } from '@domain/export/pdf/page-layout';
import { bookLabels } from '@presentation/strings/pdf';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { createBookHtml } from '../create-book-html';

const DISH = { isSource: false, width: 2048, height: 1536 };
const PAGE = { isSource: true, width: 3000, height: 4000 };
const SCREENSHOT = { isSource: true, width: 1170, height: 12_000 };

/** Every recipe has its own copy of `photo`, and each JPEG takes `bytesPerPixel` plus a header. */
async function createHtml({ recipeCount, photo = DISH, bytesPerPixel = 0.15, notes = '' }) {
  const { context } = await createTestContext();
  const encodedWidths: number[] = [];
  context.imageEncoder = {
    async encodeJpeg(_sourceUri, { getTargetSize }) {
      const size = getTargetSize(photo);
      const uri = `${context.fileSystem.cacheDirectoryUri}encoded.jpg`;
      await context.fileSystem.writeBytes(
        uri,
        new Uint8Array(600 + Math.ceil(size.width * size.height * bytesPerPixel)),
      );
      encodedWidths.push(size.width);
      return { uri, ...size };
    },
  };
  const recipe = await seedRecipe(context, photo.isSource ? { ingredients: [], steps: [] } : { notes });
  const book = {
    title: 'Everything',
    coverFileUri: 'photos/0.jpg',
    recipes: Array.from({ length: recipeCount }, (_, index) => ({
      ...recipe,
      photos: [{ ...photo, id: `${index}`, fileUri: `photos/${index}.jpg` }],
    })),
    includesPhotos: true,
    pageLayout: PAGE_LAYOUTS.a4,
    labels: bookLabels,
  };
  const result = await createBookHtml(context, book, {
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  return { result, lastImageWidth: encodedWidths.at(-1) };
}

describe('createBookHtml', () => {
  it.each([
    ['photos of dishes', {}],
    ['photos that compress badly', { bytesPerPixel: 0.6 }],
    ['only a photographed page', { photo: PAGE }],
    ['only a screenshot of two pages', { photo: { ...SCREENSHOT, height: 2532 } }],
    ['long notes in a three-byte script', { notes: '豆'.repeat(5000) }],
  ])('keeps 1,000 recipes with %s under 40 MB, and omits no photo', async (_description, options) => {
    const { result } = await createHtml({ recipeCount: 1000, ...options });

    const { html, missingPhotoCount } = unwrapResult(result);
    expect(Buffer.byteLength(html)).toBeLessThan(40_000_000);
    expect(missingPhotoCount).toBe(0);
  });

  it('shrinks the photos as the recipe count grows', async () => {
    expect((await createHtml({ recipeCount: 10 })).lastImageWidth).toBe(1600);
    expect((await createHtml({ recipeCount: 400 })).lastImageWidth).toBeLessThan(1600);
  });

  it('keeps the full width of a long screenshot in a short book', async () => {
    expect((await createHtml({ recipeCount: 3, photo: SCREENSHOT })).lastImageWidth).toBe(SCREENSHOT.width);
  });

  it('refuses, before encoding, a book whose source photos would be illegible', async () => {
    const { result, lastImageWidth } = await createHtml({ recipeCount: 1000, photo: SCREENSHOT });

    expect(result).toHaveProperty('failure.kind', 'pdfTooLarge');
    expect(lastImageWidth).toBeUndefined();
  });
});
