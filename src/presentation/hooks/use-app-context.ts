import type { AppContext } from '@application/app-context';
import { createContext, use } from 'react';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppReactContext);
  if (context === null) throw new Error('useAppContext was called outside AppReactContext');
  return context;
}
