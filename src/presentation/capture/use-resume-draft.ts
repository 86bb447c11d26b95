import { resumeDraft } from '@application/drafts/resume-draft';
import { showResultToast } from '@presentation/components/feedback/toast';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useNavigation } from '@react-navigation/native';

/** Returns the function that opens the current draft in the editor. */
export function useResumeDraft(): () => Promise<void> {
  const context = useAppContext();
  const navigation = useNavigation();

  return async () => {
    // A failure leaves the draft unchanged, so the user can still read and edit it.
    showResultToast(await resumeDraft(context));
    navigation.navigate('RecipeEditor', undefined, { pop: true });
  };
}
