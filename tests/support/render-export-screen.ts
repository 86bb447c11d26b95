import { openTab, pressButton, renderApp } from './render-app';
import { seedCollection } from './seed-collection';
import { createTestContext } from './test-device';

export async function openExportScreen(device) {
  await renderApp(device);
  await openTab('Settings');
  await pressButton('Export & Backup');
}

export async function renderExportScreen() {
  const { device, context } = await createTestContext();
  await seedCollection(context);
  await openExportScreen(device);
  return device;
}
