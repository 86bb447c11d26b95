import { Touchable } from '@presentation/components/buttons/touchable';
import { SelectionMark } from '@presentation/components/lists/selection-mark';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export const COVER_OPTION_PADDING = SPACING.xs;

interface CoverPhotoOptionProps {
  fileUri: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CoverPhotoOption({ fileUri, label, isSelected, onPress }: CoverPhotoOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.cell}
    >
      <Thumbnail fileUri={fileUri} style={styles.photo} />
      {isSelected && (
        <View style={styles.mark}>
          <SelectionMark isSelected />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { padding: COVER_OPTION_PADDING },
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADII.control },
  mark: {
    position: 'absolute',
    top: 10,
    end: 10,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
