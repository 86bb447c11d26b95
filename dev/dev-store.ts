import type { StorePurchase } from '@domain/purchases/store-purchase';
import AsyncStorage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { createFakeStore, type FakeStore } from './fakes/fake-store';

export const DEV_STORE_DELAY_MS = 500;

const STORAGE_KEY = 'fake-store-purchases';

/** The purchases are stored outside the app's database, so they outlive a simulated reinstall. */
export async function openDevStore(): Promise<FakeStore> {
  const storage = Platform.OS === 'web' ? localStorage : AsyncStorage;
  const store = createFakeStore({
    initialPurchases: JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as StorePurchase[],
    onPurchasesChanged: (purchases) => void storage.setItem(STORAGE_KEY, JSON.stringify(purchases)),
  });
  store.delayMs = DEV_STORE_DELAY_MS;
  return store;
}
