import type { ArchiveEntry, Archiver } from '@domain/device/archiver';
import type { FileSystem } from '@domain/device/file-system';
import { unzipSync, zipSync } from 'fflate';

function listFileUris(fileSystem: FileSystem, directoryUri: string): string[] {
  return fileSystem
    .listDirectory(directoryUri)
    .flatMap((entry) => (entry.isDirectory ? listFileUris(fileSystem, entry.uri) : [entry.uri]));
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The archive operation was aborted');
}

/** Replaces the native archiver where that is not built in. It holds the whole archive in memory. */
export function createJavaScriptArchiver(fileSystem: FileSystem): Archiver {
  return {
    async createZip(directoryUri, zipUri, { signal, onProgress }) {
      const fileUris = listFileUris(fileSystem, directoryUri);
      const entries: Record<string, Uint8Array> = {};
      for (const [index, uri] of fileUris.entries()) {
        throwIfAborted(signal);
        entries[decodeURIComponent(uri.slice(directoryUri.length))] = await fileSystem.readBytes(uri);
        onProgress?.((index + 1) / fileUris.length);
      }
      await fileSystem.writeBytes(zipUri, zipSync(entries, { level: 0 }));
    },

    async extractZip(zipUri, directoryUri, { signal, onProgress }) {
      const zipBytes = await fileSystem.readBytes(zipUri);
      const entries = Object.entries(unzipSync(zipBytes, { filter: ({ name }) => !name.endsWith('/') }));
      for (const [index, [path, bytes]] of entries.entries()) {
        throwIfAborted(signal);
        const segments = path.split('/').filter((segment) => segment !== '');
        if (segments.includes('..')) throw new Error(`The entry path ${path} leaves the target directory`);
        await fileSystem.writeBytes(directoryUri + segments.map(encodeURIComponent).join('/'), bytes);
        onProgress?.((index + 1) / entries.length);
      }
    },

    async listEntries(zipUri) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileSystem.readBytes(zipUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, byteCount: originalSize });
          return false;
        },
      });
      return entries;
    },
  };
}
