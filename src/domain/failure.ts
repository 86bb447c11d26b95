import type { BackupFailure } from './backup/backup-failure';
import type { CollectionImportFailure } from './collection-import/collection-import-failure';
import type { CookbookFailure } from './cookbooks/cookbook-failure';
import type { PdfFailure } from './export/pdf-failure';
import type { ImportFailure } from './import/import-failure';
import type { PurchaseFailure } from './purchases/purchase-failure';

/** The failures that any write to the database or the file system can end in. */
export type StorageFailure = { kind: 'storageFull' } | { kind: 'unexpected'; cause: unknown };

export type DatabaseFailure = { kind: 'databaseTooNew' } | { kind: 'databaseUnavailable'; cause: unknown };

export type EntitlementFailure = { kind: 'entitlementRequired' };

export type PhotoFailure = { kind: 'imageUnreadable' };

export type TagFailure =
  { kind: 'tagNameEmpty' } | { kind: 'tagNameTooLong' } | { kind: 'tagNameHasSeparator' };

/** Every failure that an operation returns. The presentation layer turns each into text. */
export type Failure =
  | StorageFailure
  | DatabaseFailure
  | EntitlementFailure
  | PhotoFailure
  | TagFailure
  | ImportFailure
  | PurchaseFailure
  | CookbookFailure
  | PdfFailure
  | BackupFailure
  | CollectionImportFailure;
