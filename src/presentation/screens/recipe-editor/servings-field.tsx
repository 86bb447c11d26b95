import { updateDraft } from '@application/drafts/update-draft';
import { stepServingsText } from '@domain/drafts/step-servings-text';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { AppTextInput } from '@presentation/components/inputs/app-text-input';
import { FieldError } from '@presentation/components/inputs/field-error';
import { Icon } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { playSelectionHaptic } from '@presentation/haptics';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { editorStrings } from '@presentation/strings/editor';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { MAX_FONT_SCALE } from '@presentation/theme/typography';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDraftState } from './editor-context';
import { FieldAnchor, useHasFieldError } from './field-anchor';

const DIGITS_WIDTH = 36;

export function ServingsField(): ReactNode {
  const styles = useStyles();
  const context = useAppContext();
  const servingsText = useDraftState(({ draft }) => draft.servingsText);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = useHasFieldError('servingsText', !isFocused);
  const { fontScale } = useWindowDimensions();
  const width = SPACING.xl + DIGITS_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  function stepServings(direction: 1 | -1): void {
    playSelectionHaptic();
    updateDraft(context, { servingsText: stepServingsText(servingsText, direction) });
  }

  return (
    <FieldAnchor field="servingsText" style={styles.field}>
      <View style={styles.row}>
        <Icon name="people-outline" color="primary" />
        <AppText>{editorStrings.servings}</AppText>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            variant="tonal"
            diameter={36}
            label={editorStrings.decreaseServings}
            isDisabled={stepServingsText(servingsText, -1) === servingsText}
            onPress={() => stepServings(-1)}
          />
          <AppTextInput
            aria-label={editorStrings.servings}
            placeholder={isFocused ? '' : editorStrings.servingsPlaceholder}
            variant="bodyStrong"
            value={servingsText}
            onChangeText={(text) => updateDraft(context, { servingsText: text })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            inputMode="decimal"
            enterKeyHint="done"
            style={[styles.input, { width }, isFocused && styles.focused, hasError && styles.invalid]}
          />
          <IconButton
            icon="add"
            variant="tonal"
            diameter={36}
            label={editorStrings.increaseServings}
            isDisabled={stepServingsText(servingsText, 1) === servingsText}
            onPress={() => stepServings(1)}
          />
        </View>
      </View>
      {hasError && <FieldError message={editorStrings.servingsInvalid} />}
    </FieldAnchor>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs, paddingStart: 14, paddingEnd: 10, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  stepper: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
  input: {
    minHeight: SIZES.touchTarget,
    textAlign: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.control,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  invalid: { borderColor: colors.error },
}));
