/** Why a file, or one recipe in it, was not imported. */
export type CollectionImportFailure =
  | { kind: 'unknownCollectionFormat' }
  | { kind: 'collectionEmpty' }
  | { kind: 'workbookUnsupported' }
  | { kind: 'backupNeedsRestore' }
  | { kind: 'archiveCorrupt' }
  | { kind: 'entryTooLarge' }
  | { kind: 'entryPathRepeated' }
  | { kind: 'exportNested' }
  | { kind: 'textEncodingInvalid' }
  | { kind: 'jsonSyntaxInvalid' }
  | { kind: 'csvHeaderMissing' }
  | { kind: 'csvQuoteInvalid'; rowNumber: number }
  | { kind: 'csvRowTooWide'; rowNumber: number }
  | { kind: 'recipeCorrupt' }
  | { kind: 'recipeNotSaved' };
