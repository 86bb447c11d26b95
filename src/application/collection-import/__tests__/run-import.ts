import type { CollectionFile } from '@tests/support/collection-files';
import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { importCollection } from '../import-collection';
import { scanCollection } from '../scan-collection';

export const DEFAULT_OPTIONS = { signal: new AbortController().signal, onProgress: (_progress) => undefined };

/** Returns options that abort at the first progress for which `shouldAbort` is true. */
export function createAbortingOptions(shouldAbort: (progress) => boolean): typeof DEFAULT_OPTIONS {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => void (shouldAbort(progress) && controller.abort()),
  };
}

export function createPaprikaPhoto(label: string) {
  return { data: Buffer.from(createFakeImage(label)).toString('base64') };
}

export async function createImportContext() {
  const { device, context } = await createTestContext();

  async function scanFile(file: CollectionFile, options = DEFAULT_OPTIONS) {
    device.dialogs.documentAnswer = file;
    return scanCollection(context, await context.documentPicker.pickDocument(), options);
  }

  async function importFile(file: CollectionFile, options = DEFAULT_OPTIONS) {
    return importCollection(context, unwrapResult(await scanFile(file)), options);
  }

  return { device, context, scanFile, importFile };
}
