import { updateSettings } from '@application/settings/update-settings';
import { isFilterActive, RECIPE_SORT_ORDERS, type RecipeFilter } from '@domain/recipes/recipe-query';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { TabHeader } from '@presentation/components/layout/tab-header';
import { OptionSheet } from '@presentation/components/sheets/option-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useRecipeCount } from '@presentation/hooks/use-recipe-count';
import { useSettings } from '@presentation/hooks/use-settings';
import { commonStrings } from '@presentation/strings/common';
import { libraryStrings } from '@presentation/strings/library';
import { tabLabels } from '@presentation/strings/navigation';
import { useState, type ReactNode } from 'react';

const SORT_ICONS = { createdAt: 'time-outline', updatedAt: 'create-outline', title: 'text-outline' } as const;

const SORT_OPTIONS = RECIPE_SORT_ORDERS.map((value) => ({
  value,
  title: libraryStrings.sortOrders[value],
  icon: SORT_ICONS[value],
}));

interface LibraryHeaderProps {
  filter: RecipeFilter;
  totalCount: number | undefined;
}

export function LibraryHeader({ filter, totalCount }: LibraryHeaderProps): ReactNode {
  const context = useAppContext();
  const { librarySortOrder, libraryLayout } = useSettings();
  const matchCount = useRecipeCount(filter);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const otherLayout = libraryLayout === 'list' ? 'grid' : 'list';

  function formatSubtitle(): string {
    if (totalCount === undefined || matchCount === undefined) return commonStrings.loading;
    return isFilterActive(filter)
      ? libraryStrings.formatResultCount(matchCount, totalCount)
      : libraryStrings.formatRecipeCount(totalCount);
  }

  return (
    <TabHeader title={tabLabels.Library} subtitle={formatSubtitle()}>
      <IconButton
        icon="swap-vertical-outline"
        label={libraryStrings.sort}
        onPress={() => setIsSortSheetOpen(true)}
      />
      <IconButton
        icon={`${otherLayout}-outline`}
        label={libraryStrings.showLayout[otherLayout]}
        onPress={() => void updateSettings(context, { libraryLayout: otherLayout })}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={libraryStrings.sortTitle}
          options={SORT_OPTIONS}
          selectedValue={librarySortOrder}
          onSelect={(sortOrder) => void updateSettings(context, { librarySortOrder: sortOrder })}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </TabHeader>
  );
}
