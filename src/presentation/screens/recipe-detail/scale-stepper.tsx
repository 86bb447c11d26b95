import { getNextTarget, getPreviousTarget, isScaled, type RecipeScale } from '@domain/recipes/recipe-scale';
import { Button } from '@presentation/components/buttons/button';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { Touchable } from '@presentation/components/buttons/touchable';
import { Icon } from '@presentation/components/media/icon';
import { IconTile } from '@presentation/components/media/icon-tile';
import { AppText } from '@presentation/components/text/app-text';
import { playSelectionHaptic } from '@presentation/haptics';
import { scaleStrings } from '@presentation/strings/recipe-detail';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScaleSheet } from './scale-sheet';

// With flexWrap instead of breakpoints, the buttons would move between two taps when Reset appears.
const SINGLE_ROW_MIN_WIDTH = 320;
const ICON_MIN_WIDTH = 385;

interface ScaleStepperProps {
  scale: RecipeScale;
  onChange: (scale: RecipeScale) => void;
}

export function ScaleStepper({ scale, onChange }: ScaleStepperProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const effectiveWidth = width / fontScale;
  const previousTarget = getPreviousTarget(scale);
  const nextTarget = getNextTarget(scale);
  const targetText = scaleStrings.formatTarget(scale);
  const baseText = scaleStrings.formatBase(scale);

  function changeTarget(target: number | null): void {
    if (target === null) return;
    const nextScale = { ...scale, target };
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(scaleStrings.formatTarget(nextScale));
    onChange(nextScale);
  }

  return (
    <View style={effectiveWidth >= SINGLE_ROW_MIN_WIDTH && styles.row}>
      <Touchable
        aria-label={`${targetText}, ${baseText}`}
        accessibilityHint={scaleStrings.sheetTitle}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.row, styles.value]}
      >
        {effectiveWidth >= ICON_MIN_WIDTH && (
          <IconTile name={scale.kind === 'servings' ? 'people-outline' : 'layers-outline'} />
        )}
        <View style={styles.shrinkable}>
          <View style={styles.row}>
            <AppText variant="bodyStrong" style={styles.shrinkable}>
              {targetText}
            </AppText>
            <Icon name="chevron-down" size={14} color="textSecondary" />
          </View>
          <AppText variant="caption" color="textSecondary">
            {baseText}
          </AppText>
        </View>
      </Touchable>
      <View style={[styles.row, styles.buttons]}>
        {isScaled(scale) && (
          <Button
            variant="text"
            isCompact
            label={scaleStrings.reset}
            onPress={() => changeTarget(scale.base)}
          />
        )}
        <IconButton
          variant="tonal"
          icon="remove"
          label={scaleStrings.decrease[scale.kind]}
          isDisabled={previousTarget === null}
          onPress={() => changeTarget(previousTarget)}
        />
        <IconButton
          variant="tonal"
          icon="add"
          label={scaleStrings.increase[scale.kind]}
          isDisabled={nextTarget === null}
          onPress={() => changeTarget(nextTarget)}
        />
      </View>
      {isSheetOpen && (
        <ScaleSheet scale={scale} onSelect={changeTarget} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.touchTarget, gap: 10 },
  shrinkable: { flexShrink: 1 },
  buttons: { justifyContent: 'flex-end', gap: SPACING.sm },
});
