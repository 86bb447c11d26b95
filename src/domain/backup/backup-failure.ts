export type BackupFailure = { kind: 'decryptionFailed' };
