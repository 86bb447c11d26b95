import { TabHeader } from '@presentation/components/layout/tab-header';
import { Screen } from '@presentation/components/layout/screen';
import type { ReactNode } from 'react';

export function MealPlanScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="MealPlan" />
    </Screen>
  );
}
