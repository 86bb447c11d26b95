import type { BackupProgress } from '@application/backup/backup-progress';
import { pickBackup, type PickedBackup } from '@application/backup/pick-backup';
import { restoreBackup, type RestoreMode } from '@application/backup/restore-backup';
import { stageBackup, type StagedBackup } from '@application/backup/stage-backup';
import { deleteTemporaryDirectory } from '@application/storage/temporary-files';
import type { MergeReport } from '@domain/backup/plan-merge';
import type { Failure } from '@domain/failure';
import type { CancellableResult } from '@domain/result';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useLongOperation, type LongOperation } from '@presentation/hooks/use-long-operation';
import { useEffect, useState } from 'react';

type RestoreState =
  | { status: 'idle' }
  | { status: 'picked'; backup: PickedBackup }
  | { status: 'staged'; backup: StagedBackup }
  | { status: 'restored'; report: MergeReport };

export interface Restore {
  state: RestoreState;
  /** The failure of the last action. */
  failure: Failure | null;
  operation: LongOperation<BackupProgress>;
  clearFailure: () => void;
  pickFile: () => Promise<void>;
  openBackup: (backup: PickedBackup, passphrase: string) => Promise<void>;
  applyBackup: (backup: StagedBackup, mode: RestoreMode) => Promise<void>;
}

export function useRestore(): Restore {
  const context = useAppContext();
  const operation = useLongOperation<BackupProgress>();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });
  const [failure, setFailure] = useState<Failure | null>(null);
  const directoryUri = 'backup' in state ? state.backup.directoryUri : null;

  // Each step's files are deleted when the user moves on to the next step or leaves the screen.
  useEffect(() => {
    if (directoryUri === null) return undefined;
    return () => void deleteTemporaryDirectory(context, directoryUri);
  }, [context, directoryUri]);

  async function advanceState<Value>(
    pendingResult: Promise<CancellableResult<Value>>,
    createState: (value: Value) => RestoreState,
  ): Promise<void> {
    setFailure(null);
    const result = await pendingResult;
    if (result.status === 'failed') setFailure(result.failure);
    if (result.status === 'ok') setState(createState(result.value));
  }

  async function pickFile(): Promise<void> {
    const result = await pickBackup(context);
    if (result.status === 'cancelled') return;
    setFailure(result.status === 'failed' ? result.failure : null);
    // A failure must not appear beside the previous file, which is not its cause.
    setState(result.status === 'ok' ? { status: 'picked', backup: result.value } : { status: 'idle' });
  }

  return {
    state,
    failure,
    operation,
    clearFailure: () => setFailure(null),
    pickFile,
    openBackup: (pickedBackup, passphrase) =>
      advanceState(
        operation.startOperation((options) => stageBackup(context, pickedBackup, passphrase, options)),
        (backup) => ({ status: 'staged', backup }),
      ),
    applyBackup: (backup, mode) =>
      advanceState(
        operation.startOperation((options) => restoreBackup(context, backup, mode, options)),
        (report) => ({ status: 'restored', report }),
      ),
  };
}
