import { Section } from '@presentation/components/layout/section';
import { RowGroup } from '@presentation/components/lists/row-group';
import { Icon } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { webImportStrings } from '@presentation/strings/import';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const MARKER_SIZE = 26;

export function UrlInstructions(): ReactNode {
  const styles = useStyles();
  return (
    <Section label={webImportStrings.instructionsLabel}>
      <RowGroup>
        <View style={styles.block}>
          {webImportStrings.instructions.map((instruction, index) => (
            <View key={instruction} accessible style={styles.row}>
              <View style={[styles.marker, styles.disc]}>
                <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </AppText>
              </View>
              <AppText variant="callout" style={styles.text}>
                {instruction}
              </AppText>
            </View>
          ))}
        </View>
        <View style={[styles.block, styles.row]}>
          <View style={styles.marker}>
            <Icon name="share-outline" size={20} color="primary" />
          </View>
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {webImportStrings.shareTip}
          </AppText>
        </View>
      </RowGroup>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  marker: { width: MARKER_SIZE, minHeight: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: RADII.pill, backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
}));
