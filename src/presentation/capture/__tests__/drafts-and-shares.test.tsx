import { persistDraft } from '@application/drafts/persist-draft';
import { startEditDraft, startNewDraft } from '@application/drafts/start-draft';
import { updateDraft } from '@application/drafts/update-draft';
import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import type { IncomingShare } from '@domain/device/sharing';
import { parseRecipeText, PASTED_TEXT_MAX_LENGTH } from '@domain/import/parse-recipe-text';
import { act, screen } from '@testing-library/react-native';
import { PAGE_URL, serveRecipePage } from '@tests/support/recipe-page';
import {
  advanceTime,
  fillField,
  getControl,
  pressButton,
  renderApp,
  restartApp,
} from '@tests/support/render-app';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestDevice, type TestDevice } from '@tests/support/test-device';

const FIRST_RUN_TITLE = 'No recipes yet — add your first';
const SHARED_TEXT = 'Garlic Toast\n2 slices bread\nGrill the bread.';

let device: TestDevice;

const getTitleInput = () => screen.getByLabelText('Title');
const getPastedText = () => screen.getByLabelText('Recipe text').props.value;
const queryResumeButton = () => screen.queryByRole('button', { name: 'Resume draft' });

async function sendShare(share: IncomingShare) {
  await act(() => device.shareReceiver.sendShare(share));
  await advanceTime();
}

const shareText = (text: string) => sendShare({ kind: 'text', text });

async function typeManualTitle(title: string) {
  await pressButton('Manual');
  await fillField('Title', title);
}

beforeEach(async () => {
  device = await createTestDevice();
  serveRecipePage(device);
});

describe('after the app is killed', () => {
  it('the library resumes what was typed', async () => {
    await renderApp(device);
    await typeManualTitle('Plum Cake');
    await restartApp(device);
    await pressButton('Resume draft');

    expect(getTitleInput()).toHaveDisplayValue('Plum Cake');
  });

  it('the library does not offer an untouched draft', async () => {
    await renderApp(device);
    await pressButton('Manual');
    await restartApp(device);

    expect(queryResumeButton()).toBeNull();
  });
});

describe('with a persisted draft', () => {
  beforeEach(async () => {
    const context = await device.openContext();
    const photos = [await seedPhoto(context)];
    await startNewDraft(context, {
      sourceKind: 'paste',
      recipe: parseRecipeText('Plum Cake\n6 plums'),
      photos,
    });
  });

  it('discarding it from the library removes it with its photo', async () => {
    await renderApp(device);
    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(queryResumeButton()).toBeNull();
    expect(device.listDocumentFiles()).toEqual([]);
  });

  it.each([
    ['Resume draft', 'Plum Cake'],
    ['Discard it and continue', ''],
  ])('choosing "%s" when another recipe is started opens the title %j', async (choice, expectedTitle) => {
    await renderApp(device);
    await pressButton('Manual');
    await pressButton(choice);

    expect(getTitleInput()).toHaveProp('value', expectedTitle);
  });

  it('a share that launches the app opens once the draft is discarded', async () => {
    device.shareReceiver.sendShare({ kind: 'text', text: SHARED_TEXT });
    await renderApp(device);
    await pressButton('Discard it and continue');
    await advanceTime();

    expect(getPastedText()).toBe(SHARED_TEXT);
  });
});

