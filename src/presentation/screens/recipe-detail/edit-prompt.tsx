import { Button } from '@presentation/components/buttons/button';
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
  const { title, message, action } = hasSourcePhoto
    ? recipeDetailStrings.transcribePrompt
    : recipeDetailStrings.completePrompt;
  return (
    <Card>
      <RowContent
        icon={hasSourcePhoto ? 'document-text-outline' : 'list-outline'}
        title={title}
        subtitle={message}
      />
      <Button icon="create-outline" label={action} onPress={onEdit} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { margin: 14, marginTop: 2 },
});
