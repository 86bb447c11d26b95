import type { AppContext } from './app-context';
import { deleteOrphanedPhotos } from './photos/photo-files';
import { deleteAllTemporaryFiles } from './storage/temporary-files';

/** Call it before the first screen can create a file. A task that fails runs again at the next start. */
export async function runStartupMaintenance(context: AppContext): Promise<void> {
  await Promise.allSettled([
    context.excludeDataFromCloudBackup(),
    deleteAllTemporaryFiles(context),
    deleteOrphanedPhotos(context),
  ]);
}
