import { yieldToEventLoop } from '@application/long-operation';
import { createStorageFaults } from '@dev/fakes/storage-faults';
import type { CancellableResult } from '@domain/result';
import type { TestDevice } from '@tests/support/test-device';
import fc from 'fast-check';

/** `callIndex` counts the SQL statements, file writes and deletions of one operation. */
export type Fault =
  { kind: 'none' } | { kind: 'pageLimit' } | { kind: 'diskFull' | 'kill'; callIndex: number };

const KILLED = { status: 'killed' } as const;
const UNLIMITED_PAGE_COUNT = 2 ** 30;

export type Outcome = CancellableResult<unknown> | typeof KILLED;

export function createFaultArbitrary(maxCallCount: number): fc.Arbitrary<Fault> {
  const callIndex = fc.noBias(fc.nat(maxCallCount - 1));
  return fc.oneof(
    { weight: 9, arbitrary: fc.constant({ kind: 'none' }) },
    { weight: 2, arbitrary: fc.constant({ kind: 'pageLimit' }) },
    { weight: 5, arbitrary: fc.record({ kind: fc.constantFrom('diskFull', 'kill'), callIndex }) },
  );
}

/** Returns a promise that resolves only if the fault kills the process. */
function injectFault({ faults, sqlDatabase }: TestDevice, fault: Fault) {
  // SQLite raises the limit to the current page count, and VACUUM leaves no free page.
  if (fault.kind === 'pageLimit') sqlDatabase.exec('VACUUM; PRAGMA max_page_count = 1');

  return new Promise<typeof KILLED>((resolve) => {
    let callCount = 0;
    faults.beforeOperation = async () => {
      if (!('callIndex' in fault) || callCount++ < fault.callIndex) return;
      if (fault.kind === 'diskFull') {
        Object.assign(faults, { isFileSystemFull: true, isDatabaseFull: true });
      } else {
        resolve(KILLED);
        // The call never returns, so no catch or finally block of the operation runs.
        await new Promise(() => undefined);
      }
    };
  });
}

/** Runs `operation` under `fault`. The storage works again afterwards. */
export async function runWithFault(
  device: TestDevice,
  fault: Fault,
  operation: () => Promise<CancellableResult<unknown>>,
): Promise<Outcome> {
  const outcome = await Promise.race([injectFault(device, fault), operation()]);
  // Concurrent calls of the killed process must block too before the fault is removed.
  if (outcome === KILLED) await yieldToEventLoop();
  Object.assign(device.faults, createStorageFaults());
  device.sqlDatabase.exec(`PRAGMA max_page_count = ${UNLIMITED_PAGE_COUNT}`);
  return outcome;
}
