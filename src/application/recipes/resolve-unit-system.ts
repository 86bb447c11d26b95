import type { UnitSystem } from '@domain/ingredients/unit-system';
import type { AppContext } from '../app-context';
import { requireEntitlement } from '../purchases/require-entitlement';

/** Conversion is paid: without the entitlement, as after a refund, a recipe keeps its original units. */
export function resolveUnitSystem(context: AppContext, requestedSystem: UnitSystem): UnitSystem {
  return requireEntitlement(context).status === 'ok' ? requestedSystem : 'original';
}
