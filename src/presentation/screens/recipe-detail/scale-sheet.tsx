import { parseServingsText } from '@domain/drafts/parse-servings-text';
import { PRESET_SCALE_FACTORS, type RecipeScale } from '@domain/recipes/recipe-scale';
import { Button } from '@presentation/components/buttons/button';
import { PressableCard } from '@presentation/components/buttons/pressable-card';
import { TextField } from '@presentation/components/inputs/text-field';
import { Sheet } from '@presentation/components/sheets/sheet';
import { AppText } from '@presentation/components/text/app-text';
import { formatServings } from '@presentation/strings/common';
import { scaleStrings } from '@presentation/strings/recipe-detail';
import { SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface TargetInputProps {
  scale: RecipeScale;
  onSelect: (target: number) => void;
}

function PresetCard({ factor, scale, onSelect }: TargetInputProps & { factor: number }): ReactNode {
  const target = scale.base * factor;
  const isSelected = target === scale.target;
  const title = scaleStrings.formatMultiplier(factor);
  const caption = scale.kind === 'servings' ? formatServings(target) : null;
  return (
    <View style={styles.presetCell}>
      <PressableCard
        aria-label={caption === null ? title : `${title}, ${caption}`}
        accessibilityState={{ selected: isSelected }}
        isHighlighted={isSelected}
        onPress={() => onSelect(target)}
        style={styles.preset}
      >
        <AppText variant="stateTitle" color="primary">
          {title}
        </AppText>
        {caption !== null && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </PressableCard>
    </View>
  );
}

function TargetField({ scale, onSelect }: TargetInputProps): ReactNode {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsInvalid(false);
  }

  function submitText(): void {
    const target = parseServingsText(text);
    if (target === null) setIsInvalid(true);
    else onSelect(target);
  }

  return (
    <TextField
      label={scaleStrings.fieldLabel[scale.kind]}
      placeholder={scaleStrings.fieldPlaceholder}
      value={text}
      errorMessage={isInvalid ? scaleStrings.invalidTarget : null}
      inputMode="decimal"
      submitBehavior="submit"
      onChangeText={changeText}
      onSubmitEditing={submitText}
      trailing={<Button variant="tonal" isCompact label={scaleStrings.apply} onPress={submitText} />}
    />
  );
}

interface ScaleSheetProps extends TargetInputProps {
  onClose: () => void;
}

export function ScaleSheet({ scale, onSelect, onClose }: ScaleSheetProps): ReactNode {
  function selectTarget(target: number): void {
    onClose();
    onSelect(target);
  }

  return (
    <Sheet title={scaleStrings.sheetTitle} onClose={onClose}>
      <View style={styles.presets}>
        {PRESET_SCALE_FACTORS.map((factor) => (
          <PresetCard key={factor} factor={factor} scale={scale} onSelect={selectTarget} />
        ))}
      </View>
      <TargetField scale={scale} onSelect={selectTarget} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  presetCell: { flexGrow: 1, minWidth: '30%' },
  preset: { alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.lg },
});
