import type { DatabaseFailure } from '@domain/failure';
import { describeFailure } from '@presentation/strings/failures';
import { startupStrings } from '@presentation/strings/startup';
import type { ReactNode } from 'react';
import { FailureScreen } from './failure-screen';

interface DatabaseFailureScreenProps {
  failure: DatabaseFailure;
  onRetry: () => void;
}

export function DatabaseFailureScreen({ failure, onRetry }: DatabaseFailureScreenProps): ReactNode {
  const needsUpdate = failure.kind === 'databaseTooNew';
  return (
    <FailureScreen
      icon={needsUpdate ? 'arrow-up-circle-outline' : 'file-tray-full-outline'}
      title={startupStrings.databaseFailureTitles[failure.kind]}
      message={describeFailure(failure)}
      onRetry={needsUpdate ? undefined : onRetry}
    />
  );
}
