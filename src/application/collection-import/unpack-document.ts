import { ENTRY_MAX_BYTE_COUNT } from '@domain/collection-import/collection-item';
import { hasRecipeFileExtension } from '@domain/collection-import/parse-collection-file';
import type { PickedDocument } from '@domain/device/document-picker';
import { failWith, succeedWith, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import type { LongOperationOptions } from '../long-operation';
import { hasFreeSpace } from '../storage/attempt-write';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** macOS adds a metadata file with the same extension for each file that it zips. */
const MACOS_METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;

export interface UnpackedFile {
  /** The path in the archive, or the name of a document that is not an archive. */
  path: string;
  uri: string;
}

export interface UnpackedDocument {
  recipeFiles: UnpackedFile[];
  urisByPath: ReadonlyMap<string, string>;
  /** One path for each recipe file that another entry with that path replaced. */
  overwrittenPaths: string[];
}

async function isZipFile({ fileSystem }: AppContext, uri: string): Promise<boolean> {
  const reader = fileSystem.openReader(uri);
  const bytes = await reader.readBytes(ZIP_SIGNATURE.length).finally(() => reader.close());
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function isRecipePath(path: string): boolean {
  return hasRecipeFileExtension(path) && !MACOS_METADATA_PATH.test(path);
}

function listFiles(context: AppContext, directoryUri: string, parentPath = ''): UnpackedFile[] {
  return context.fileSystem
    .listDirectory(directoryUri)
    .flatMap(({ name, uri, isDirectory }) =>
      isDirectory ? listFiles(context, uri, `${parentPath}${name}/`) : { path: parentPath + name, uri },
    );
}

async function extractArchive(
  context: AppContext,
  zipUri: string,
  outputDirectoryUri: string,
  options: LongOperationOptions<number>,
): Promise<Result<UnpackedDocument>> {
  const entries = await context.archiver.listEntries(zipUri);
  if (entries.some(({ byteCount }) => byteCount > ENTRY_MAX_BYTE_COUNT)) {
    return failWith({ kind: 'entryTooLarge' });
  }
  const totalByteCount = entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
  if (!hasFreeSpace(context, totalByteCount)) return failWith({ kind: 'storageFull' });

  await context.archiver.extractZip(zipUri, outputDirectoryUri, options);
  await context.fileSystem.deleteFile(zipUri);

  const files = listFiles(context, outputDirectoryUri).sort((first, second) =>
    first.path < second.path ? -1 : 1,
  );
  const recipePaths = entries
    .map(({ path }) => path)
    .filter(isRecipePath)
    .sort();
  return succeedWith({
    recipeFiles: files.filter(({ path }) => isRecipePath(path)),
    urisByPath: new Map(files.map(({ path, uri }) => [path, uri])),
    overwrittenPaths: recipePaths.filter((path, index) => path === recipePaths[index - 1]),
  });
}

/** Copies `document` into `directoryUri`, and extracts it there if it is a zip archive. */
export async function unpackDocument(
  context: AppContext,
  document: PickedDocument,
  directoryUri: string,
  options: LongOperationOptions<number>,
): Promise<Result<UnpackedDocument>> {
  const byteCount = document.byteCount ?? 0;
  // Only an archive may exceed the limit as a whole.
  if (byteCount > ENTRY_MAX_BYTE_COUNT && hasRecipeFileExtension(document.name)) {
    return failWith({ kind: 'entryTooLarge' });
  }
  if (!hasFreeSpace(context, byteCount)) return failWith({ kind: 'storageFull' });
  const uri = `${directoryUri}document`;
  await context.fileSystem.copyFile(document.uri, uri);
  if (!(await isZipFile(context, uri))) {
    const recipeFiles = [{ path: document.name, uri }];
    return succeedWith({ recipeFiles, urisByPath: new Map<string, string>(), overwrittenPaths: [] });
  }
  return extractArchive(context, uri, `${directoryUri}entries/`, options).catch((error: unknown) => {
    if (options.signal.aborted || !hasFreeSpace(context, 0)) throw error;
    return failWith({ kind: 'archiveCorrupt' });
  });
}
