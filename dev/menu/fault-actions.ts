import { MIGRATIONS } from '@infrastructure/database/migrations';
import type { DevDevice } from '../dev-device';
import { createStorageFaults, type StorageOperation } from '../fakes/storage-faults';
import type { DevAction } from './dev-action';

const PAUSE_POLL_INTERVAL_MS = 50;

/** createAppContext reads the draft, the entitlement and the settings. */
const STARTUP_READ_COUNT = 3;

/** Holds each `pausedOperation` after the first `allowedCount` until the faults are cleared. */
function pauseOperations({ faults }: DevDevice, pausedOperation: StorageOperation, allowedCount = 0): void {
  let operationCount = 0;
  faults.beforeOperation = async function waitUntilCleared(operation) {
    if (operation !== pausedOperation) return;
    operationCount += 1;
    while (operationCount > allowedCount && faults.beforeOperation === waitUntilCleared) {
      await new Promise((resolve) => setTimeout(resolve, PAUSE_POLL_INTERVAL_MS));
    }
  };
}

function failDatabaseReads({ faults }: DevDevice): void {
  faults.beforeOperation = (operation) => {
    if (operation === 'databaseRead') throw new Error('disk I/O error');
  };
}

async function setSchemaVersion({ services }: DevDevice, version: number): Promise<void> {
  const connection = await services.openSqlConnection();
  await connection.execAsync(`PRAGMA user_version = ${version}`);
}

export const FAULT_ACTIONS: DevAction[] = [
  {
    label: 'Fill the disk',
    run: ({ faults }) => Object.assign(faults, { isFileSystemFull: true, isDatabaseFull: true }),
  },
  { label: 'Deny photo access', run: ({ faults }) => Object.assign(faults, { isGalleryDenied: true }) },
  { label: 'Pause file writes', run: (device) => pauseOperations(device, 'fileWrite') },
  { label: 'Pause after 10 file writes', run: (device) => pauseOperations(device, 'fileWrite', 10) },
  { label: 'Pause database reads', run: (device) => pauseOperations(device, 'databaseRead') },
  { label: 'Pause after 5 database reads', run: (device) => pauseOperations(device, 'databaseRead', 5) },
  {
    label: 'Restart with database reads paused',
    run: (device) => pauseOperations(device, 'databaseRead', STARTUP_READ_COUNT),
    restartsApp: true,
  },
  { label: 'Fail database reads', run: failDatabaseReads },
  {
    label: 'Restart with a newer database',
    run: (device) => setSchemaVersion(device, MIGRATIONS.length + 1),
    restartsApp: true,
  },
  {
    label: 'Clear all faults',
    run: (device) => {
      Object.assign(device.faults, createStorageFaults(), { isGalleryDenied: false });
      return setSchemaVersion(device, MIGRATIONS.length);
    },
  },
];
