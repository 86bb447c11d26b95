import { Button } from '@presentation/components/buttons/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { Card } from '@presentation/components/layout/card';
import { RowContent } from '@presentation/components/lists/row-content';
import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface EditPromptProps {
  hasSourcePhoto: boolean;
  onEdit: () => void;
}

/** For a recipe that has neither ingredients nor steps. */
export function EditPrompt({ hasSourcePhoto, onEdit }: EditPromptProps): ReactNode {
  const { transcribePrompt, completePrompt } = recipeDetailStrings;
  // The compact form leaves the photo in view below it.
  return hasSourcePhoto ? (
    <Card>
      <RowContent
        icon="document-text-outline"
        title={transcribePrompt.title}
        subtitle={transcribePrompt.message}
      />
      <Button icon="create-outline" label={transcribePrompt.action} onPress={onEdit} style={styles.button} />
    </Card>
  ) : (
    <Card>
      <EmptyState icon="list-outline" title={completePrompt.title} message={completePrompt.message}>
        <Button icon="create-outline" label={completePrompt.action} onPress={onEdit} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { margin: 14, marginTop: 2 },
});
