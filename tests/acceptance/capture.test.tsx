import { PASTED_TEXT_MAX_LENGTH } from '@domain/import/parse-recipe-text';
import { screen } from '@testing-library/react-native';
import { createPageAnswer, PAGE_URL, serveRecipePage } from '@tests/support/recipe-page';
import { fillField, getControl, pressButton, renderApp } from '@tests/support/render-app';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestDevice, type TestDevice } from '@tests/support/test-device';

const FIRST_RUN_TITLE = 'No recipes yet — add your first';
const RECIPE_TEXT =
  'Lemon Rice\nServes 4\n\nIngredients\n- 2 cups rice\n- 1 lemon\n\nMethod\n1. Boil the rice.';

let device: TestDevice;

async function getPersistedDraft() {
  return (await device.openContext()).repositories.drafts.getDraft();
}

beforeEach(async () => {
  device = await createTestDevice();
});

describe('first run', () => {
  it('acceptance 1: a fresh install shows the add options, with no sign-in and no request', async () => {
    await renderApp(device);

    expect(screen.getByText(FIRST_RUN_TITLE)).toBeOnTheScreen();
    for (const option of ['Manual', 'Paste', 'From web page', 'From photo']) {
      expect(getControl('button', option)).toBeEnabled();
    }
    expect(screen.queryByText(/sign.?(in|up)|log.?in/i)).toBeNull();
    expect(device.http.requestedUrls).toEqual([]);
  });
});

describe('web import', () => {
  async function importUrl(urlText: string) {
    await pressButton('From web page');
    await fillField('Web address', urlText);
    await pressButton('Import recipe');
  }

  it('acceptance 12: offline, it shows the offline message and creates no draft', async () => {
    await renderApp(device);
    await importUrl(PAGE_URL);
    expect(screen.getByText("You're offline; web import needs a connection")).toBeOnTheScreen();

    await pressButton('Close');
    expect(screen.queryByRole('button', { name: 'Resume draft' })).toBeNull();
    expect(await getPersistedDraft()).toBeNull();
  });

  it.each([
    ['Enter a full web address', 'example.com/lemon-rice', createPageAnswer()],
    ['No recipe data found; paste the text instead', PAGE_URL, createPageAnswer('<p>About us</p>')],
    ['The page took more than 15 seconds to load', PAGE_URL, { kind: 'requestTimeout' }],
  ] as const)('shows "%s", keeps the URL and offers Paste', async (message, urlText, answer) => {
    device.http.answersByUrl.set(PAGE_URL, answer);
    await renderApp(device);
    await importUrl(urlText);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(urlText);
    expect(getControl('button', 'Paste the text instead')).toBeEnabled();
  });

  it('offers no retry for a page without a recipe', async () => {
    device.http.answersByUrl.set(PAGE_URL, createPageAnswer('<p>About us</p>'));
    await renderApp(device);
    await importUrl(PAGE_URL);

    expect(screen.getByText(/^No recipe data found/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('fills the editor when a retry succeeds', async () => {
    await renderApp(device);
    await importUrl(PAGE_URL);
    serveRecipePage(device);
    await pressButton('Try again');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lemon Rice');
    expect(screen.getByLabelText('Ingredient 1')).toHaveDisplayValue('2 cups rice');
  });

  it('fills the editor without the image when the disk is full', async () => {
    serveRecipePage(device);
    await renderApp(device);
    device.faults.isFileSystemFull = true;
    await importUrl(PAGE_URL);

    expect(
      screen.getByText('Not enough space; nothing was lost. Imported without its photo.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lemon Rice');
  });

  it('returns to the filled form after Cancel', async () => {
    device.http.answersByUrl.set(PAGE_URL, 'pending');
    await renderApp(device);
    await importUrl(PAGE_URL);
    await pressButton('Cancel');

    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(PAGE_URL);
    expect(getControl('button', 'Import recipe')).toBeEnabled();
  });

  it('keeps the URL as the source of text that is pasted instead', async () => {
    await renderApp(device);
    await importUrl(PAGE_URL);
    await pressButton('Paste the text instead');
    await fillField('Recipe text', RECIPE_TEXT);
    await pressButton('Parse');

    expect(screen.getByLabelText('Source address')).toHaveDisplayValue(PAGE_URL);
  });

  describe('of a URL that is already saved', () => {
    beforeEach(async () => {
      await seedRecipe(await device.openContext(), { sourceUrl: PAGE_URL, steps: ['Rinse the rice.'] });
      serveRecipePage(device);
      await renderApp(device);
      await pressButton('Add');
      await importUrl(PAGE_URL);
    });

    it('opens the saved recipe', async () => {
      await pressButton('Open recipe');
      expect(await screen.findByText('Rinse the rice.')).toBeOnTheScreen();
    });

    it('adds another copy', async () => {
      await pressButton('Add another copy');
      await pressButton('Save');
      expect(device.selectRows('SELECT id FROM recipes')).toHaveLength(2);
    });
  });
});

describe('paste import', () => {
  const getTextInput = () => screen.getByLabelText('Recipe text');

  async function pasteFromClipboard(text: string) {
    device.dialogs.clipboardText = text;
    await pressButton('Paste from clipboard');
  }

  beforeEach(async () => {
    await renderApp(device);
    await pressButton('Paste');
  });

  it('fills the editor from the clipboard', async () => {
    await pasteFromClipboard(RECIPE_TEXT);
    await pressButton('Parse');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lemon Rice');
    expect(await getPersistedDraft()).toMatchObject({
      sourceKind: 'paste',
      servingsText: '4',
      ingredients: [{ text: '2 cups rice' }, { text: '1 lemon' }],
      steps: [{ text: 'Boil the rice.' }],
    });
  });

  it('appends the clipboard to the text that is already there', async () => {
    await fillField('Recipe text', 'Lemon Rice');
    await pasteFromClipboard('2 cups rice');
    expect(getTextInput()).toHaveProp('value', 'Lemon Rice\n\n2 cups rice');
  });

  it('reports an empty or denied clipboard', async () => {
    await pasteFromClipboard('');
    expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
  });

  it('asks for text when the input is blank', async () => {
    await fillField('Recipe text', ' \n');
    await pressButton('Parse');
    expect(screen.getByText('Paste or type a recipe first')).toBeOnTheScreen();
  });

  it.each([
    ['typed', (text: string) => fillField('Recipe text', text)],
    ['clipboard', pasteFromClipboard],
  ])('refuses %s text over the limit without changing the input', async (_, enterText) => {
    await fillField('Recipe text', 'Lemon Rice');
    await enterText('a'.repeat(PASTED_TEXT_MAX_LENGTH + 1));

    expect(screen.getByText(/more than 200,000 characters/)).toBeOnTheScreen();
    expect(getTextInput()).toHaveDisplayValue('Lemon Rice');
  });

  it('offers web import for a bare URL', async () => {
    serveRecipePage(device);
    await pasteFromClipboard(PAGE_URL);
    await pressButton('Import from web page');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lemon Rice');
  });

  it('keeps the text when the user declines to discard it', async () => {
    await fillField('Recipe text', 'Lemon Rice');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(getTextInput()).toHaveDisplayValue('Lemon Rice');
  });

  it('closes when the user discards the text', async () => {
    await fillField('Recipe text', 'Lemon Rice');
    await pressButton('Close');
    await pressButton('Discard text');
    expect(screen.getByText(FIRST_RUN_TITLE)).toBeOnTheScreen();
  });
});
