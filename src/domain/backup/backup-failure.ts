/** `fieldPath` names the first invalid value, such as "recipes.3.title". */
export type CollectionJsonFailure =
  { kind: 'collectionTooNew' } | { kind: 'collectionInvalid'; fieldPath: string };

export type BackupHeaderFailure = { kind: 'notABackup' } | { kind: 'backupTooNew' };

/** A `chunkIndex` above 0 means that the passphrase is correct and the file is damaged. */
export type DecryptionFailure = { kind: 'decryptionFailed'; chunkIndex: number };

export type BackupFailure =
  | CollectionJsonFailure
  | BackupHeaderFailure
  | DecryptionFailure
  | { kind: 'passphraseTooShort' }
  | { kind: 'backupIncomplete' }
  | { kind: 'backupNotSaved' }
  | { kind: 'deletionIncomplete' };
