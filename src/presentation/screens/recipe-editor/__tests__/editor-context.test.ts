import { discardDraft } from '@application/drafts/discard-draft';
import { startNewDraft } from '@application/drafts/start-draft';
import { updateDraft } from '@application/drafts/update-draft';
import { getDraft } from '@tests/support/draft-fixtures';
import { createTestContext } from '@tests/support/test-device';
import { createDraftView } from '../editor-context';

test('a draft view keeps its last content after the draft has ended and another has started', async () => {
  const { context } = await createTestContext();
  await startNewDraft(context, { sourceKind: 'manual' });
  const view = createDraftView(context.stores.draft, getDraft(context));
  const titles = new Set();
  view.subscribe(() => titles.add(view.getState().draft.title));

  updateDraft(context, { title: 'Toast' });
  await discardDraft(context);
  await startNewDraft(context, { sourceKind: 'manual' });

  expect([...titles]).toEqual(['Toast']);
});
