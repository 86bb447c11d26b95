import type { AppContext } from '@application/app-context';
import type { BackupOptions } from '@application/backup/backup-progress';
import { createBackup } from '@application/backup/create-backup';
import { pickBackup } from '@application/backup/pick-backup';
import { restoreBackup, type RestoreMode } from '@application/backup/restore-backup';
import { stageBackup } from '@application/backup/stage-backup';
import { deleteTemporaryDirectory } from '@application/storage/temporary-files';
import { createHash } from 'node:crypto';
import type { TestDevice } from './test-device';
import { unwrapResult } from './unwrap-result';

export const PASSPHRASE = 'tomato-42';

const ORDER_BY_TABLE = {
  recipes: 'rowid',
  recipe_search: 'rowid',
  ingredient_lines: 'id',
  photos: 'id',
  tags: 'id',
  recipe_tags: 'recipe_id, rowid',
  cookbooks: 'rowid',
  cookbook_entries: 'rowid',
  meal_plan_entries: 'rowid',
  settings: 'id',
};

export function createOptions(onProgress: BackupOptions['onProgress'] = () => undefined) {
  return { signal: new AbortController().signal, onProgress };
}

/** Returns options that abort when the operation reaches `phase`. */
export function createAbortingOptions(phase: string): BackupOptions {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => progress.phase === phase && controller.abort(),
  };
}

export async function createBackupBytes(context: AppContext, passphrase = PASSPHRASE) {
  const backup = unwrapResult(await createBackup(context, passphrase, createOptions()));
  const bytes = await context.fileSystem.readBytes(backup.uri);
  await deleteTemporaryDirectory(context, backup.directoryUri);
  return bytes;
}

/** Runs the steps of the restore screen, and returns the result of the last step that ran. */
export async function restoreBackupBytes(
  { device, context }: { device: TestDevice; context: AppContext },
  bytes: Uint8Array,
  mode: RestoreMode,
  { passphrase = PASSPHRASE, options = createOptions() } = {},
) {
  device.dialogs.documentAnswer = { name: 'backup.keepspoon', bytes };
  const picked = await pickBackup(context);
  if (picked.status !== 'ok') return picked;
  const staged = await stageBackup(context, picked.value, passphrase, options);
  await deleteTemporaryDirectory(context, picked.value.directoryUri);
  if (staged.status !== 'ok') return staged;
  const restored = await restoreBackup(context, staged.value, mode, options);
  await deleteTemporaryDirectory(context, staged.value.directoryUri);
  return restored;
}

/** Returns every row of the collection and a hash of every stored and cached file. */
export function snapshotStorage(device: TestDevice) {
  const rows = Object.entries(ORDER_BY_TABLE).map(([tableName, order]) => [
    tableName,
    device.selectRows(`SELECT * FROM ${tableName} ORDER BY ${order}`),
  ]);
  const fileHashes = [...device.files]
    .filter(([uri]) => uri.startsWith('file://'))
    .map(([uri, bytes]) => [uri, createHash('sha256').update(bytes).digest('hex')]);
  return { rows: Object.fromEntries(rows), fileHashes: Object.fromEntries(fileHashes) };
}

/** Makes the write with index `failingIndex` fail. Returns a function that tells whether it was reached. */
export function failWriteAt(device: TestDevice, failingIndex: number) {
  let writeCount = 0;
  device.faults.beforeOperation = (operation) => {
    if (operation !== 'databaseRead' && writeCount++ === failingIndex) throw new Error('disk I/O error');
  };
  return () => writeCount > failingIndex;
}
