import type { Failure } from '@domain/failure';
import { collectionImportStrings } from '@presentation/strings/collection-import';
import { describeFailure } from '@presentation/strings/failures';

/** Adds the spreadsheet row to the message of a failure that has one. */
export function describeImportFailure(failure: Failure): string {
  const message = describeFailure(failure);
  return 'rowNumber' in failure
    ? collectionImportStrings.formatRowFailure(failure.rowNumber, message)
    : message;
}
