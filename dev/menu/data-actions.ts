import { PHOTO_DIRECTORY } from '@domain/photos/photo';
import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { DATABASE_NAME } from '@infrastructure/database/expo-sql-connection';
import { deleteDatabaseAsync } from 'expo-sqlite';
import type { DevDevice } from '../dev-device';
import { loadEdgeCaseRecipes } from '../sample-data/load-edge-case-recipes';
import { loadGeneratedRecipes, loadSampleRecipes } from '../sample-data/load-recipes';
import { openDevContext, type DevAction } from './dev-action';

function deletePhotoDirectory({ services: { fileSystem } }: DevDevice): Promise<void> {
  return fileSystem.deleteDirectory(fileSystem.documentDirectoryUri + PHOTO_DIRECTORY);
}

async function deleteInstalledData(device: DevDevice): Promise<void> {
  await device.closeSqlConnection();
  await deleteDatabaseAsync(DATABASE_NAME);
  await deletePhotoDirectory(device);
}

/** The running app is not notified, so its lists keep recipes that no longer exist. */
async function deleteRecipeRows(device: DevDevice): Promise<void> {
  const { recipes } = (await openDevContext(device)).repositories;
  await recipes.deleteRecipes(await recipes.listRecipeIds({ ...EMPTY_FILTER, sortOrder: 'title' }));
}

export const DATA_ACTIONS: DevAction[] = [
  {
    label: 'Load 12 sample recipes',
    run: (device) => openDevContext(device).then(loadSampleRecipes),
    restartsApp: true,
  },
  {
    label: 'Load 1,000 generated recipes',
    run: async (device) => loadGeneratedRecipes(await openDevContext(device), 1000),
    restartsApp: true,
  },
  {
    label: 'Load 10,000 generated recipes',
    run: async (device) => loadGeneratedRecipes(await openDevContext(device), 10_000),
    restartsApp: true,
  },
  {
    label: 'Load edge-case recipes',
    run: (device) => openDevContext(device).then(loadEdgeCaseRecipes),
    restartsApp: true,
  },
  { label: 'Delete recipes without a reload', run: deleteRecipeRows },
  { label: 'Delete photo files', run: deletePhotoDirectory },
  { label: 'Restart the app', run: () => undefined, restartsApp: true },
  { label: 'Reinstall the app', run: deleteInstalledData, restartsApp: true },
];
