import type { UnitSystem } from '@domain/ingredients/unit-system';
import type { AppContext } from '../app-context';
import { requireEntitlement, type PaidResult } from '../purchases/require-entitlement';
import { updateSettings } from './update-settings';

export async function setDefaultUnitSystem(context: AppContext, unitSystem: UnitSystem): Promise<PaidResult> {
  const check = requireEntitlement(context);
  return check.status === 'failed' ? check : updateSettings(context, { unitSystem });
}
