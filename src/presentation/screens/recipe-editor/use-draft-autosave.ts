import { autosaveDraft, startDraftAutosave } from '@application/drafts/persist-draft';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useAppStateChange } from '@presentation/hooks/use-app-state-change';
import { useEffect } from 'react';

export function useDraftAutosave(): void {
  const context = useAppContext();

  useEffect(() => startDraftAutosave(context), [context]);

  // Timers stop in the background, where the system may kill the app.
  useAppStateChange((appState) => {
    if (appState !== 'active') autosaveDraft(context);
  });
}
