import type { DecryptionFailure } from '@domain/backup/backup-failure';
import { decryptStream, encryptStream, type StreamCipherOptions } from '@domain/backup/stream-cipher';
import type { FileReader, FileSystem, FileWriter } from '@domain/device/file-system';
import type { Result } from '@domain/result';
import type { LongOperationOptions } from '../long-operation';
import { reportProgress } from '../storage/cancellable-write';

const KEY_POLL_INTERVAL_MS = 100;

/** The number of polls after which the estimated progress of a key derivation reaches one half. */
const KEY_HALFWAY_POLL_COUNT = 40;

type CipherFileSystem = Pick<FileSystem, 'getFileSize' | 'openReader' | 'openWriter'>;

interface FileCipherRequest extends Pick<StreamCipherOptions, 'key' | 'header'> {
  sourceUri: string;
  targetUri: string;
}

/** Awaits deriveKey with an estimated progress. After an abort it rejects, and the key goes unused. */
export async function waitForKey(
  derivation: Promise<Uint8Array>,
  options: LongOperationOptions,
): Promise<Uint8Array> {
  for (let pollCount = 0; ; pollCount++) {
    await reportProgress(options, {
      completedCount: pollCount,
      totalCount: pollCount + KEY_HALFWAY_POLL_COUNT,
    });
    const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), KEY_POLL_INTERVAL_MS));
    const key = await Promise.race([derivation, timeout]);
    if (key !== null) return key;
  }
}

async function transformFile<Value>(
  fileSystem: CipherFileSystem,
  { sourceUri, targetUri, key, header }: FileCipherRequest,
  options: LongOperationOptions,
  transformStream: (reader: FileReader, writer: FileWriter, options: StreamCipherOptions) => Promise<Value>,
): Promise<Value> {
  const totalCount = fileSystem.getFileSize(sourceUri);
  const reader = fileSystem.openReader(sourceUri);
  try {
    const writer = fileSystem.openWriter(targetUri);
    return await transformStream(reader, writer, {
      key,
      header,
      onChunk: (completedCount) => reportProgress(options, { completedCount, totalCount }),
    }).finally(() => writer.close());
  } finally {
    reader.close();
  }
}

export function encryptFile(
  fileSystem: CipherFileSystem,
  request: FileCipherRequest,
  options: LongOperationOptions,
): Promise<void> {
  return transformFile(fileSystem, request, options, encryptStream);
}

export function decryptFile(
  fileSystem: CipherFileSystem,
  request: FileCipherRequest,
  options: LongOperationOptions,
): Promise<Result<void, DecryptionFailure>> {
  return transformFile(fileSystem, request, options, decryptStream);
}
