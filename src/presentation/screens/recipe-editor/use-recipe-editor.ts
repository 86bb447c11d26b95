import { saveDraftAsRecipe } from '@application/drafts/save-draft-as-recipe';
import type { InvalidDraft } from '@domain/drafts/validate-draft';
import type { StorageFailure } from '@domain/failure';
import { removeDraftRoutes } from '@presentation/capture/draft-screens';
import { showToast } from '@presentation/components/feedback/toast';
import { playSuccessHaptic } from '@presentation/haptics';
import { useAppContext } from '@presentation/hooks/use-app-context';
import type { RootScreenProps, RootStackParamList } from '@presentation/navigation/routes';
import { editorStrings } from '@presentation/strings/editor';
import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type StackNavigationState,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

type SaveState = { status: 'idle' | 'saving' } | Awaited<ReturnType<typeof saveDraftAsRecipe>>;

interface RecipeEditor {
  invalidDraft: InvalidDraft | null;
  saveFailure: StorageFailure | null;
  saveRecipe: () => Promise<void>;
}

/** Removes the draft's screens and shows the saved recipe, unless its detail screen is already on top. */
function createExitAction(
  state: StackNavigationState<RootStackParamList>,
  savedRecipeId: string | null,
): NavigationAction {
  const routes = removeDraftRoutes(state.routes);
  const topParams = routes.at(-1)?.params ?? {};
  const isDetailOnTop = 'recipeId' in topParams && topParams.recipeId === savedRecipeId;
  if (savedRecipeId !== null && !isDetailOnTop) {
    const key = `RecipeDetail-${routes.length}-${savedRecipeId}`;
    routes.push({ key, name: 'RecipeDetail', params: { recipeId: savedRecipeId } });
  }
  return CommonActions.reset({ ...state, index: routes.length - 1, routes });
}

/** Saves the draft, and closes the editor once the draft has ended, whether saved or discarded. */
export function useRecipeEditor(): RecipeEditor {
  const context = useAppContext();
  const navigation = useNavigation<RootScreenProps<'RecipeEditor'>['navigation']>();
  const hasDraft = useStore(context.stores.draft, ({ draft }) => draft !== null);
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });
  const isFinished = !hasDraft && saveState.status !== 'saving';
  const savedRecipeId = saveState.status === 'ok' ? saveState.value : null;

  // An effect, because DiscardGuard prevents the removal until it has rendered without the draft.
  useEffect(() => {
    if (isFinished) navigation.dispatch((state) => createExitAction(state, savedRecipeId));
  }, [isFinished, savedRecipeId, navigation]);

  async function saveRecipe(): Promise<void> {
    Keyboard.dismiss();
    setSaveState({ status: 'saving' });
    const result = await saveDraftAsRecipe(context);
    setSaveState(result);
    if (result.status !== 'ok') return;
    playSuccessHaptic();
    showToast(editorStrings.saved);
  }

  return {
    invalidDraft: saveState.status === 'invalid' ? saveState : null,
    saveFailure: saveState.status === 'failed' ? saveState.failure : null,
    saveRecipe,
  };
}
