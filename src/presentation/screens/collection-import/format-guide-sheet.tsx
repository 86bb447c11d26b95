import type { CollectionFormat } from '@domain/collection-import/collection-item';
import { Button } from '@presentation/components/buttons/button';
import { RowGroup } from '@presentation/components/lists/row-group';
import { Sheet } from '@presentation/components/sheets/sheet';
import { AppText } from '@presentation/components/text/app-text';
import { formatGuides, collectionImportStrings as strings } from '@presentation/strings/collection-import';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface FormatGuideSheetProps {
  format: CollectionFormat;
  onChooseFile: () => Promise<void>;
  onClose: () => void;
}

export function FormatGuideSheet({ format, onChooseFile, onClose }: FormatGuideSheetProps): ReactNode {
  const styles = useStyles();
  const { guideTitle, steps } = formatGuides[format];
  return (
    <Sheet title={guideTitle} onClose={onClose}>
      <RowGroup>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.badge}>
              <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.4}>
                {index + 1}
              </AppText>
            </View>
            <AppText variant="callout" style={styles.text}>
              {step}
            </AppText>
          </View>
        ))}
      </RowGroup>
      <Button label={strings.chooseFile} onPress={onChooseFile} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, alignSelf: 'center' },
}));
