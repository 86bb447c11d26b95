import type { PurchaseFailure } from '@domain/purchases/purchase-failure';
import type { FailureMessages } from './failure-messages';

export const purchaseStrings = {
  packName: 'Cookbook Pack',
  payOnce: 'Pay once. No subscription.',
  unlock: 'Unlock',
  unlockPack: 'Unlock Cookbook Pack',
  restore: 'Restore purchases',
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
  storeUnreachable: 'Couldn’t reach the store.',
};
