import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { describeFailure } from '@presentation/strings/failures';
import { pdfStrings } from '@presentation/strings/pdf';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PdfExport } from './use-pdf-export';

interface PdfExportFooterProps {
  pdfExport: PdfExport;
  isDisabled: boolean;
}

export function PdfExportFooter({ pdfExport, isDisabled }: PdfExportFooterProps): ReactNode {
  const { result, startExport } = pdfExport;
  const missingPhotoCount = result?.status === 'ok' ? result.value.missingPhotoCount : 0;
  return (
    <>
      {result?.status === 'failed' && <Banner tone="error" message={describeFailure(result.failure)} />}
      {missingPhotoCount > 0 && (
        <Banner icon="image-outline" message={pdfStrings.formatMissingPhotos(missingPhotoCount)} />
      )}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon="print-outline"
          label={pdfStrings.print}
          isDisabled={isDisabled}
          onPress={() => startExport('printDialog')}
          style={styles.button}
        />
        <Button
          icon="share-outline"
          label={pdfStrings.share}
          isDisabled={isDisabled}
          onPress={() => startExport('shareSheet')}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
