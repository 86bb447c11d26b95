import { useAppContext } from '@presentation/hooks/use-app-context';
import { useStore } from 'zustand';

export function useIsAwaitingApproval(): boolean {
  return useStore(useAppContext().stores.purchase, (state) => state.isAwaitingApproval);
}
