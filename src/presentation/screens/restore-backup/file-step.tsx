import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { describeFailure } from '@presentation/strings/failures';
import { restoreStrings } from '@presentation/strings/restore';
import type { ReactNode } from 'react';
import type { Restore } from './use-restore';

export function FileStep({ restore }: { restore: Restore }): ReactNode {
  return (
    <ScreenBody
      footer={
        <Button icon="folder-open-outline" label={restoreStrings.pickFile} onPress={restore.pickFile} />
      }
    >
      {restore.failure !== null && <Banner tone="error" message={describeFailure(restore.failure)} />}
      <EmptyState icon="time-outline" title={restoreStrings.pickTitle} message={restoreStrings.pickMessage} />
    </ScreenBody>
  );
}
