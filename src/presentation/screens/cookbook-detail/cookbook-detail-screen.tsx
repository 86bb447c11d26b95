import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import type { ReactNode } from 'react';

export function CookbookDetailScreen(): ReactNode {
  return (
    <Screen>
      <BarHeader title="CookbookDetail" />
    </Screen>
  );
}
