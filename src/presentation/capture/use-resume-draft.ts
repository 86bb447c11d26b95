import { resumeDraft } from '@application/drafts/resume-draft';
import { showResultToast } from '@presentation/components/feedback/toast';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { unfinishedDraftStrings } from '@presentation/strings/capture';
import { useNavigation } from '@react-navigation/native';

/** Returns the function that opens the current draft in the editor. */
export function useResumeDraft(): () => Promise<void> {
  const context = useAppContext();
  const navigation = useNavigation();
  const getRecipeId = (): string | undefined => context.stores.draft.getState().draft?.recipeId;

  return async () => {
    const recipeId = getRecipeId();
    const result = await resumeDraft(context);
    showResultToast(
      result,
      getRecipeId() === recipeId ? undefined : unfinishedDraftStrings.resumedAsNewRecipe,
    );
    // A failure leaves the draft unchanged, so the user can still read and edit it.
    navigation.navigate('RecipeEditor', undefined, { pop: true });
  };
}
