import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { pdfStrings } from '@presentation/strings/pdf';
import type { ReactNode } from 'react';
import { PdfExportBody } from './pdf-export-body';

export function PdfExportScreen({ route }: RootScreenProps<'PdfExport'>): ReactNode {
  return (
    <Screen>
      <BarHeader title={pdfStrings.title} />
      <PdfExportBody initialCookbookId={route.params?.cookbookId ?? null} />
    </Screen>
  );
}
