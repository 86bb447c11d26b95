import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepNumber } from '../recipes/step-number';
import { AppText } from '../text/app-text';
import { RowGroup } from './row-group';

/** A card of numbered instructions. */
export function InstructionList({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <StepNumber value={index + 1} />
          <AppText variant="callout" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: 14 },
  text: { flex: 1, alignSelf: 'center' },
});
