import { cloudBackupExclusion } from '@modules/cloud-backup-exclusion';

import { expoFileSystem } from './expo-file-system';

/**
 * Keeps the document directory, which holds the photos and expo-sqlite's SQLite/ directory, out of
 * iOS backups. Android needs no call, because its manifest disables backups.
 */
export async function excludeDataFromCloudBackup(): Promise<void> {
  await cloudBackupExclusion?.excludeDirectory(expoFileSystem.documentDirectoryUri);
}
