import { Button } from '@presentation/components/buttons/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { Card } from '@presentation/components/layout/card';
import { RowContent } from '@presentation/components/lists/row-content';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface EditPromptProps {
  hasSourcePhoto: boolean;
  hasNotes: boolean;
  onEdit: () => void;
}

/** For a recipe that has neither ingredients nor steps. */
export function EditPrompt({ hasSourcePhoto, hasNotes, onEdit }: EditPromptProps): ReactNode {
  const { title, message, action } = hasSourcePhoto
    ? recipeDetailStrings.transcribePrompt
    : recipeDetailStrings.completePrompt;
  // The compact form leaves the photo or the notes in view below it.
  return hasSourcePhoto || hasNotes ? (
    <Card>
      <RowContent icon="document-text-outline" title={title} subtitle={message} />
      <Button icon="create-outline" label={action} onPress={onEdit} style={styles.button} />
    </Card>
  ) : (
    <Card>
      <EmptyState icon="document-text-outline" title={title} message={message}>
        <Button icon="create-outline" label={action} onPress={onEdit} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { margin: 14, marginTop: 2 },
});
