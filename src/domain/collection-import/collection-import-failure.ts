export type CollectionImportFailure = { kind: 'unknownCollectionFormat' };
