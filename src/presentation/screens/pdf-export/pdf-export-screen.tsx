import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import type { ReactNode } from 'react';

export function PdfExportScreen(): ReactNode {
  return (
    <Screen>
      <BarHeader title="PdfExport" />
    </Screen>
  );
}
