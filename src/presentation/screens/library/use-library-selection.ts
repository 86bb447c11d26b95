import { playImpactHaptic, playSelectionHaptic } from '@presentation/haptics';
import { useBackHandler } from '@presentation/hooks/use-back-handler';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { useIdSelection, type IdSelection } from '@presentation/hooks/use-id-selection';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

export interface LibrarySelection extends Omit<IdSelection, 'toggleId'> {
  isSelecting: boolean;
  startSelection: (recipeId: string) => void;
  toggleRecipe: (recipeId: string) => void;
  endSelection: () => void;
}

export function useLibrarySelection(): LibrarySelection {
  const { isUnlocked, runWhenUnlocked } = useEntitlementGate();
  const { selectedIds, toggleId, replaceIds } = useIdSelection();
  const [isStarted, setIsStarted] = useState(false);
  const isFocused = useIsFocused();
  const isSelecting = isStarted && isUnlocked;

  function startSelection(recipeId: string): void {
    playImpactHaptic();
    runWhenUnlocked(() => {
      replaceIds([recipeId]);
      setIsStarted(true);
    });
  }

  function toggleRecipe(recipeId: string): void {
    playSelectionHaptic();
    toggleId(recipeId);
  }

  function endSelection(): void {
    setIsStarted(false);
  }

  useBackHandler(isSelecting && isFocused, endSelection);

  return { isSelecting, selectedIds, replaceIds, startSelection, toggleRecipe, endSelection };
}
