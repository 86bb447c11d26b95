import { ENTRY_MAX_BYTE_COUNT } from '@domain/collection-import/collection-item';
import {
  parseCollectionFile,
  type CollectionDocument,
} from '@domain/collection-import/parse-collection-file';
import { failWith, succeedWith, type Result } from '@domain/result';
import { concatBytes } from '@noble/hashes/utils.js';
import { Gunzip } from 'fflate';
import type { AppContext } from '../app-context';
import type { UnpackedFile } from './unpack-document';

const DEFLATE_MAX_RATIO = 1032;
/** Small, because the limit is checked only after a whole chunk has expanded. */
const GZIP_CHUNK_BYTE_COUNT = 32 * 1024;
const GZIP_MIN_BYTE_COUNT = 18;

function isGzip(bytes: Uint8Array): boolean {
  return bytes.length >= GZIP_MIN_BYTE_COUNT && bytes[0] === 0x1f && bytes[1] === 0x8b;
}

async function decompressGzip(
  bytes: Uint8Array,
  yieldControl: () => Promise<void>,
): Promise<Result<Uint8Array>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push(chunk);
    byteCount += chunk.length;
  });
  for (let offset = 0; offset < bytes.length; offset += GZIP_CHUNK_BYTE_COUNT) {
    if (offset > 0) await yieldControl();
    const endOffset = offset + GZIP_CHUNK_BYTE_COUNT;
    try {
      stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    } catch {
      return failWith({ kind: 'recipeCorrupt' });
    }
    if (byteCount > ENTRY_MAX_BYTE_COUNT) return failWith({ kind: 'entryTooLarge' });
  }
  return succeedWith(concatBytes(...chunks));
}

/**
 * Reads the size that the last four bytes declare. In a truncated file they are arbitrary, so a size
 * that deflate cannot reach from this many bytes is ignored.
 */
function declaresExcessiveSize(gzipBytes: Uint8Array): boolean {
  const view = new DataView(gzipBytes.buffer, gzipBytes.byteOffset, gzipBytes.length);
  const byteCount = view.getUint32(gzipBytes.length - 4, true);
  return byteCount > ENTRY_MAX_BYTE_COUNT && byteCount <= gzipBytes.length * DEFLATE_MAX_RATIO;
}

/** Deleting the file leaves its space to the staged photos. */
async function readAndDeleteFile({ fileSystem }: AppContext, uri: string): Promise<Result<Uint8Array>> {
  try {
    if (fileSystem.getFileSize(uri) > ENTRY_MAX_BYTE_COUNT) return failWith({ kind: 'entryTooLarge' });
    const bytes = await fileSystem.readBytes(uri);
    await fileSystem.deleteFile(uri);
    return succeedWith(bytes);
  } catch (cause) {
    return failWith({ kind: 'unexpected', cause });
  }
}

/**
 * Parses a temporary file and deletes it. `yieldControl` is awaited between slices of work, and stops
 * the read by rejecting.
 */
export async function readRecipeFile(
  context: AppContext,
  { path, uri }: UnpackedFile,
  yieldControl: () => Promise<void>,
): Promise<Result<CollectionDocument>> {
  const file = await readAndDeleteFile(context, uri);
  if (file.status === 'failed') return file;
  const bytes = file.value;
  if (!isGzip(bytes)) return parseCollectionFile(bytes, path);

  if (declaresExcessiveSize(bytes)) return failWith({ kind: 'entryTooLarge' });
  const content = await decompressGzip(bytes, yieldControl);
  return content.status === 'ok' ? parseCollectionFile(content.value, path) : content;
}
