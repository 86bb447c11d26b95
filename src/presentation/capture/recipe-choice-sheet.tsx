import { Card } from '@presentation/components/layout/card';
import { Sheet } from '@presentation/components/sheets/sheet';
import { SheetActions } from '@presentation/components/sheets/sheet-actions';
import { AppText } from '@presentation/components/text/app-text';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface RecipeChoiceSheetProps {
  title: string;
  message: string;
  /** A CompactRecipe or a DraftSummary. */
  summary: ReactNode;
  cancelLabel?: string;
  onClose: () => void;
  /** The Buttons above Cancel. */
  children: ReactNode;
}

/** Shows a recipe or a draft and asks what to do about it. */
export function RecipeChoiceSheet({
  title,
  message,
  summary,
  cancelLabel,
  onClose,
  children,
}: RecipeChoiceSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText variant="callout" color="textSecondary" isCentered>
        {message}
      </AppText>
      <Card style={styles.summary}>{summary}</Card>
      <SheetActions cancelLabel={cancelLabel} onCancel={onClose}>
        {children}
      </SheetActions>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', padding: SPACING.md },
});
