import { convertTemperatures } from '../ingredients/convert-temperatures';
import { formatIngredientLine } from '../ingredients/format-ingredient-line';
import { isFlaggedLine, isHeadingLine } from '../ingredients/heading';
import type { IngredientSegment } from '../ingredients/segments';
import type { UnitSystem } from '../ingredients/unit-system';
import { numberLines, type NumberedLine } from './number-lines';
import type { IngredientLine, Recipe } from './recipe';
import { getScaleFactor, type RecipeScale } from './recipe-scale';

export interface FormattedIngredient {
  id: string;
  kind: 'parsed' | 'flagged' | 'heading';
  segments: IngredientSegment[];
}

/** A recipe as displayed: scaled, converted and numbered. */
export interface FormattedRecipe extends Omit<Recipe, 'ingredients' | 'steps'> {
  ingredients: FormattedIngredient[];
  steps: NumberedLine[];
}

function classifyIngredient({ rawText }: IngredientLine): FormattedIngredient['kind'] {
  if (isHeadingLine(rawText)) return 'heading';
  return isFlaggedLine(rawText) ? 'flagged' : 'parsed';
}

export function formatRecipe(recipe: Recipe, scale: RecipeScale, unitSystem: UnitSystem): FormattedRecipe {
  const scaleFactor = getScaleFactor(scale);
  return {
    ...recipe,
    servings: scale.kind === 'servings' ? scale.target : null,
    ingredients: recipe.ingredients.map((line) => ({
      id: line.id,
      kind: classifyIngredient(line),
      segments: formatIngredientLine(line.rawText, { scaleFactor, unitSystem }),
    })),
    steps: numberLines(recipe.steps).map((step) => ({
      ...step,
      text: convertTemperatures(step.text, unitSystem),
    })),
  };
}
