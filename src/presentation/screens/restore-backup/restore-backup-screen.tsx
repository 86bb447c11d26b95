import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { useCollectionCounts } from '@presentation/hooks/use-collection-counts';
import { restoreStrings } from '@presentation/strings/restore';
import type { ReactNode } from 'react';
import { FileStep } from './file-step';
import { PassphraseStep } from './passphrase-step';
import { ReportStep } from './report-step';
import { SummaryStep } from './summary-step';
import { useRestore } from './use-restore';

export function RestoreBackupScreen(): ReactNode {
  const restore = useRestore();
  const localCounts = useCollectionCounts();
  const { state } = restore;
  return (
    <Screen>
      <BarHeader title={restoreStrings.title} />
      {state.status === 'idle' && <FileStep restore={restore} />}
      {state.status === 'picked' && <PassphraseStep restore={restore} backup={state.backup} />}
      {state.status === 'staged' && localCounts !== undefined && (
        <SummaryStep restore={restore} backup={state.backup} localCounts={localCounts} />
      )}
      {state.status === 'restored' && <ReportStep report={state.report} />}
    </Screen>
  );
}
