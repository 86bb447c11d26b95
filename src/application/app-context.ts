import type { DeviceServices } from '@domain/device/device-services';
import type { Repositories } from '@domain/repositories';
import type { DraftStore } from './drafts/draft-store';
import type { PurchaseStore } from './purchases/purchase-store';
import type { SettingsStore } from './settings/settings-store';

/** The first argument of every operation. */
export interface AppContext extends Omit<DeviceServices, 'openSqlConnection'> {
  repositories: Repositories;
  stores: { draft: DraftStore; purchase: PurchaseStore; settings: SettingsStore };
  /** Calls `listener` after each committed change. Returns the function that unsubscribes. */
  onCollectionChanged: (listener: () => void) => () => void;
}
