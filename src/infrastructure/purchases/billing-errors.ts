import type { StoreResult } from '@domain/purchases/purchase-service';
import { CANCELLED, failWith } from '@domain/result';
import { hasErrorCode } from '@infrastructure/system/native-error';

/** The error code for each BillingClient.BillingResponseCode that has its own handling. */
const PLAY_ERROR_CODES = {
  serviceDisconnected: 'ERR_BILLING_-1',
  userCanceled: 'ERR_BILLING_1',
  serviceUnavailable: 'ERR_BILLING_2',
  itemUnavailable: 'ERR_BILLING_4',
  itemAlreadyOwned: 'ERR_BILLING_7',
  networkError: 'ERR_BILLING_12',
};

const CANCELLATION_CODES = ['ERR_USER_CANCELLED', PLAY_ERROR_CODES.userCanceled];
const UNAVAILABLE_PRODUCT_CODES = ['ERR_PRODUCT_NOT_FOUND', PLAY_ERROR_CODES.itemUnavailable];
const CONNECTION_CODES = [
  'ERR_NETWORK',
  PLAY_ERROR_CODES.serviceDisconnected,
  PLAY_ERROR_CODES.serviceUnavailable,
  PLAY_ERROR_CODES.networkError,
];

/** StoreKit has no such error: it returns the existing transaction. */
export function isAlreadyOwnedError(error: unknown): boolean {
  return hasErrorCode(error, PLAY_ERROR_CODES.itemAlreadyOwned);
}

export function translateBillingError(error: unknown): StoreResult<never> {
  if (hasErrorCode(error, ...CANCELLATION_CODES)) return CANCELLED;
  if (hasErrorCode(error, ...CONNECTION_CODES)) return failWith({ kind: 'storeUnreachable' });
  if (hasErrorCode(error, ...UNAVAILABLE_PRODUCT_CODES)) return failWith({ kind: 'productUnavailable' });
  return failWith({ kind: 'storeRefused' });
}
