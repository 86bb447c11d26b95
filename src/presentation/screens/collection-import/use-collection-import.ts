import { importCollection, type ImportOutcome } from '@application/collection-import/import-collection';
import type { ImportJob } from '@application/collection-import/import-job';
import { scanCollection, type ScanProgress } from '@application/collection-import/scan-collection';
import type { CountProgress } from '@application/long-operation';
import { attemptWrite } from '@application/storage/attempt-write';
import { deleteTemporaryDirectory } from '@application/storage/temporary-files';
import type { Failure } from '@domain/failure';
import { playSuccessHaptic } from '@presentation/haptics';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useLongOperation, type LongOperation } from '@presentation/hooks/use-long-operation';
import { useEffect, useState } from 'react';

type ImportState =
  | { step: 'choose'; failure: Failure | null }
  | { step: 'preview'; job: ImportJob }
  | ({ step: 'report' } & ImportOutcome);

interface CollectionImport {
  state: ImportState;
  scanOperation: LongOperation<ScanProgress>;
  importOperation: LongOperation<CountProgress>;
  chooseFile: () => Promise<void>;
  importJob: (job: ImportJob) => Promise<void>;
}

export function useCollectionImport(): CollectionImport {
  const context = useAppContext();
  const scanOperation = useLongOperation<ScanProgress>();
  const importOperation = useLongOperation<CountProgress>();
  const [state, setState] = useState<ImportState>({ step: 'choose', failure: null });

  // The staged photos last as long as their job is on screen, so that a stopped import can resume.
  const directoryUri = state.step === 'choose' ? null : state.job.directoryUri;
  useEffect(() => {
    if (directoryUri === null) return undefined;
    return () => void deleteTemporaryDirectory(context, directoryUri);
  }, [context, directoryUri]);

  async function chooseFile(): Promise<void> {
    const picked = await attemptWrite(context, () => context.documentPicker.pickDocument());
    if (picked.status === 'failed') {
      setState({ step: 'choose', failure: picked.failure });
      return;
    }
    const document = picked.value;
    if (document === null) return;

    setState({ step: 'choose', failure: null });
    const result = await scanOperation.startOperation((options) =>
      scanCollection(context, document, options),
    );
    if (result.status === 'ok') setState({ step: 'preview', job: result.value });
    if (result.status === 'failed') setState({ step: 'choose', failure: result.failure });
  }

  async function importJob(job: ImportJob): Promise<void> {
    await importOperation.startOperation(async (options) => {
      const outcome = await importCollection(context, job, options);
      if (outcome.job.pending.length === 0 && outcome.job.added.length > 0) playSuccessHaptic();
      setState({ step: 'report', ...outcome });
    });
  }

  return { state, scanOperation, importOperation, chooseFile, importJob };
}
