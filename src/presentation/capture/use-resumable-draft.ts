import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

/**
 * Returns the dirty draft as it was when the screen was last focused. The screen therefore keeps its
 * layout while another slides over it, and typing in the editor does not render it.
 */
export function useResumableDraft(): RecipeDraft | null {
  const isFocused = useIsFocused();
  const [previousDraft, setPreviousDraft] = useState<RecipeDraft | null>(null);
  const resumableDraft = useStore(useAppContext().stores.draft, ({ draft }) => {
    if (!draft?.isDirty) return null;
    return isFocused ? draft : previousDraft;
  });

  if (resumableDraft !== previousDraft) setPreviousDraft(resumableDraft);
  return resumableDraft;
}
