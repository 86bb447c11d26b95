import type { DirectoryEntry, FileSystem } from '@domain/device/file-system';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/hashes/utils.js';

interface MemoryFileSystemOptions {
  rootUri?: string;
  /** The initial content, by URI. */
  files?: Map<string, Uint8Array>;
  /** Mirrors each change; `bytes` is null for a deletion. */
  persistFile?: (uri: string, bytes: Uint8Array | null) => Promise<unknown>;
  /** Reads a URI outside `rootUri`. */
  readExternalFile?: (uri: string) => Promise<Uint8Array>;
}

function listEntries(fileUris: Iterable<string>, directoryUri: string): DirectoryEntry[] {
  const entriesByUri = new Map<string, DirectoryEntry>();
  for (const fileUri of fileUris) {
    if (!fileUri.startsWith(directoryUri)) continue;
    const [segment = '', ...deeperSegments] = fileUri.slice(directoryUri.length).split('/');
    const isDirectory = deeperSegments.length > 0;
    const uri = `${directoryUri}${segment}${isDirectory ? '/' : ''}`;
    entriesByUri.set(uri, { name: decodeURIComponent(segment), uri, isDirectory });
  }
  return [...entriesByUri.values()];
}

export function createMemoryFileSystem({
  rootUri = 'file:///app/',
  files = new Map<string, Uint8Array>(),
  persistFile,
  readExternalFile,
}: MemoryFileSystemOptions = {}): FileSystem {
  function getBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (bytes === undefined) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  async function readBytes(uri: string): Promise<Uint8Array> {
    return readExternalFile && !uri.startsWith(rootUri) ? readExternalFile(uri) : getBytes(uri).slice();
  }

  async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    files.set(uri, new Uint8Array(bytes));
    await persistFile?.(uri, bytes);
  }

  async function deleteFile(uri: string): Promise<void> {
    if (files.delete(uri)) await persistFile?.(uri, null);
  }

  async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
    await writeBytes(targetUri, await readBytes(sourceUri));
  }

  return {
    documentDirectoryUri: `${rootUri}documents/`,
    cacheDirectoryUri: `${rootUri}cache/`,
    getAvailableByteCount: () => null,
    hasFile: (uri) => files.has(uri),
    getFileSize: (uri) => getBytes(uri).length,
    listDirectory: (directoryUri) => listEntries(files.keys(), directoryUri),
    readBytes,
    readText: async (uri) => new TextDecoder().decode(await readBytes(uri)),
    readBase64: async (uri) => toBase64(await readBytes(uri)),
    writeBytes,
    writeText: (uri, text) => writeBytes(uri, new TextEncoder().encode(text)),
    writeBase64: async (uri, base64) => writeBytes(uri, fromBase64(base64)),
    openReader(uri) {
      const bytes = getBytes(uri);
      let offset = 0;
      return {
        async readBytes(byteCount) {
          const chunk = bytes.slice(offset, offset + byteCount);
          offset += chunk.length;
          return chunk;
        },
        close: () => undefined,
      };
    },
    openWriter(uri) {
      const chunks: Uint8Array[] = [];
      return {
        writeBytes: async (bytes) => void chunks.push(new Uint8Array(bytes)),
        close: () => writeBytes(uri, concatBytes(...chunks)),
      };
    },
    copyFile,
    async moveFile(sourceUri, targetUri) {
      await copyFile(sourceUri, targetUri);
      await deleteFile(sourceUri);
    },
    deleteFile,
    async deleteDirectory(directoryUri) {
      await Promise.all([...files.keys()].filter((uri) => uri.startsWith(directoryUri)).map(deleteFile));
    },
  };
}
