import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import type { ReactNode } from 'react';

export function CameraScreen(): ReactNode {
  return (
    <Screen>
      <BarHeader title="Camera" />
    </Screen>
  );
}
