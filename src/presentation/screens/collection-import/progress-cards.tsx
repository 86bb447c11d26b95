import type { ScanProgress } from '@application/collection-import/scan-collection';
import type { CountProgress } from '@application/long-operation';
import { ProgressCard } from '@presentation/components/feedback/progress-card';
import { LeaveGuard } from '@presentation/components/sheets/leave-guard';
import type { LongOperation } from '@presentation/hooks/use-long-operation';
import { formatRecipeProgress } from '@presentation/strings/backup';
import { collectionImportStrings as strings } from '@presentation/strings/collection-import';
import type { ReactNode } from 'react';

export function ScanProgressCard({ operation }: { operation: LongOperation<ScanProgress> }): ReactNode {
  return (
    <ProgressCard
      icon="document-text-outline"
      title={strings.scanningTitle}
      detail={strings.formatScanDetail(operation.progress?.recipeCount ?? 0)}
      fraction={operation.progress?.fraction ?? 0}
      onCancel={operation.cancelOperation}
    />
  );
}

interface ImportProgressCardProps {
  operation: LongOperation<CountProgress>;
  /** The total until `operation` first reports. */
  pendingCount: number;
}

export function ImportProgressCard({ operation, pendingCount }: ImportProgressCardProps): ReactNode {
  const { completedCount = 0, totalCount = pendingCount } = operation.progress ?? {};
  return (
    <>
      <ProgressCard
        icon="download-outline"
        title={strings.importingTitle}
        detail={formatRecipeProgress({
          completedCount: Math.min(completedCount + 1, totalCount),
          totalCount,
        })}
        fraction={completedCount / Math.max(totalCount, 1)}
        onCancel={operation.cancelOperation}
      />
      <LeaveGuard
        title={strings.leaveTitle}
        message={strings.leaveMessage}
        confirmLabel={strings.leaveConfirm}
        onLeave={operation.cancelOperation}
      />
    </>
  );
}
