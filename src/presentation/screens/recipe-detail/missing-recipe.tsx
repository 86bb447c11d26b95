import { OpenLibraryButton } from '@presentation/components/buttons/open-library-button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import type { ReactNode } from 'react';

export function MissingRecipe(): ReactNode {
  return (
    <Screen>
      <BarHeader title={recipeDetailStrings.missingHeader} />
      <ScreenBody>
        <EmptyState
          icon="document-outline"
          title={recipeDetailStrings.missingTitle}
          message={recipeDetailStrings.missingMessage}
        >
          <OpenLibraryButton />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
