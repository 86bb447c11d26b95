import { applyPurchase } from '@application/purchases/apply-purchase';
import type { DevDevice } from '../dev-device';
import { DEV_STORE_DELAY_MS } from '../dev-store';
import type { FakeStoreBehavior } from '../fakes/fake-store';
import { openDevContext, type DevAction } from './dev-action';

const SLOW_DELAY_MS = 8000;

/** Starts from a new account, so that one refund locks the app again. */
async function grantEntitlement(device: DevDevice): Promise<void> {
  device.store.switchToNewAccount();
  await applyPurchase(await openDevContext(device), device.store.addPurchase());
}

function createBehaviorAction(
  label: string,
  behavior: FakeStoreBehavior,
  delayMs = DEV_STORE_DELAY_MS,
): DevAction {
  return { label, run: ({ store }) => Object.assign(store, { behavior, delayMs }) };
}

export const STORE_ACTIONS: DevAction[] = [
  { label: 'Restart unlocked', run: grantEntitlement, restartsApp: true },
  createBehaviorAction('Store succeeds', 'succeed'),
  createBehaviorAction('Store is slow', 'succeed', SLOW_DELAY_MS),
  createBehaviorAction('Store does not answer', 'succeed', Infinity),
  createBehaviorAction('Store dialog is cancelled', 'cancel'),
  createBehaviorAction('Store keeps the purchase pending', 'stayPending'),
  createBehaviorAction('Store refuses', 'refuse'),
  createBehaviorAction('Store is unreachable', 'unreachable'),
  { label: 'Approve the pending purchase', run: ({ store }) => store.approvePendingPurchase() },
  { label: 'Refund the purchase', run: ({ store }) => store.refundPurchase() },
  { label: 'Switch to a new store account', run: ({ store }) => store.switchToNewAccount() },
];
