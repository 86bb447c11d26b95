import { playSelectionHaptic } from '@presentation/haptics';
import { commonStrings } from '@presentation/strings/common';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '../buttons/touchable';
import { Icon } from '../media/icon';
import { AppText } from '../text/app-text';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; isLocked?: boolean }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // In large text a short label cedes its third of the track to the longer ones.
  const minWidth = `${33 / Math.max(1, fontScale)}%` as const;

  function selectValue(value: Value): void {
    playSelectionHaptic();
    onSelect(value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            accessibilityHint={option.isLocked ? commonStrings.lockedHint : undefined}
            onPress={() => selectValue(option.value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.isLocked && <Icon name="lock-closed" size={13} color={color} />}
              <AppText variant="calloutStrong" color={color}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flexGrow: 1, minHeight: SIZES.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - SEGMENT_INSET,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
