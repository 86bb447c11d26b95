import type { NumberedLine } from '@domain/recipes/number-lines';
import { isScaled, type RecipeScale } from '@domain/recipes/recipe-scale';
import { Card } from '@presentation/components/layout/card';
import { Section } from '@presentation/components/layout/section';
import { StepNumber } from '@presentation/components/recipes/step-number';
import { AppText } from '@presentation/components/text/app-text';
import { recipeDetailStrings, scaleStrings } from '@presentation/strings/recipe-detail';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function StepList({ steps, scale }: { steps: NumberedLine[]; scale: RecipeScale }): ReactNode {
  const stepCount = steps.filter(({ itemNumber }) => itemNumber !== null).length;
  return (
    <Section label={recipeDetailStrings.steps} count={stepCount}>
      {isScaled(scale) && (
        <AppText variant="caption" color="textSecondary">
          {scaleStrings.formatStepsCaption(scale)}
        </AppText>
      )}
      {steps.map(({ text, itemNumber }, index) =>
        itemNumber === null ? (
          <AppText key={index} role="heading" variant="bodyStrong" style={index > 0 && styles.laterHeading}>
            {text}
          </AppText>
        ) : (
          <Card key={index} accessible style={styles.step}>
            <StepNumber value={itemNumber} />
            <AppText variant="step" style={styles.text}>
              {text}
            </AppText>
          </Card>
        ),
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  laterHeading: { marginTop: SPACING.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: 14 },
  text: { flex: 1, paddingTop: 1 },
});
