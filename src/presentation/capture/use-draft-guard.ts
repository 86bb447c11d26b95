import { createContext, use } from 'react';

export interface DraftGuard {
  /**
   * Runs `action` now or, while a dirty draft exists, offers to resume that draft or to discard it and
   * run `action`. `message` replaces the explanation in that sheet.
   */
  runWithoutDraft: (action: () => unknown, message?: string) => void;
}

export const DraftGuardContext = createContext<DraftGuard | null>(null);

export function useDraftGuard(): DraftGuard {
  const draftGuard = use(DraftGuardContext);
  if (draftGuard === null) throw new Error('useDraftGuard was called outside DraftGuardProvider');
  return draftGuard;
}
