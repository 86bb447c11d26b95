import { OpenLibraryButton } from '@presentation/components/buttons/open-library-button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { pdfStrings } from '@presentation/strings/pdf';
import type { ReactNode } from 'react';

export function PdfExportEmptyState(): ReactNode {
  return (
    <ScreenBody>
      <EmptyState icon="print-outline" title={pdfStrings.emptyTitle} message={pdfStrings.emptyMessage}>
        <OpenLibraryButton />
      </EmptyState>
    </ScreenBody>
  );
}
