import { UNIT_SYSTEMS } from '@domain/ingredients/unit-system';
import { SegmentedControl } from '@presentation/components/inputs/segmented-control';
import { Card } from '@presentation/components/layout/card';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { scaleStrings } from '@presentation/strings/recipe-detail';
import { unitSystemLabels } from '@presentation/strings/units';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScaleStepper } from './scale-stepper';
import type { RecipeFormat } from './use-recipe-format';

interface FormatCardProps {
  format: RecipeFormat;
  /** False for a recipe with steps alone, whose temperatures still convert. */
  isScalable: boolean;
}

export function FormatCard({ format, isScalable }: FormatCardProps): ReactNode {
  const { isUnlocked } = useEntitlementGate();
  return (
    <Card style={styles.card}>
      {isScalable && <ScaleStepper scale={format.scale} onChange={format.setScale} />}
      <SegmentedControl
        label={scaleStrings.units}
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: unitSystemLabels[value],
          isLocked: !isUnlocked && value !== 'original',
        }))}
        selectedValue={format.unitSystem}
        onSelect={format.selectUnitSystem}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
});
