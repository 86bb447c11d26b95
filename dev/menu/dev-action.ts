import type { AppContext } from '@application/app-context';
import { createAppContext } from '@bootstrap/create-app-context';
import type { DevDevice } from '../dev-device';

export interface DevAction {
  label: string;
  run: (device: DevDevice) => unknown;
  /** Mounts the app anew afterwards, as if it had been killed and opened again. */
  restartsApp?: boolean;
}

/** Opens a second context on the app's data. An action that writes through it must restart the app. */
export async function openDevContext(device: DevDevice): Promise<AppContext> {
  const result = await createAppContext(device.services);
  if (result.status === 'failed') throw new Error(`createAppContext failed with ${result.failure.kind}`);
  return result.value;
}
