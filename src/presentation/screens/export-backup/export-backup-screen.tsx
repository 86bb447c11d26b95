import { isCollectionEmpty } from '@domain/backup/collection';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { useCollectionCounts } from '@presentation/hooks/use-collection-counts';
import { exportStrings } from '@presentation/strings/export';
import type { ReactNode } from 'react';
import { BackupSection } from './backup-section';
import { ExportSection } from './export-section';

export function ExportBackupScreen(): ReactNode {
  const counts = useCollectionCounts();
  const isEmpty = counts !== undefined && isCollectionEmpty(counts);
  return (
    <Screen>
      <BarHeader title={exportStrings.title} />
      <ScreenBody>
        <BackupSection isEmpty={isEmpty} />
        <ExportSection isEmpty={isEmpty} />
      </ScreenBody>
    </Screen>
  );
}
