import { discardDraft } from '@application/drafts/discard-draft';
import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import { Button } from '@presentation/components/buttons/button';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { unfinishedDraftStrings } from '@presentation/strings/capture';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { countDraftScreens, type RootNavigation } from './draft-screens';
import { DraftSummary } from './draft-summary';
import { RecipeChoiceSheet } from './recipe-choice-sheet';
import { DraftGuardContext, type DraftGuard } from './use-draft-guard';
import { useResumeDraft } from './use-resume-draft';

interface BlockedRequest {
  action: () => unknown;
  message: string | undefined;
  draft: RecipeDraft;
}

export function DraftGuardProvider({ children }: { children: ReactNode }): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation<RootNavigation>();
  const openDraft = useResumeDraft();
  const [request, setRequest] = useState<BlockedRequest | null>(null);
  const closeSheet = (): void => setRequest(null);

  const draftGuard: DraftGuard = {
    runWithoutDraft: (action, message) => {
      const { draft } = context.stores.draft.getState();
      if (draft?.isDirty) setRequest({ action, message, draft });
      else action();
    },
  };

  async function resumeAndClose(): Promise<void> {
    // A share can arrive while the draft is already on screen.
    if (countDraftScreens(navigation) === 0) await openDraft();
    closeSheet();
  }

  async function discardAndRun(action: () => unknown): Promise<void> {
    await discardDraft(context);
    closeSheet();
    action();
  }

  return (
    <DraftGuardContext value={draftGuard}>
      {children}
      {request !== null && (
        <RecipeChoiceSheet
          title={unfinishedDraftStrings.guardTitle}
          message={request.message ?? unfinishedDraftStrings.guardMessage}
          summary={<DraftSummary draft={request.draft} />}
          cancelLabel={unfinishedDraftStrings.notNow}
          onClose={closeSheet}
        >
          <Button label={unfinishedDraftStrings.resumeDraft} onPress={resumeAndClose} />
          <Button
            variant="destructive"
            label={unfinishedDraftStrings.discardAndContinue}
            onPress={() => discardAndRun(request.action)}
          />
        </RecipeChoiceSheet>
      )}
    </DraftGuardContext>
  );
}
