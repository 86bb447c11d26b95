import { TabHeader } from '@presentation/components/layout/tab-header';
import { Screen } from '@presentation/components/layout/screen';
import type { ReactNode } from 'react';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
