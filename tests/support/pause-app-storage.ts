import type { StorageOperation } from '@dev/fakes/storage-faults';
import { pauseStorage } from './draft-fixtures';
import { advanceTime } from './render-app';
import type { TestDevice } from './test-device';

/** Holds each `pausedOperation` of a rendered app. The returned function resumes them and lets the app settle. */
export function pauseAppStorage(device: TestDevice, pausedOperation: StorageOperation) {
  const { resume } = pauseStorage(device, pausedOperation);
  return async () => {
    // The timer fires inside advanceTime, so the state updates that follow are inside act().
    setTimeout(resume);
    await advanceTime();
  };
}
