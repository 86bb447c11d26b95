import type { StorageFailure } from '@domain/failure';
import type { Result } from '@domain/result';
import type { Settings } from '@domain/settings/settings';
import type { AppContext } from '../app-context';
import { attemptWrite } from '../storage/attempt-write';

/** The changes apply at once. If they cannot be stored, they still hold until the app is closed. */
export function updateSettings(
  context: AppContext,
  changes: Partial<Settings>,
): Promise<Result<void, StorageFailure>> {
  const store = context.stores.settings;
  store.setState(changes);
  return attemptWrite(context, () => context.repositories.settings.saveSettings(store.getState()));
}
