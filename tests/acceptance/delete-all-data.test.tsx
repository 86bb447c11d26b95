import { fillField, openTab, pressButton, renderApp } from '@tests/support/render-app';
import { seedCollection } from '@tests/support/seed-collection';
import { listRecipeTitles } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

describe('deleting all data', () => {
  it.each([
    ['', 3],
    ['DELET', 3],
    ['delete ', 0],
  ])('with the confirmation %j leaves %i recipes', async (confirmation, expectedCount) => {
    const { device, context } = await createTestContext();
    await seedCollection(context);
    await renderApp(device);
    await openTab('Settings');
    await pressButton('Delete all data');

    await fillField('Type DELETE to confirm', confirmation);
    await pressButton('Delete everything');

    expect(await listRecipeTitles(context)).toHaveLength(expectedCount);
  });
});
