import { ProgressCard } from '@presentation/components/feedback/progress-card';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { collectionImportStrings as strings } from '@presentation/strings/collection-import';
import type { ReactNode } from 'react';
import { LeaveGuard } from '@presentation/components/sheets/leave-guard';
import { ChooseStep } from './choose-step';
import { PreviewStep } from './preview-step';
import { ReportStep } from './report-step';
import { useCollectionImport } from './use-collection-import';

export function CollectionImportScreen(): ReactNode {
  const { state, scanOperation, importOperation, chooseFile, importJob } = useCollectionImport();

  function renderScanProgress(): ReactNode {
    if (!scanOperation.isRunning) return null;
    return (
      <ProgressCard
        icon="document-text-outline"
        title={strings.scanningTitle}
        detail={strings.formatScanDetail(scanOperation.progress?.recipeCount ?? 0)}
        fraction={scanOperation.progress?.fraction ?? 0}
        onCancel={scanOperation.cancelOperation}
      />
    );
  }

  function renderImportProgress(pendingCount: number): ReactNode {
    if (!importOperation.isRunning) return null;
    const { completedCount, totalCount } = importOperation.progress ?? {
      completedCount: 0,
      totalCount: pendingCount,
    };
    return (
      <ProgressCard
        icon="download-outline"
        title={strings.importingTitle}
        detail={strings.formatImportDetail(Math.min(completedCount + 1, totalCount), totalCount)}
        fraction={completedCount / Math.max(totalCount, 1)}
        onCancel={importOperation.cancelOperation}
      />
    );
  }

  return (
    <Screen>
      <BarHeader title={strings.title} />
      {state.step === 'choose' && (
        <ChooseStep failure={state.failure} progress={renderScanProgress()} onChooseFile={chooseFile} />
      )}
      {state.step === 'preview' && (
        <PreviewStep
          job={state.job}
          progress={renderImportProgress(state.job.pending.length)}
          onImport={() => importJob(state.job)}
          onChooseFile={chooseFile}
        />
      )}
      {state.step === 'report' && (
        <ReportStep
          outcome={state}
          progress={renderImportProgress(state.job.pending.length)}
          onResume={() => importJob(state.job)}
          onChooseFile={chooseFile}
        />
      )}
      {importOperation.isRunning && (
        <LeaveGuard
          title={strings.leaveTitle}
          message={strings.leaveMessage}
          confirmLabel={strings.leaveConfirm}
          onLeave={importOperation.cancelOperation}
        />
      )}
    </Screen>
  );
}
