import type { Collection } from '@domain/backup/collection';
import { serializeCollectionJson } from '@domain/export/collection-json';
import { serializeRecipesCsv } from '@domain/export/recipes-csv';
import { toLocalDate } from '@domain/meal-plan/local-date';
import { CANCELLED, failWith, SUCCEEDED, type CancellableResult } from '@domain/result';
import type { AppContext } from '../app-context';
import { attemptInTemporaryDirectory, createBatchListener } from '../storage/cancellable-write';
import type { LongOperationOptions } from '../long-operation';
import { hasFreeSpace } from '../storage/attempt-write';

export type ExportFormat = 'csv' | 'json';

function serializeCollection(collection: Collection, format: ExportFormat): string {
  return format === 'csv' ? serializeRecipesCsv(collection.recipes) : serializeCollectionJson(collection);
}

/** Opens the share sheet with the export. The file stays until the next start, for the receiving app. */
export function shareCollection(
  context: AppContext,
  format: ExportFormat,
  options: LongOperationOptions,
): Promise<CancellableResult> {
  return attemptInTemporaryDirectory(context, options.signal, async (directoryUri) => {
    const collection = await context.repositories.collection.readCollection(createBatchListener(options));
    const bytes = new TextEncoder().encode(serializeCollection(collection, format));
    if (!hasFreeSpace(context, bytes.length)) return failWith({ kind: 'storageFull' });

    const uri = `${directoryUri}Keepspoon-recipes-${toLocalDate(new Date(collection.exportedAt))}.${format}`;
    await context.fileSystem.writeBytes(uri, bytes);
    if (options.signal.aborted) return CANCELLED;
    await context.shareSheet.shareFile(uri, format);
    return SUCCEEDED;
  });
}