describe('with a persisted draft of a saved recipe', () => {
  beforeEach(async () => {
    const context = await device.openContext();
    await startEditDraft(context, await seedRecipe(context));
    updateDraft(context, { title: 'Lime Rice' });
    await persistDraft(context);
    await renderApp(device);
  });

  it('the library keeps its banner while another screen covers it', async () => {
    await pressButton('Lemon Rice');

    expect(screen.getByText('Lime Rice', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('it resumes as an edit without a toast', async () => {
    await pressButton('Resume draft');

    expect(screen.getByText('Edit recipe')).toBeOnTheScreen();
    expect(screen.queryByText(/^Opened as a new recipe/)).toBeNull();
  });

  it('a toast says that it resumes as a new recipe once the original is deleted', async () => {
    for (const name of ['Lemon Rice', 'More', 'Delete recipe', 'Delete']) await pressButton(name);
    await pressButton('Resume draft');

    expect(screen.getByText(/^Opened as a new recipe/)).toBeOnTheScreen();
  });
});

describe('a share that launches the app', () => {
  it('imports the page of a title with a URL', async () => {
    device.shareReceiver.sendShare({ kind: 'text', text: `Lemon Rice | Example ${PAGE_URL}` });
    await renderApp(device);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lemon Rice');
  });
});

describe('a share into the running app', () => {
  beforeEach(() => renderApp(device));

  it('opens text on the paste screen', async () => {
    await shareText(SHARED_TEXT);
    expect(getPastedText()).toBe(SHARED_TEXT);
  });

  it('opens images as source photos', async () => {
    device.files.set('content://shared/1', createFakeImage('card'));
    await sendShare({ kind: 'images', uris: ['content://shared/1'] });
    expect(await screen.findByText('Source photo')).toBeOnTheScreen();
  });

  it('refuses text over the limit', async () => {
    await shareText('a'.repeat(PASTED_TEXT_MAX_LENGTH + 1));

    expect(screen.getByText(/more than 200,000 characters/)).toBeOnTheScreen();
    expect(screen.getByText(FIRST_RUN_TITLE)).toBeOnTheScreen();
  });

  it.each(['Manual', 'Paste', 'From web page', 'From photo'])(
    'replaces an untouched %s screen',
    async (option) => {
      await pressButton(option);
      await shareText(SHARED_TEXT);
      await pressButton('Close');
      await pressButton('Discard text');

      expect(screen.getByText(FIRST_RUN_TITLE)).toBeOnTheScreen();
    },
  );

  it('opens after the draft in the editor is saved', async () => {
    await typeManualTitle('Plum Cake');
    await shareText(SHARED_TEXT);
    await pressButton('Resume draft');
    await pressButton('Save');

    expect(getPastedText()).toBe(SHARED_TEXT);
    expect(device.selectRows('SELECT title FROM recipes')).toEqual([{ title: 'Plum Cake' }]);
  });

  it('replaces the editor once its draft is discarded', async () => {
    await typeManualTitle('Plum Cake');
    await shareText(PAGE_URL);
    await pressButton('Discard it and continue');

    expect(await screen.findByDisplayValue('Lemon Rice')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Title', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('opens each of two shares that were queued', async () => {
    await typeManualTitle('Plum Cake');
    await shareText(PAGE_URL);
    await shareText(SHARED_TEXT);
    await pressButton('Discard it and continue');
    await advanceTime();
    expect(getPastedText()).toBe(SHARED_TEXT);

    await pressButton('Close');
    await pressButton('Discard text');
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(PAGE_URL);
  });

  it('keeps the text of a half-filled paste screen', async () => {
    await pressButton('Paste');
    await fillField('Recipe text', 'Plum Cake');
    await shareText(SHARED_TEXT);
    await pressButton('Parse');
    await pressButton('Save');
    await pressButton('Back');

    expect(getPastedText()).toBe('Plum Cake');
  });

  it('cancels a running web import without clearing its URL', async () => {
    device.http.answersByUrl.set(PAGE_URL, 'pending');
    await shareText(PAGE_URL);
    await shareText(SHARED_TEXT);
    await pressButton('Close');
    await pressButton('Discard text');

    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(PAGE_URL);
    expect(getControl('button', 'Import recipe')).toBeEnabled();
  });

  it('waits for an open sheet to close', async () => {
    await pressButton('Restore a backup or import a collection');
    await shareText(SHARED_TEXT);
    expect(screen.getByText('What you shared will open when you’re done here')).toBeOnTheScreen();

    await pressButton('Close');
    expect(getPastedText()).toBe(SHARED_TEXT);
  });
});
