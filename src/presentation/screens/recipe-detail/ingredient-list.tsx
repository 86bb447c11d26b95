import { joinSegments } from '@domain/ingredients/segments';
import type { FormattedIngredient } from '@domain/recipes/format-recipe';
import { Touchable } from '@presentation/components/buttons/touchable';
import { Section } from '@presentation/components/layout/section';
import { RowGroup } from '@presentation/components/lists/row-group';
import { SelectionMark } from '@presentation/components/lists/selection-mark';
import { FlagMarker } from '@presentation/components/recipes/flag-marker';
import { AppText } from '@presentation/components/text/app-text';
import { playSelectionHaptic } from '@presentation/haptics';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import { createThemedStyles } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

function IngredientRow({ ingredient }: { ingredient: FormattedIngredient }): ReactNode {
  const styles = useStyles();
  const [isChecked, setIsChecked] = useState(false);
  const text = joinSegments(ingredient.segments);
  const isFlagged = ingredient.kind === 'flagged';

  function toggleChecked(): void {
    playSelectionHaptic();
    setIsChecked(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={isFlagged ? `${text}, ${recipeDetailStrings.notUnderstood}` : text}
      onPress={toggleChecked}
      style={styles.row}
    >
      <SelectionMark isSelected={isChecked} />
      <View style={styles.line}>
        <AppText
          color={isChecked ? 'textSecondary' : 'textPrimary'}
          style={[styles.text, isChecked && styles.checked]}
        >
          {ingredient.segments.map((segment, index) =>
            segment.isAmount ? (
              <AppText key={index} variant="bodyStrong" color={isChecked ? 'textSecondary' : 'primary'}>
                {segment.text}
              </AppText>
            ) : (
              segment.text
            ),
          )}
        </AppText>
        {isFlagged && <FlagMarker />}
      </View>
    </Touchable>
  );
}

interface IngredientListProps {
  ingredients: FormattedIngredient[];
  isScaled: boolean;
}

export function IngredientList({ ingredients, isScaled }: IngredientListProps): ReactNode {
  const styles = useStyles();
  const ingredientCount = ingredients.filter(({ kind }) => kind !== 'heading').length;
  const hasFlaggedLine = ingredients.some(({ kind }) => kind === 'flagged');
  return (
    <Section label={recipeDetailStrings.ingredients} count={ingredientCount}>
      <RowGroup>
        {ingredients.map((ingredient) =>
          ingredient.kind === 'heading' ? (
            <AppText key={ingredient.id} role="heading" variant="calloutStrong" style={styles.heading}>
              {joinSegments(ingredient.segments)}
            </AppText>
          ) : (
            <IngredientRow key={ingredient.id} ingredient={ingredient} />
          ),
        )}
      </RowGroup>
      {isScaled && hasFlaggedLine && (
        <AppText variant="caption" color="textSecondary">
          {recipeDetailStrings.flaggedCaption}
        </AppText>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  // The marker moves below the text when both do not fit on one line.
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { maxWidth: '100%' },
  checked: { textDecorationLine: 'line-through' },
  heading: { paddingHorizontal: 14, paddingVertical: SPACING.sm, backgroundColor: colors.surfaceVariant },
}));
