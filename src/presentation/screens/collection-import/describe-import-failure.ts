import type { Failure } from '@domain/failure';
import { collectionImportStrings as strings } from '@presentation/strings/collection-import';
import { describeFailure } from '@presentation/strings/failures';

/** Adds the spreadsheet row or the JSON field to the message of a failure that has one. */
export function describeImportFailure(failure: Failure): string {
  const message = describeFailure(failure);
  if ('rowNumber' in failure) return strings.formatRowFailure(failure.rowNumber, message);
  return 'fieldPath' in failure ? strings.formatFieldFailure(failure.fieldPath, message) : message;
}
