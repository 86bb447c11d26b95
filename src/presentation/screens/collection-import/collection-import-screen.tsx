import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { collectionImportStrings as strings } from '@presentation/strings/collection-import';
import type { ReactNode } from 'react';
import { ChooseStep } from './choose-step';
import { PreviewStep } from './preview-step';
import { ImportProgressCard, ScanProgressCard } from './progress-cards';
import { ReportStep } from './report-step';
import { useCollectionImport } from './use-collection-import';

function CurrentStep(): ReactNode {
  const { state, scanOperation, importOperation, chooseFile, importJob } = useCollectionImport();

  if (state.step === 'choose') {
    const progress = scanOperation.isRunning ? <ScanProgressCard operation={scanOperation} /> : null;
    return <ChooseStep failure={state.failure} progress={progress} onChooseFile={chooseFile} />;
  }
  const { job } = state;
  const progress = importOperation.isRunning ? (
    <ImportProgressCard operation={importOperation} pendingCount={job.pending.length} />
  ) : null;
  const startImport = (): Promise<void> => importJob(job);
  return state.step === 'preview' ? (
    <PreviewStep job={job} progress={progress} onImport={startImport} onChooseFile={chooseFile} />
  ) : (
    <ReportStep outcome={state} progress={progress} onResume={startImport} onChooseFile={chooseFile} />
  );
}

export function CollectionImportScreen(): ReactNode {
  return (
    <Screen>
      <BarHeader title={strings.title} />
      <CurrentStep />
    </Screen>
  );
}
