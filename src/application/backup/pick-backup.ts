import { HEADER_BYTE_COUNT, parseHeader, type BackupHeader } from '@domain/backup/backup-header';
import type { PickedDocument } from '@domain/device/document-picker';
import { CANCELLED, failWith, succeedWith, type CancellableResult } from '@domain/result';
import type { AppContext } from '../app-context';
import { hasFreeSpace } from '../storage/attempt-write';
import { attemptInTemporaryDirectory } from '../storage/cancellable-write';

/** A picked file with a valid header, copied to a temporary directory that the caller deletes. */
export interface PickedBackup {
  directoryUri: string;
  uri: string;
  byteCount: number;
  header: BackupHeader;
  document: PickedDocument;
}

export function pickBackup(context: AppContext): Promise<CancellableResult<PickedBackup>> {
  const { fileSystem, documentPicker } = context;
  return attemptInTemporaryDirectory(context, undefined, async (directoryUri) => {
    const document = await documentPicker.pickDocument();
    if (document === null) return CANCELLED;
    // Each step of a restore deletes its input, so at most two copies of the content exist at a time.
    if (!hasFreeSpace(context, 2 * (document.byteCount ?? 0))) return failWith({ kind: 'storageFull' });

    const uri = `${directoryUri}encrypted`;
    await fileSystem.copyFile(document.uri, uri);
    const reader = fileSystem.openReader(uri);
    const header = parseHeader(await reader.readBytes(HEADER_BYTE_COUNT).finally(() => reader.close()));
    if (header.status === 'failed') return header;
    const byteCount = fileSystem.getFileSize(uri);
    return succeedWith({ directoryUri, uri, byteCount, header: header.value, document });
  });
}
