import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import { Card } from '@presentation/components/layout/card';
import { ListRow } from '@presentation/components/lists/list-row';
import { OptionSheet } from '@presentation/components/sheets/option-sheet';
import { pdfStrings } from '@presentation/strings/pdf';
import { useState, type ReactNode } from 'react';

const ALL_RECIPES_VALUE = 'allRecipes';

interface BookPickerProps {
  cookbooks: CookbookSummary[];
  totalRecipeCount: number;
  /** Null selects all recipes. */
  cookbookId: string | null;
  onSelect: (cookbookId: string | null) => void;
}

/** A row that names the selected recipes and opens a sheet of the alternatives. */
export function BookPicker({
  cookbooks,
  totalRecipeCount,
  cookbookId,
  onSelect,
}: BookPickerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const allRecipesOption = {
    value: ALL_RECIPES_VALUE,
    icon: 'restaurant-outline' as const,
    title: pdfStrings.allRecipes,
    subtitle: pdfStrings.formatAllRecipesSubtitle(totalRecipeCount),
  };
  const cookbookOptions = cookbooks.map((cookbook) => ({
    value: cookbook.id,
    icon: 'book-outline' as const,
    title: cookbook.name,
    subtitle: pdfStrings.formatCookbookSubtitle(cookbook.recipeCount),
  }));
  const { value: selectedValue, ...selectedContent } =
    cookbookOptions.find((option) => option.value === cookbookId) ?? allRecipesOption;

  return (
    <Card>
      <ListRow {...selectedContent} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <OptionSheet
          title={pdfStrings.chooseRecipes}
          options={[allRecipesOption, ...cookbookOptions]}
          selectedValue={selectedValue}
          onSelect={(value) => onSelect(value === ALL_RECIPES_VALUE ? null : value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
