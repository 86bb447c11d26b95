import { useAppStateChange } from '@presentation/hooks/use-app-state-change';
import { useCameraPermissions } from 'expo-camera';

/** Requests the camera permission, and reads it again when the user returns from the system settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , getPermission] = useCameraPermissions({ request: true });

  useAppStateChange((appState) => {
    if (appState === 'active') void getPermission();
  });

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
