import type { EntitlementFailure, StorageFailure } from '@domain/failure';
import { failWith, SUCCEEDED, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { attemptWrite } from '../storage/attempt-write';

export type PaidResult<Value = void> = Result<Value, EntitlementFailure | StorageFailure>;

/** The one check that every paid operation makes. */
export function requireEntitlement(context: AppContext): Result<void, EntitlementFailure> {
  const { unlocked } = context.stores.purchase.getState().entitlement;
  return unlocked ? SUCCEEDED : failWith({ kind: 'entitlementRequired' });
}

/** Runs `write` through attemptWrite if the user has the entitlement. */
export async function attemptPaidWrite<Value>(
  context: AppContext,
  write: () => Promise<Value>,
): Promise<PaidResult<Value>> {
  const check = requireEntitlement(context);
  return check.status === 'failed' ? check : attemptWrite(context, write);
}
