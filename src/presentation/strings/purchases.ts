import type { PurchaseFailure } from '@domain/purchases/purchase-failure';
import type { FailureMessages } from './failure-messages';

export const purchaseStrings = {
  packName: 'Cookbook Pack',
  payOnce: 'Pay once. No subscription.',
  unlock: 'Unlock',
  unlockPack: 'Unlock Cookbook Pack',
  formatUnlockFor: (localizedPrice: string): string => `Unlock for ${localizedPrice}`,
  loadingPrice: 'Getting the price…',
  purchasing: 'Waiting for the store…',
  alreadyOwned: 'You’ve bought this before.',
  unlockOwned: 'Unlock for free',
  pendingTitle: 'Waiting for approval',
  pendingMessage: 'The Cookbook Pack unlocks by itself once your payment is approved.',
  unlockedTitle: 'Cookbook Pack unlocked',
  unlockedMessage: 'It’s all yours. Thank you!',
  continue: 'Continue',
  refunded: 'The Cookbook Pack was refunded. Nothing was deleted.',

  restore: 'Restore purchases',
  restoring: 'Checking the store…',
  restoringTitle: 'Looking for your purchase',
  restoringMessage: 'Restoring is free. The store may ask you to sign in.',
  restoredTitle: 'Cookbook Pack restored',
  restoredMessage: 'Welcome back. It’s all yours.',
  nothingToRestoreTitle: 'Nothing to restore',
  nothingToRestoreMessage:
    'This store account has no Cookbook Pack. If you bought it with another account, sign in to that one.',
  nothingToRestoreWhileUnlocked:
    'This store account has no Cookbook Pack, but it stays unlocked on this phone.',
  nothingToRestoreBanner:
    'Nothing to restore. If you bought it with another store account, sign in to that one.',
  restoreFailedTitle: 'Restore didn’t finish',
};

export const packFeatureStrings = {
  cookbooks: { title: 'Cookbooks', detail: 'Your own groups, order and covers' },
  mealPlan: { title: 'Meal plan', detail: 'Recipes for each day of the week' },
  units: { title: 'US and metric units', detail: 'On every recipe' },
  bulkActions: { title: 'Edit many at once', detail: 'Hold a recipe to retag, move or delete' },
  pdf: { title: 'Print and PDF', detail: 'One cookbook or everything' },
};

export const lockedFeatureStrings = {
  cookbooks: {
    title: 'Make your own cookbooks',
    message: 'Gather weeknight dinners or family favorites, put them in your order and give each a cover.',
  },
  mealPlan: {
    title: 'Know what’s for dinner',
    message: 'Put your recipes on the days of the week, and open tonight’s with one tap.',
  },
};

export const purchaseFailureMessages: FailureMessages<PurchaseFailure> = {
  storeUnreachable: 'Couldn’t reach the store. Check your connection and try again.',
  storeRefused: 'The store declined the request. Check your store account and try again.',
  productUnavailable: 'The store isn’t offering the Cookbook Pack right now. Please try again later.',
  entitlementNotStored:
    'Your purchase is safe, but this phone couldn’t save it. Free some space and try again; you won’t pay twice.',
};
