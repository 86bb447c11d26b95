import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { DirectoryEntry, FileReader, FileSystem, FileWriter } from '@domain/device/file-system';

/** Creates the parent directories of `uri` and returns its File. */
export function prepareTargetFile(uri: string): File {
  // File.parentDirectory leaves brackets unencoded, and Android rejects such a URI.
  const parentUri = uri.slice(0, uri.lastIndexOf('/') + 1);
  new Directory(parentUri).create({ intermediates: true, idempotent: true });
  return new File(uri);
}

function listDirectory(directoryUri: string): DirectoryEntry[] {
  const directory = new Directory(directoryUri);
  if (!directory.exists) return [];
  return directory
    .list()
    .map((entry) => ({ name: entry.name, uri: entry.uri, isDirectory: entry instanceof Directory }));
}

function openReader(uri: string): FileReader {
  return new File(uri).open(FileMode.ReadOnly);
}

function openWriter(uri: string): FileWriter {
  const file = prepareTargetFile(uri);
  // iOS opens only an existing file.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes: (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

/** File.write ignores a short write of bytes on Android, so a full disk would truncate without an error. */
async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
  const writer = openWriter(uri);
  try {
    await writer.writeBytes(bytes);
  } finally {
    await writer.close();
  }
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFileSystem: FileSystem = {
  get documentDirectoryUri() {
    return Paths.document.uri;
  },
  get cacheDirectoryUri() {
    return Paths.cache.uri;
  },
  getAvailableByteCount: () => Paths.availableDiskSpace ?? null,
  hasFile: (uri) => new File(uri).exists,
  getFileSize: (uri) => new File(uri).size,
  listDirectory,
  readBytes: async (uri) => new File(uri).bytes(),
  readText: async (uri) => new File(uri).text(),
  readBase64: async (uri) => new File(uri).base64(),
  writeBytes,
  writeText: async (uri, text) => prepareTargetFile(uri).write(text),
  writeBase64: async (uri, base64) => prepareTargetFile(uri).write(base64, { encoding: 'base64' }),
  openReader,
  openWriter,
  copyFile: async (sourceUri, targetUri) =>
    new File(sourceUri).copy(prepareTargetFile(targetUri), { overwrite: true }),
  moveFile: async (sourceUri, targetUri) =>
    new File(sourceUri).move(prepareTargetFile(targetUri), { overwrite: true }),
  deleteFile: async (uri) => deleteIfExists(new File(uri)),
  deleteDirectory: async (directoryUri) => deleteIfExists(new Directory(directoryUri)),
};
