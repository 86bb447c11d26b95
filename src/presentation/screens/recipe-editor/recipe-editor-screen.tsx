import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import type { ReactNode } from 'react';

export function RecipeEditorScreen(): ReactNode {
  return (
    <Screen>
      <BarHeader title="RecipeEditor" />
    </Screen>
  );
}
