import type { AppContext } from '../app-context';

type TemporaryFileContext = Pick<AppContext, 'fileSystem' | 'random'>;

function getTemporaryRootUri({ fileSystem }: TemporaryFileContext): string {
  return `${fileSystem.cacheDirectoryUri}temporary/`;
}

/**
 * Returns the URI of a new directory that lasts until the next start at most. A file for the share
 * sheet needs this: the receiving app may read it after the sheet has closed.
 */
export function createTemporaryDirectoryUri(context: TemporaryFileContext): string {
  return `${getTemporaryRootUri(context)}${context.random.createUuid()}/`;
}

/** Never rejects: the next start deletes what this call could not. */
export async function deleteTemporaryDirectory(
  { fileSystem }: TemporaryFileContext,
  directoryUri: string,
): Promise<void> {
  await fileSystem.deleteDirectory(directoryUri).catch(() => undefined);
}

/** Runs `task` with a new directory and deletes the directory however `task` ends. */
export async function withTemporaryDirectory<Value>(
  context: TemporaryFileContext,
  task: (directoryUri: string) => Promise<Value>,
): Promise<Value> {
  const directoryUri = createTemporaryDirectoryUri(context);
  try {
    return await task(directoryUri);
  } finally {
    await deleteTemporaryDirectory(context, directoryUri);
  }
}

export async function deleteAllTemporaryFiles(context: AppContext): Promise<void> {
  await Promise.all([
    context.fileSystem.deleteDirectory(getTemporaryRootUri(context)),
    context.deleteModuleCaches(),
  ]);
}
