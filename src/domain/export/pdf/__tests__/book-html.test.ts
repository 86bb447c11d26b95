import { createRecipeRecord } from '@domain/recipes/create-recipe-record';
import { bookLabels } from '@presentation/strings/pdf';
import fc from 'fast-check';
import { JSDOM } from 'jsdom';
import { renderBookFragments } from '../book-html';
import { PAGE_LAYOUTS } from '../page-layout';

const DISH = { id: 'dish', fileUri: 'dish', isSource: false, width: 1200, height: 900 };
const CARD_FRONT = { ...DISH, fileUri: 'front', isSource: true };
const CARD_BACK = { ...DISH, fileUri: 'back', isSource: true };
const SCREENSHOT = { ...DISH, fileUri: 'screenshot', isSource: true, width: 1000, height: 6000 };
const IMAGES = new Map(
  [DISH, CARD_FRONT, CARD_BACK, SCREENSHOT].map((photo) => [
    photo.fileUri,
    { ...photo, dataUri: `data:${photo.fileUri}` },
  ]),
);
const UNTRANSCRIBED = { ingredients: [], steps: [] };
const LEMON_RICE = {
  title: 'Lemon Rice',
  servings: 4,
  ingredients: ['2 cups rice'],
  steps: ['Boil the rice.'],
  notes: '',
  sourceUrl: null,
  sourceKind: 'manual',
  tagNames: [],
  photos: [],
};

const { DOMParser } = new JSDOM().window;

function renderDocument(recipeOverrides = {}, bookOverrides = {}): Document {
  const record = createRecipeRecord({ ...LEMON_RICE, ...recipeOverrides }, { createUuid: () => 'id' });
  const book = {
    title: 'Weeknights',
    coverFileUri: null,
    recipes: [{ ...record, tags: record.tagNames.map((name) => ({ id: name, name })) }],
    includesPhotos: true,
    pageLayout: PAGE_LAYOUTS.letter,
    labels: bookLabels,
    ...bookOverrides,
  };
  return new DOMParser().parseFromString([...renderBookFragments(book, IMAGES)].join(''), 'text/html');
}

function listTexts(document: Document, selector: string) {
  return [...document.querySelectorAll(selector)].map((element) => element.textContent);
}

function listImageUris(document: Document) {
  return [...document.querySelectorAll('img, image')].map(
    (image) => image.getAttribute('src') ?? image.getAttribute('href'),
  );
}

function renderWithText(text: string) {
  return renderDocument(
    {
      title: text,
      ingredients: [`${text}:`, `2 cups ${text}`],
      steps: [text],
      notes: text,
      sourceUrl: text,
      tagNames: [text],
    },
    { title: text },
  );
}

describe('renderBookFragments', () => {
  it('puts the title and the recipe count on the cover', () => {
    expect(listTexts(renderDocument(), '.cover h1, .cover p')).toEqual(['Weeknights', '1 recipe']);
  });

  it('links each row of the contents to its recipe', () => {
    const document = renderDocument();

    expect(listTexts(document, `${document.querySelector('nav a').getAttribute('href')} h2`)).toEqual([
      'Lemon Rice',
    ]);
  });

  it('prints ingredient lines exactly as written', () => {
    const ingredients = ['0.33 cup milk', '1 1/2 lb flour', '2-3 eggs', 'a pinch salt', '400 g 豆腐'];

    expect(listTexts(renderDocument({ ingredients }), '.ingredients p')).toEqual(ingredients);
  });

  it('numbers the steps across their headings', () => {
    const document = renderDocument({ steps: ['Dough:', 'Knead.', 'Sauce:', 'Simmer.', 'Later:'] });

    expect(listTexts(document, '.steps h4, .step')).toEqual([
      'Dough:',
      '1Knead.',
      'Sauce:',
      '2Simmer.',
      'Later:',
    ]);
  });

  it('keeps each step, with the headings before it, in one unbroken block', () => {
    const document = renderDocument({ steps: ['Dough:', 'Knead.', 'Rest.'] });

    expect(listTexts(document, '.steps .unbroken')).toEqual(['StepsDough:1Knead.', '2Rest.']);
  });

  it.each([
    ['اطحن الحمص', 'rtl'],
    ['2 כוסות קמח', 'rtl'],
    ['Отварите свёклу', 'ltr'],
    ['Serve with حمص', 'ltr'],
  ])('lays out a recipe whose first step is %s as %s', (step, expectedDirection) => {
    expect(renderDocument({ steps: [step] }).querySelector('article').dir).toBe(expectedDirection);
  });

  it('prints markup in every field as text', () => {
    const text = '</title><img src="https://example.com/a.png"> &amp; <!--';

    const document = renderWithText(text);

    expect(listTexts(document, 'title, h1, nav bdi, article h2, bdi bdi, .step p, aside p')).toEqual(
      Array(7).fill(text),
    );
  });

  it('creates no element that loads a resource from any text', () => {
    const token = fc.constantFrom('<img src=a>', '<script>', '</title>', '<link href=a>', '"', '>', '<', 'a');
    fc.assert(
      fc.property(fc.string({ unit: token, minLength: 1 }), (text) => {
        expect(renderWithText(text).querySelector('script, [src], [href]:not([href^="#"])')).toBeNull();
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it.each([
    ['the first photo of a transcribed recipe', { photos: [DISH, CARD_FRONT] }, true, ['dish']],
    [
      'every source photo of an untranscribed recipe',
      { ...UNTRANSCRIBED, photos: [CARD_FRONT, CARD_BACK] },
      true,
      ['front', 'back'],
    ],
    [
      'the dish and the source of a recipe without steps',
      { steps: [], photos: [CARD_FRONT, DISH] },
      true,
      ['dish', 'front'],
    ],
    ['no photo of a transcribed recipe in a book without photos', { photos: [CARD_FRONT, DISH] }, false, []],
    [
      'the source of an untranscribed recipe in a book without photos',
      { ...UNTRANSCRIBED, photos: [DISH, CARD_FRONT] },
      false,
      ['front'],
    ],
  ])('prints %s', (_description, recipe, includesPhotos, expectedFileUris) => {
    expect(listImageUris(renderDocument(recipe, { includesPhotos }))).toEqual(
      expectedFileUris.map((uri) => `data:${uri}`),
    );
  });

  it('embeds a long screenshot once for all of its pages', () => {
    const document = renderDocument({ ...UNTRANSCRIBED, photos: [SCREENSHOT] });

    expect(listImageUris(document)).toEqual(['data:screenshot']);
    expect(document.querySelectorAll(`use[href="#${document.querySelector('image').id}"]`)).toHaveLength(4);
  });

  it('prints the title and a notice for a source photo that has no image', () => {
    const document = renderDocument({ ...UNTRANSCRIBED, photos: [{ ...CARD_FRONT, fileUri: 'missing' }] });

    expect(listTexts(document, 'article h2, .missing-photo')).toEqual([
      'Lemon Rice',
      bookLabels.missingPhoto,
    ]);
  });
});
