import { discardDraft } from '@application/drafts/discard-draft';
import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import { Button } from '@presentation/components/buttons/button';
import { Card } from '@presentation/components/layout/card';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { unfinishedDraftStrings } from '@presentation/strings/capture';
import { SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DraftSummary } from './draft-summary';
import { RecipeChoiceSheet } from './recipe-choice-sheet';
import { useResumableDraft } from './use-resumable-draft';
import { useResumeDraft } from './use-resume-draft';

const ACTIONS_WIDTH = 240;

function DraftCard({ draft }: { draft: RecipeDraft }): ReactNode {
  const context = useAppContext();
  const openDraft = useResumeDraft();
  const { fontScale } = useWindowDimensions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard(): Promise<void> {
    setIsConfirming(false);
    return discardDraft(context);
  }

  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.summary}>
        <DraftSummary draft={draft} />
      </View>
      {/* Without a basis, Yoga gives a row of growing children the full width. */}
      <View style={[styles.actions, { flexBasis: ACTIONS_WIDTH * fontScale }]}>
        <Button
          variant="neutral"
          isCompact
          label={unfinishedDraftStrings.discard}
          accessibilityLabel={unfinishedDraftStrings.discardDraft}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
        <Button
          isCompact
          label={unfinishedDraftStrings.resume}
          accessibilityLabel={unfinishedDraftStrings.resumeDraft}
          onPress={openDraft}
          style={styles.action}
        />
      </View>
      {isConfirming && (
        <RecipeChoiceSheet
          title={unfinishedDraftStrings.discardTitle}
          message={unfinishedDraftStrings.discardMessage}
          summary={<DraftSummary draft={draft} />}
          cancelLabel={unfinishedDraftStrings.keepDraft}
          onClose={() => setIsConfirming(false)}
        >
          <Button variant="destructive" label={unfinishedDraftStrings.discard} onPress={confirmDiscard} />
        </RecipeChoiceSheet>
      )}
    </Card>
  );
}

/** Offers to resume or discard a dirty draft, such as the one that was open when the app was killed. */
export function DraftBanner(): ReactNode {
  const draft = useResumableDraft();
  return draft && <DraftCard draft={draft} />;
}

const styles = StyleSheet.create({
  // The actions are beside the summary on a tablet, and wrap below it on a phone.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.md,
    padding: SPACING.md,
  },
  summary: { flexDirection: 'row', flexGrow: 8, flexBasis: 240 },
  actions: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
