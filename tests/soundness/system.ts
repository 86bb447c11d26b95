import { runStartupMaintenance } from '@application/run-startup-maintenance';
import { createTestContext } from '@tests/support/test-device';

/** SQLite's minimum, so that short writes can reach max_page_count. */
export const PAGE_BYTE_COUNT = 512;

export type System = Awaited<ReturnType<typeof createTestContext>>;

/** Ends the process without any clean-up, and starts the app again on the same storage. */
export async function restartSystem(system: System) {
  // The state of a new connection. The savepoint makes ROLLBACK valid when no transaction is open.
  system.device.sqlDatabase.exec('SAVEPOINT restart; ROLLBACK; PRAGMA foreign_keys = OFF');
  system.context = await system.device.openContext();
  await runStartupMaintenance(system.context);
}

export async function createSystem(): Promise<System> {
  const system = await createTestContext({ isUnlocked: true });
  const { services, faults, sqlDatabase } = system.device;
  const { fileSystem } = services;

  sqlDatabase.exec(`PRAGMA page_size = ${PAGE_BYTE_COUNT}; VACUUM`);

  // Counted ids make a seed repeatable, and a constant salt lets every backup share one derived key.
  let idCount = 0;
  services.random = {
    createUuid: () => `id-${++idCount}`,
    createBytes: (byteCount) => new Uint8Array(byteCount),
  };

  services.deleteModuleCaches = async () => {
    await fileSystem.deleteDirectory(`${fileSystem.cacheDirectoryUri}Camera/`);
    await fileSystem.deleteDirectory(`${fileSystem.cacheDirectoryUri}ImageManipulator/`);
  };

  // A deletion succeeds on a full disk, but the process can be killed before it.
  for (const methodName of ['deleteFile', 'deleteDirectory'] as const) {
    const deleteEntry = fileSystem[methodName];
    fileSystem[methodName] = async (uri) => {
      await faults.beforeOperation?.('fileWrite');
      await deleteEntry(uri);
    };
  }

  await restartSystem(system);
  return system;
}
