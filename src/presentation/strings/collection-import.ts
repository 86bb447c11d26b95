import type { CollectionImportFailure } from '@domain/collection-import/collection-import-failure';
import type { FailureMessages } from './failure-messages';

export const collectionImportFailureMessages: FailureMessages<CollectionImportFailure> = {
  unknownCollectionFormat: 'Keepspoon doesn’t recognize this file.',
};
