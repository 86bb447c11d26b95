import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SelectionMark } from '../lists/selection-mark';

/** A SelectionMark on a disc, in the top trailing corner of its parent. */
export function PhotoSelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <SelectionMark isSelected={isSelected} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
