import { Button } from '@presentation/components/buttons/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import type { IconName } from '@presentation/components/media/icon';
import { commonStrings } from '@presentation/strings/common';
import type { ReactNode } from 'react';

interface FailureScreenProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry?: () => void;
}

/** Takes the place of the whole app when it cannot run. */
export function FailureScreen({ onRetry, ...content }: FailureScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState tone="warning" {...content}>
          {onRetry && <Button label={commonStrings.tryAgain} onPress={onRetry} />}
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
