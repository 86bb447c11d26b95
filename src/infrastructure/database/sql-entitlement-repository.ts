import type { SqlConnection } from '@domain/device/sql-connection';
import {
  LOCKED_ENTITLEMENT,
  type Entitlement,
  type EntitlementRepository,
} from '@domain/purchases/entitlement';
import type { Database } from './database';
import { upsertRows } from './sql';

interface EntitlementRow {
  unlocked: number;
  product_id: string;
  purchase_token: string | null;
  verified_at: string | null;
  has_pending_purchase: number;
}

async function readEntitlement(connection: SqlConnection): Promise<Entitlement> {
  const [row] = await connection.getAllAsync<EntitlementRow>('SELECT * FROM entitlement', []);
  if (row === undefined) return LOCKED_ENTITLEMENT;
  return {
    unlocked: row.unlocked === 1,
    productId: row.product_id,
    purchaseToken: row.purchase_token,
    verifiedAt: row.verified_at,
    hasPendingPurchase: row.has_pending_purchase === 1,
  };
}

function writeEntitlement(connection: SqlConnection, entitlement: Entitlement): Promise<void> {
  const row = {
    id: 1,
    unlocked: Number(entitlement.unlocked),
    product_id: entitlement.productId,
    purchase_token: entitlement.purchaseToken,
    verified_at: entitlement.verifiedAt,
    has_pending_purchase: Number(entitlement.hasPendingPurchase),
  };
  return upsertRows(connection, 'entitlement', 'id', [row]);
}

export function createSqlEntitlementRepository(database: Database): EntitlementRepository {
  return {
    getEntitlement() {
      return database.runTask(readEntitlement);
    },

    saveEntitlement(entitlement) {
      return database.runTask((connection) => writeEntitlement(connection, entitlement));
    },

    updateEntitlement(update) {
      return database.runTask(async (connection) => {
        const entitlement = update(await readEntitlement(connection));
        await writeEntitlement(connection, entitlement);
        return entitlement;
      });
    },
  };
}
