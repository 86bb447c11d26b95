import { createAppContext } from '@bootstrap/create-app-context';
import { createFakeHttpClient } from '@dev/fakes/fake-http-client';
import { createFakeImageEncoder } from '@dev/fakes/fake-image-encoder';
import { createFakeShareReceiver } from '@dev/fakes/fake-share-receiver';
import { createFakeStore } from '@dev/fakes/fake-store';
import { createFakeSystemDialogs, createSystemDialogState } from '@dev/fakes/fake-system-dialogs';
import { createJavaScriptArchiver } from '@dev/fakes/javascript-archiver';
import { createMemoryFileSystem } from '@dev/fakes/memory-file-system';
import { createStorageFaults, injectFileFaults, injectSqlFaults } from '@dev/fakes/storage-faults';
import type { DeviceServices } from '@domain/device/device-services';
import { LOCKED_ENTITLEMENT } from '@domain/purchases/entitlement';
import { randomBytes, randomUUID } from 'node:crypto';
import { createSqlJsConnection, createSqlJsDatabase, selectRows } from './sql-js-connection';
import { unwrapResult } from './unwrap-result';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** A phone made of fakes, with real SQL. Its storage outlives each context and render, like a real one's. */
export async function createTestDevice({ databaseBytes }: { databaseBytes?: Uint8Array } = {}) {
  const sqlDatabase = await createSqlJsDatabase(databaseBytes);
  const files = new Map<string, Uint8Array>();
  const faults = createStorageFaults();
  const fileSystem = injectFileFaults(createMemoryFileSystem({ files }), faults);
  const dialogs = createSystemDialogState();
  const http = createFakeHttpClient();
  const store = createFakeStore();
  const shareReceiver = createFakeShareReceiver();

  const services: DeviceServices = {
    ...createFakeSystemDialogs(fileSystem, dialogs),
    openSqlConnection: async () => injectSqlFaults(createSqlJsConnection(sqlDatabase), faults),
    excludeDataFromCloudBackup: async () => undefined,
    fileSystem,
    imageEncoder: createFakeImageEncoder(fileSystem),
    archiver: createJavaScriptArchiver(fileSystem),
    httpClient: http,
    purchaseService: store,
    shareReceiver,
    random: {
      createUuid: () => randomUUID(),
      createBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    },
    appVersion: '1.0.0',
    regionCode: 'US',
  };

  function listFiles(directoryUri: string) {
    const uris = [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
    return uris.map((uri) => uri.slice(directoryUri.length)).sort();
  }

  return {
    services,
    sqlDatabase,
    files,
    faults,
    dialogs,
    http,
    store,
    shareReceiver,
    selectRows: (source: string) => selectRows(sqlDatabase, source),
    listDocumentFiles: () => listFiles(fileSystem.documentDirectoryUri),
    listCacheFiles: () => listFiles(fileSystem.cacheDirectoryUri),
    /** Each call is a new start of the app on the same storage. */
    openContext: async () => unwrapResult(await createAppContext(services)),
  };
}

export async function createTestContext({ isUnlocked = false } = {}) {
  const device = await createTestDevice();
  if (isUnlocked) {
    const { repositories } = await device.openContext();
    await repositories.entitlement.saveEntitlement({
      ...LOCKED_ENTITLEMENT,
      unlocked: true,
      purchaseToken: 'test-purchase-token',
      verifiedAt: '2026-01-01T00:00:00.000Z',
    });
  }
  return { device, context: await device.openContext() };
}
