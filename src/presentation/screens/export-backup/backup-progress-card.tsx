import type { BackupProgress } from '@application/backup/backup-progress';
import { ProgressCard } from '@presentation/components/feedback/progress-card';
import type { IconName } from '@presentation/components/media/icon';
import { LeaveGuard } from '@presentation/components/sheets/leave-guard';
import type { LongOperation } from '@presentation/hooks/use-long-operation';
import { backupStrings } from '@presentation/strings/backup';
import type { ReactNode } from 'react';

interface BackupProgressCardProps {
  icon: IconName;
  strings: { title: string; stopTitle: string; stopMessage: string };
  operation: LongOperation<BackupProgress>;
}

export function BackupProgressCard({ icon, strings, operation }: BackupProgressCardProps): ReactNode {
  const fraction = operation.progress?.fraction ?? 0;
  // At 1, only the commit and the cleanup remain, and those always run to their end.
  const isCancellable = fraction < 1;
  return (
    <>
      <ProgressCard
        icon={icon}
        title={strings.title}
        detail={backupStrings.formatProgress(operation.progress)}
        fraction={fraction}
        onCancel={isCancellable ? operation.cancelOperation : undefined}
      />
      {isCancellable && (
        <LeaveGuard
          title={strings.stopTitle}
          message={strings.stopMessage}
          confirmLabel={backupStrings.stopAndLeave}
          onLeave={operation.cancelOperation}
        />
      )}
    </>
  );
}
