import { PHOTO_DIRECTORY } from '@domain/photos/photo';
import { failWith, SUCCEEDED, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { discardDraft } from '../drafts/discard-draft';
import { resolveFileUri } from '../photos/photo-files';
import { attemptWrite } from '../storage/attempt-write';
import { deleteAllTemporaryFiles } from '../storage/temporary-files';

/** Returns the app to a fresh install, except for the entitlement. */
export async function deleteAllData(context: AppContext): Promise<Result> {
  const { repositories, stores, fileSystem } = context;
  const deleted = await attemptWrite(context, () => repositories.collection.deleteAllRows());
  if (deleted.status === 'failed') return deleted;
  await discardDraft(context);

  // One step that fails must not keep the others from running.
  const outcomes = await Promise.allSettled([
    repositories.settings.getSettings().then((settings) => stores.settings.setState(settings)),
    fileSystem.deleteDirectory(resolveFileUri(context, PHOTO_DIRECTORY)),
    deleteAllTemporaryFiles(context),
    repositories.collection.vacuumDatabase(),
  ]);
  const isComplete = outcomes.every((outcome) => outcome.status === 'fulfilled');
  return isComplete ? SUCCEEDED : failWith({ kind: 'deletionIncomplete' });
}
