import { Button } from '@presentation/components/buttons/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { commonStrings } from '@presentation/strings/common';
import { cameraStrings, photoStrings } from '@presentation/strings/photos';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useCameraAccess } from './use-camera-access';
import { Viewfinder } from './viewfinder';

export function CameraScreen({ route }: RootScreenProps<'Camera'>): ReactNode {
  const access = useCameraAccess();
  const [hasMountFailed, setHasMountFailed] = useState(false);

  if (access !== 'denied' && !hasMountFailed) {
    return (
      <Viewfinder
        isSource={route.params.isSource}
        hasPermission={access === 'granted'}
        onMountError={() => setHasMountFailed(true)}
      />
    );
  }
  return (
    <Screen>
      <BarHeader title={cameraStrings.title} leadingAction="close" />
      <ScreenBody>
        {access === 'denied' ? (
          <EmptyState
            icon="camera-outline"
            title={cameraStrings.deniedTitle}
            message={cameraStrings.deniedMessage}
          >
            <Button label={photoStrings.openSettings} onPress={() => Linking.openSettings()} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="camera-outline"
            tone="warning"
            title={cameraStrings.unavailableTitle}
            message={cameraStrings.unavailableMessage}
          >
            <Button label={commonStrings.tryAgain} onPress={() => setHasMountFailed(false)} />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
