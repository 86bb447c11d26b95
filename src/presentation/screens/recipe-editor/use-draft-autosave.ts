import { persistDraft, startDraftAutosave } from '@application/drafts/persist-draft';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export function useDraftAutosave(): void {
  const context = useAppContext();

  useEffect(() => startDraftAutosave(context), [context]);

  // Timers stop in the background, where the system may kill the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void persistDraft(context);
    });
    return () => subscription.remove();
  }, [context]);
}
