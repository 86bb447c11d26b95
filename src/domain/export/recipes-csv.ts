import Papa from 'papaparse';
import type { Recipe } from '../recipes/recipe';
import { addFormulaGuard } from './formula-guard';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const RECORD_TERMINATOR = '\r\n';

const CELL_FORMATTERS: Record<string, (recipe: Recipe) => string> = {
  id: (recipe) => recipe.id,
  title: (recipe) => recipe.title,
  servings: (recipe) => String(recipe.servings ?? ''),
  tags: (recipe) => recipe.tags.map((tag) => tag.name).join(';'),
  ingredients: (recipe) => recipe.ingredients.map((line) => line.rawText).join('\n'),
  steps: (recipe) => recipe.steps.join('\n'),
  notes: (recipe) => recipe.notes,
  sourceUrl: (recipe) => recipe.sourceUrl ?? '',
};

/** Returns RFC 4180 text: a header record, then one record per recipe. */
export function serializeRecipesCsv(recipes: readonly Recipe[]): string {
  const formatters = Object.values(CELL_FORMATTERS);
  const records = recipes.map((recipe) =>
    formatters.map((formatCell) => addFormulaGuard(formatCell(recipe))),
  );
  const text = Papa.unparse([Object.keys(CELL_FORMATTERS), ...records], { newline: RECORD_TERMINATOR });
  return BYTE_ORDER_MARK + text + RECORD_TERMINATOR;
}
