import { DraftBanner } from '@presentation/capture/draft-banner';
import { Screen } from '@presentation/components/layout/screen';
import { RecipeFilterBar } from '@presentation/components/recipes/recipe-filter-bar';
import type { TabScreenProps } from '@presentation/navigation/routes';
import type { ReactNode } from 'react';
import { AddRecipeButton } from './add-recipe-button';
import { FirstRun } from './first-run';
import { LibraryHeader } from './library-header';
import { LibraryResults } from './library-results';
import { SelectionBar } from './selection-bar';
import { SelectionHeader } from './selection-header';
import { useLibrary } from './use-library';

export function LibraryScreen(screenProps: TabScreenProps<'Library'>): ReactNode {
  const { search, selection, totalCount, resultIds } = useLibrary(screenProps);
  const { isSelecting } = selection;
  // Until the count is known the first-run screen may replace this one, which would close any open sheet.
  const isLoaded = totalCount !== undefined;

  if (totalCount === 0) return <FirstRun />;
  return (
    <>
      <Screen isWide>
        {isSelecting ? (
          <SelectionHeader selection={selection} resultIds={resultIds} />
        ) : (
          <LibraryHeader filter={search.query} totalCount={totalCount} />
        )}
        {isLoaded && <DraftBanner />}
        <RecipeFilterBar filter={search.query} onChange={search.setFilter} />
        <LibraryResults search={search} selection={selection} />
        {isLoaded && !isSelecting && <AddRecipeButton />}
      </Screen>
      {isSelecting && <SelectionBar selection={selection} resultIds={resultIds} />}
    </>
  );
}
