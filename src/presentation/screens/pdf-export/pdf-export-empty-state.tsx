import { Button } from '@presentation/components/buttons/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { pdfStrings } from '@presentation/strings/pdf';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function PdfExportEmptyState(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState icon="print-outline" title={pdfStrings.emptyTitle} message={pdfStrings.emptyMessage}>
        <Button
          label={pdfStrings.goToLibrary}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
        />
      </EmptyState>
    </ScreenBody>
  );
}
