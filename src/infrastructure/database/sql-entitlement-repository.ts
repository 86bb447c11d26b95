import { LOCKED_ENTITLEMENT, type EntitlementRepository } from '@domain/purchases/entitlement';
import type { Database } from './database';
import { upsertRows } from './sql';

interface EntitlementRow {
  unlocked: number;
  product_id: string;
  purchase_token: string | null;
  verified_at: string | null;
  has_pending_purchase: number;
}

export function createSqlEntitlementRepository(database: Database): EntitlementRepository {
  return {
    async getEntitlement() {
      const [row] = await database.runTask((connection) =>
        connection.getAllAsync<EntitlementRow>('SELECT * FROM entitlement', []),
      );
      if (row === undefined) return LOCKED_ENTITLEMENT;
      return {
        unlocked: row.unlocked === 1,
        productId: row.product_id,
        purchaseToken: row.purchase_token,
        verifiedAt: row.verified_at,
        hasPendingPurchase: row.has_pending_purchase === 1,
      };
    },

    saveEntitlement(entitlement) {
      const row = {
        id: 1,
        unlocked: Number(entitlement.unlocked),
        product_id: entitlement.productId,
        purchase_token: entitlement.purchaseToken,
        verified_at: entitlement.verifiedAt,
        has_pending_purchase: Number(entitlement.hasPendingPurchase),
      };
      return database.runTask((connection) => upsertRows(connection, 'entitlement', 'id', [row]));
    },
  };
}
