import type { Settings } from '@domain/settings/settings';
import { useStore } from 'zustand';
import { useAppContext } from './use-app-context';

export function useSettings(): Settings {
  return useStore(useAppContext().stores.settings);
}
