import { App } from '@bootstrap/app';
import { useEffect, useState, type ReactNode } from 'react';
import { openDevDevice, type DevDevice } from './dev-device';
import type { DevAction } from './menu/dev-action';
import { DevMenu } from './menu/dev-menu';

const devicePromise = openDevDevice();

export function DevApp(): ReactNode {
  const [device, setDevice] = useState<DevDevice | null>(null);
  const [launchCount, setLaunchCount] = useState(1);

  useEffect(() => void devicePromise.then(setDevice), []);

  async function runAction(action: DevAction): Promise<void> {
    await action.run(await devicePromise);
    if (action.restartsApp) setLaunchCount((count) => count + 1);
  }

  if (device === null) return null;
  return (
    <>
      <App key={launchCount} services={device.services} />
      <DevMenu onRunAction={runAction} />
    </>
  );
}
