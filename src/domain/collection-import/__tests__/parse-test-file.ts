import { createFile } from '@tests/support/collection-files';
import { unwrapResult } from '@tests/support/unwrap-result';
import { parseCollectionFile } from '../parse-collection-file';

export function parseTestFile(...[name, content]: Parameters<typeof createFile>) {
  return parseCollectionFile(createFile(name, content).bytes, name);
}

/** Returns each recipe with its format and photo sources, or its title and failure. */
export function readItems(...file: Parameters<typeof createFile>): Record<string, unknown>[] {
  const document = unwrapResult(parseTestFile(...file));
  if (document.format === 'keepspoon') throw new Error('Expected a format other than keepspoon');
  return document.itemReaders
    .map((readItem) => readItem())
    .map((item) =>
      'recipe' in item ? { ...item.recipe, format: document.format, photoSources: item.photoSources } : item,
    );
}
