import type { Settings } from '@domain/settings/settings';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(settings: Settings): SettingsStore {
  return createStore(() => settings);
}
