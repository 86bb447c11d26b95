import type { FormattedRecipe } from '@domain/recipes/format-recipe';
import { isScaled } from '@domain/recipes/recipe-scale';
import { Card } from '@presentation/components/layout/card';
import { Section } from '@presentation/components/layout/section';
import { RowGroup } from '@presentation/components/lists/row-group';
import { AppText } from '@presentation/components/text/app-text';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddToCookbookRow } from '../cookbooks/add-to-cookbook-row';
import { AddToMealPlanRow } from '../meal-plan/add-to-meal-plan-row';
import { ContentPanel } from './content-panel';
import { EditPrompt } from './edit-prompt';
import { FormatCard } from './format-card';
import { IngredientList } from './ingredient-list';
import { RecipeTags } from './recipe-tags';
import { SourcePhotos } from './source-photos';
import { SourceRow } from './source-row';
import { StepList } from './step-list';
import type { RecipeFormat } from './use-recipe-format';

const LONG_TITLE_LENGTH = 70;

/** The title is already large; past this it would break inside a word. */
const TITLE_MAX_FONT_SCALE = 1.6;

interface RecipeBodyProps {
  recipe: FormattedRecipe;
  format: RecipeFormat;
  canFitTwoColumns: boolean;
  onEdit: () => void;
}

export function RecipeBody({ recipe, format, canFitTwoColumns, onEdit }: RecipeBodyProps): ReactNode {
  const sourcePhotos = recipe.photos.filter((photo) => photo.isSource);
  const notes = recipe.notes.trim();
  const hasIngredients = recipe.ingredients.length > 0;
  const hasSteps = recipe.steps.length > 0;
  const hasTwoColumns = canFitTwoColumns && hasIngredients && hasSteps;
  const columnStyle = [styles.sections, hasTwoColumns && styles.column];

  return (
    <ContentPanel isWide={hasTwoColumns}>
      <View style={styles.titleBlock}>
        <AppText
          role="heading"
          variant={recipe.title.length > LONG_TITLE_LENGTH ? 'stateTitle' : 'recipeTitle'}
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        >
          {recipe.title}
        </AppText>
        <RecipeTags tags={recipe.tags} />
      </View>
      <View style={[styles.sections, hasTwoColumns && styles.columns]}>
        <View style={columnStyle}>
          {hasIngredients || hasSteps ? (
            <FormatCard format={format} isScalable={hasIngredients} />
          ) : (
            <EditPrompt hasSourcePhoto={sourcePhotos.length > 0} hasNotes={notes !== ''} onEdit={onEdit} />
          )}
          {hasIngredients && (
            <IngredientList ingredients={recipe.ingredients} isScaled={isScaled(format.scale)} />
          )}
        </View>
        <View style={columnStyle}>
          {hasSteps && <StepList steps={recipe.steps} scale={format.scale} />}
          {notes !== '' && (
            <Section label={recipeDetailStrings.notes}>
              <Card isPadded>
                <AppText variant="step" selectable>
                  {notes}
                </AppText>
              </Card>
            </Section>
          )}
          {sourcePhotos.length > 0 && <SourcePhotos photos={sourcePhotos} />}
          <RowGroup>
            <AddToCookbookRow recipeId={recipe.id} />
            <AddToMealPlanRow recipeId={recipe.id} />
            {recipe.sourceUrl !== null && <SourceRow sourceUrl={recipe.sourceUrl} />}
          </RowGroup>
        </View>
      </View>
    </ContentPanel>
  );
}

const styles = StyleSheet.create({
  titleBlock: { gap: SPACING.xs },
  sections: { gap: SPACING.xl },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
