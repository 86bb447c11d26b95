import type { AppContext } from '@application/app-context';
import { createDraftStore } from '@application/drafts/draft-store';
import { createPurchaseStore } from '@application/purchases/purchase-store';
import { createSettingsStore } from '@application/settings/settings-store';
import type { DeviceServices } from '@domain/device/device-services';
import type { DatabaseFailure } from '@domain/failure';
import { failWith, succeedWith, type Result } from '@domain/result';
import { openDatabase } from '@infrastructure/database/open-database';
import { createSqlRepositories } from '@infrastructure/database/sql-repositories';

/** Opens the database and loads the state that the first screen needs. It contacts no server. */
export async function createAppContext(
  services: DeviceServices,
): Promise<Result<AppContext, DatabaseFailure>> {
  const { openSqlConnection, ...deviceServices } = services;
  const opened = await openDatabase(openSqlConnection);
  if (opened.status === 'failed') return opened;

  const database = opened.value;
  const repositories = createSqlRepositories(database, services.random);
  try {
    const stores = {
      draft: createDraftStore(await repositories.drafts.getDraft()),
      purchase: createPurchaseStore(await repositories.entitlement.getEntitlement()),
      settings: createSettingsStore(await repositories.settings.getSettings()),
    };
    return succeedWith({ ...deviceServices, repositories, stores, onCollectionChanged: database.onCommit });
  } catch (cause) {
    return failWith({ kind: 'databaseUnavailable', cause });
  }
}
