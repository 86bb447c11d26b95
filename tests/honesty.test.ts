import { importCollection } from '@application/collection-import/import-collection';
import { scanCollection } from '@application/collection-import/scan-collection';
import { saveDraftAsRecipe } from '@application/drafts/save-draft-as-recipe';
import { exportPdf } from '@application/export/export-pdf';
import { shareCollection } from '@application/export/share-collection';
import { importWebRecipe } from '@application/import/import-web-recipe';
import { bookLabels } from '@presentation/strings/pdf';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { createFile } from './support/collection-files';
import { createPageAnswer, PAGE_URL } from './support/recipe-page';
import { createTestContext } from './support/test-device';
import { unwrapResult } from './support/unwrap-result';

type Fixture = Awaited<ReturnType<typeof createTestContext>>;

const CLAIM_PATTERNS = [
  /nutri|calori|kcal|kilojoule|protein|\bcarb(s|ohydrate)|\bfat|sodium|cholesterol/i,
  /allerg|gluten|lactose|(dairy|egg|nut|soy|sugar)[ -]?free/i,
  /diet|vegan|vegetarian|\bketo|paleo|halal|kosher|healthy|\b(verif|certif)(ied|ication)\b/i,
];

function findClaims(texts: string[]) {
  return texts.filter((text) => CLAIM_PATTERNS.some((pattern) => pattern.test(text)));
}

describe('findClaims', () => {
  it.each(['420 kcal', 'Allergens: celery', 'Dairy-free', 'Suitable for vegans', 'Verified tag'])(
    'reports "%s"',
    (text) => expect(findClaims([text])).toEqual([text]),
  );
});

describe('the text of the app', () => {
  const ROOT_DIRECTORY = join(__dirname, '..');
  // Ionicons calls its apple "nutrition". An icon's name is never shown.
  const APPLE_ICON_NAME = 'nutrition-outline';

  function listSourceFiles(sourcePath: string) {
    const path = join(ROOT_DIRECTORY, sourcePath);
    if (path.endsWith('.ts')) return [path];
    return readdirSync(path, { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.tsx?$/.test(name) && !name.includes('__tests__'))
      .map((name) => join(path, name));
  }

  /** Reads the syntax tree, which also has the text in every branch of a format function. */
  function listTextLiterals(filePath: string) {
    const texts: string[] = [];
    function visitNode(node: ts.Node) {
      if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
        texts.push(node.text);
      }
      node.forEachChild(visitNode);
    }
    visitNode(ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest));
    return texts.filter((text) => text !== APPLE_ICON_NAME);
  }

  it.each([
    ['src/presentation', 'not understood'],
    ['src/domain/export', '<html'],
    ['app.config.ts', 'uses the camera'],
  ])('states no nutrition, allergen or diet in %s', (sourcePath, expectedText) => {
    const texts = listSourceFiles(sourcePath).flatMap(listTextLiterals);

    expect(texts).toContainEqual(expect.stringContaining(expectedText));
    expect(findClaims(texts)).toEqual([]);
  });
});

describe('a recipe whose source has nutrition and diet labels', () => {
  const OPTIONS = { signal: new AbortController().signal, onProgress: () => undefined };
  const SCHEMA_RECIPE = {
    '@type': 'Recipe',
    name: 'Lemon Rice',
    recipeIngredient: ['2 cups rice'],
    recipeInstructions: 'Boil.',
    nutrition: { '@type': 'NutritionInformation', calories: '420 kcal', proteinContent: '9 g protein' },
    suitableForDiet: ['https://schema.org/GlutenFreeDiet', 'https://schema.org/VeganDiet'],
  };
  const JSON_LD_PAGE = `<script type="application/ld+json">${JSON.stringify({
    ...SCHEMA_RECIPE,
    description: 'A healthy side dish without allergens.',
    keywords: 'dairy-free, low calorie',
    recipeCategory: 'Certified vegan',
  })}</script>`;
  const MICRODATA_PAGE = `
    <article itemscope itemtype="https://schema.org/Recipe">
      <div itemprop="nutrition" itemscope itemtype="https://schema.org/NutritionInformation">
        <h2 itemprop="name">Nutrition facts</h2>
        <p itemprop="calories">420 kcal</p>
      </div>
      <h1 itemprop="name">Lemon Rice</h1>
      <p itemprop="description">Allergens: none</p>
      <a itemprop="suitableForDiet" href="https://schema.org/VeganDiet">Verified vegan</a>
      <p itemprop="recipeIngredient">2 cups rice</p>
      <p itemprop="recipeInstructions">Boil.</p>
    </article>`;

  async function importPage({ device, context }: Fixture, html: string) {
    device.http.answersByUrl.set(PAGE_URL, createPageAnswer(html));
    unwrapResult(await importWebRecipe(context, { urlText: PAGE_URL, allowsDuplicate: false }, OPTIONS));
    await saveDraftAsRecipe(context);
  }

  async function importSchemaFile({ device, context }: Fixture) {
    device.dialogs.documentAnswer = createFile('recipe.json', SCHEMA_RECIPE);
    const document = await context.documentPicker.pickDocument();
    await importCollection(context, unwrapResult(await scanCollection(context, document, OPTIONS)), OPTIONS);
  }

  /** The fake printer's PDF holds the HTML that it was given. */
  async function exportText({ device, context }: Fixture, format: 'csv' | 'json' | 'pdf') {
    const book = { cookbookId: null, includesPhotos: true, labels: bookLabels };
    if (format === 'pdf') await exportPdf(context, { ...book, destination: 'shareSheet' }, OPTIONS);
    else await shareCollection(context, format, OPTIONS);
    return new TextDecoder().decode(device.dialogs.sharedFiles[0].bytes);
  }

  describe.each([
    ['a page with JSON-LD', (fixture: Fixture) => importPage(fixture, JSON_LD_PAGE)],
    ['a page with microdata', (fixture: Fixture) => importPage(fixture, MICRODATA_PAGE)],
    ['a schema.org file', importSchemaFile],
  ])('imported from %s', (_sourceName, importRecipe) => {
    it.each(['csv', 'json', 'pdf'] as const)('is exported as %s without them', async (format) => {
      const fixture = await createTestContext({ isUnlocked: true });
      await importRecipe(fixture);

      const text = await exportText(fixture, format);

      expect(text).toContain(SCHEMA_RECIPE.name);
      expect(findClaims(text.split('\n'))).toEqual([]);
    });
  });
});
