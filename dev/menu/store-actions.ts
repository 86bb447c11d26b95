import { LOCKED_ENTITLEMENT } from '@domain/purchases/entitlement';
import type { DevDevice } from '../dev-device';
import { openDevContext, type DevAction } from './dev-action';

async function grantEntitlement(device: DevDevice): Promise<void> {
  const { repositories } = await openDevContext(device);
  await repositories.entitlement.saveEntitlement({ ...LOCKED_ENTITLEMENT, unlocked: true });
}

export const STORE_ACTIONS: DevAction[] = [
  { label: 'Restart unlocked', run: grantEntitlement, restartsApp: true },
];
