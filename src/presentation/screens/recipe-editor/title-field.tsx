import { updateDraft } from '@application/drafts/update-draft';
import { AppTextInput } from '@presentation/components/inputs/app-text-input';
import { FieldError } from '@presentation/components/inputs/field-error';
import { Icon } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';
import { editorStrings } from '@presentation/strings/editor';
import { createThemedStyles } from '@presentation/theme/theme';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDraftState } from './editor-context';
import { FieldAnchor, useHasFieldError } from './field-anchor';

function DuplicateTitleHint({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  const recipeId = useDraftState(({ draft }) => draft.recipeId);
  const otherRecipe = useCollectionQuery(['recipeByTitle', title, recipeId], ({ recipes }) =>
    recipes.findByTitle(title, recipeId),
  );
  useAnnouncement(otherRecipe ? editorStrings.duplicateTitle : null);

  if (!otherRecipe) return null;
  return (
    <View style={styles.hint}>
      <Icon name="information-circle-outline" size={17} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.hintText}>
        {editorStrings.duplicateTitle}
      </AppText>
    </View>
  );
}

export function TitleField(): ReactNode {
  const styles = useStyles();
  const context = useAppContext();
  const title = useDraftState(({ draft }) => draft.title);
  const [isFocused, setIsFocused] = useState(false);
  const isBlank = title.trim() === '';
  const hasError = useHasFieldError('title', !isBlank);

  return (
    <FieldAnchor field="title" style={styles.field}>
      <AppTextInput
        aria-label={editorStrings.title}
        placeholder={editorStrings.titlePlaceholder}
        variant="recipeTitle"
        value={title}
        onChangeText={(text) => updateDraft(context, { title: text.replaceAll('\n', ' ') })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={[styles.input, isFocused && styles.focused, hasError && styles.invalid]}
      />
      {hasError && <FieldError message={isBlank ? editorStrings.titleMissing : editorStrings.titleTooLong} />}
      {!isBlank && <DuplicateTitleHint title={title} />}
    </FieldAnchor>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The input's own padding is part of the space around the title.
  field: { gap: SPACING.sm, marginTop: -SPACING.md, marginBottom: -SPACING.sm },
  input: {
    minHeight: SIZES.touchTarget,
    paddingTop: 6,
    paddingBottom: 6,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  focused: { borderBottomColor: colors.primary },
  invalid: { borderBottomColor: colors.error },
  hint: { flexDirection: 'row', gap: SPACING.xs },
  hintText: { flex: 1 },
}));
