import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Requests the camera permission, and reads it again when the user returns from the system settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , getPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
