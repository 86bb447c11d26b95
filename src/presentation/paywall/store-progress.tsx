import { Button } from '@presentation/components/buttons/button';
import { AppText } from '@presentation/components/text/app-text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { commonStrings } from '@presentation/strings/common';
import { createThemedStyles, useColors } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

/** Has the size of the Button that it replaces, so the sheet keeps its height. */
export function StoreProgress({ label, onCancel }: { label: string; onCancel: () => void }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden size="small" color={colors.primary} />
      <AppText variant="callout" style={styles.label}>
        {label}
      </AppText>
      <Button variant="text" isCompact label={commonStrings.cancel} onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
  label: { flex: 1, paddingVertical: SPACING.sm },
}));
