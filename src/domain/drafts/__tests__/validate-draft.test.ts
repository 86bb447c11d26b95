import type { DraftFields } from '../recipe-draft';
import { validateDraft } from '../validate-draft';

const FIELDS: DraftFields = {
  title: 'Lemon Rice',
  servingsText: '',
  ingredients: [],
  steps: [],
  notes: '',
  sourceUrlText: '',
  tagNames: [],
  pendingTagText: '',
  photos: [],
};

test.each([
  ['a blank title', 'title', ' \n'],
  ['a title of 201 characters', 'title', 'a'.repeat(201)],
  ['servings below the minimum', 'servingsText', '0.2'],
  ['servings above the maximum', 'servingsText', '1000'],
  ['a pending tag of 41 characters', 'pendingTagText', 'a'.repeat(41)],
  ['a source that is no URL', 'sourceUrlText', 'grandma'],
  ['a source with another scheme', 'sourceUrlText', 'ftp://example.com/rice'],
])('%s is invalid', (_title, field, text) => {
  expect(validateDraft({ ...FIELDS, [field]: text })).toEqual({ status: 'invalid', field });
});

test.each([
  ['a title alone is enough', {}, { servings: null, sourceUrl: null, ingredients: [] }],
  ['an emoji counts as one character', { title: '🍋'.repeat(200) }, { title: '🍋'.repeat(200) }],
  ['the title loses extra spaces', { title: ' Lemon  Rice ' }, { title: 'Lemon Rice' }],
  [
    'blank rows are dropped',
    {
      steps: [
        { key: 'a', text: ' ' },
        { key: 'b', text: 'Boil. ' },
      ],
    },
    { steps: ['Boil.'] },
  ],
  ['a pending tag is kept', { tagNames: ['rice'], pendingTagText: 'quick' }, { tagNames: ['rice', 'quick'] }],
  [
    'a pending tag in another case is no second tag',
    { tagNames: ['Éclair'], pendingTagText: 'éclair' },
    { tagNames: ['Éclair'] },
  ],
])('%s', (_title, changes, content) => {
  expect(validateDraft({ ...FIELDS, ...changes })).toMatchObject({ status: 'valid', content });
});
