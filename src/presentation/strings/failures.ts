import type { Failure } from '@domain/failure';
import { TAG_NAME_MAX_LENGTH } from '@domain/tags/tag-name';
import { backupFailureMessages } from './backup';
import { collectionImportFailureMessages } from './collection-import';
import { cookbookFailureMessages } from './cookbooks';
import type { FailureMessages } from './failure-messages';
import { importFailureMessages } from './import';
import { pdfFailureMessages } from './pdf';
import { purchaseFailureMessages } from './purchases';

const failureMessages: FailureMessages<Failure> = {
  storageFull: 'Not enough space; nothing was lost',
  unexpected: 'That didn’t work, and nothing was lost. Please try again.',
  databaseTooNew:
    'Your recipes were saved by a newer version. They are untouched: update the app to open them.',
  databaseUnavailable:
    'Nothing was changed or deleted. If the phone is short of space, free some, then try again.',
  entitlementRequired: 'This is part of the Cookbook Pack',
  imageUnreadable: 'That photo couldn’t be read',
  tagNameEmpty: 'Enter a tag',
  tagNameTooLong: `A tag can have up to ${TAG_NAME_MAX_LENGTH} characters`,
  tagNameHasSeparator: 'A tag can’t contain a comma or semicolon',
  ...backupFailureMessages,
  ...collectionImportFailureMessages,
  ...cookbookFailureMessages,
  ...importFailureMessages,
  ...pdfFailureMessages,
  ...purchaseFailureMessages,
};

export function describeFailure(failure: Failure): string {
  return failureMessages[failure.kind];
}
