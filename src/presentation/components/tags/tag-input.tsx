import type { DraftFields } from '@domain/drafts/recipe-draft';
import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { suggestTagNames } from '@domain/tags/suggest-tags';
import { parseTagNames, removeDuplicateTagNames, TAG_SEPARATOR } from '@domain/tags/tag-name';
import { useTags } from '@presentation/hooks/use-tags';
import { describeFailure } from '@presentation/strings/failures';
import { tagInputStrings } from '@presentation/strings/tag-input';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppTextInput } from '../inputs/app-text-input';
import { FieldError } from '../inputs/field-error';
import { Icon } from '../media/icon';
import { Chip } from './chip';

export type TagInputValue = Pick<DraftFields, 'tagNames' | 'pendingTagText'>;

interface TagInputProps extends TagInputValue {
  onChange: (value: TagInputValue) => void;
  autoFocus?: boolean;
}

/** A row for a Card. Return, a comma or a semicolon turns the pending text into chips. */
export function TagInput({
  tagNames,
  pendingTagText,
  onChange,
  autoFocus = false,
}: TagInputProps): ReactNode {
  // Suggestions stay after a blur, so that the content below does not move under a tap.
  const [hasBeenFocused, setHasBeenFocused] = useState(autoFocus);
  const existingNames = useTags(EMPTY_FILTER)?.map((tag) => tag.name) ?? [];
  const suggestions = hasBeenFocused ? suggestTagNames(existingNames, tagNames, pendingTagText) : [];
  const pendingNames = parseTagNames(pendingTagText);

  function commitText(text: string): void {
    const names = parseTagNames(text);
    if (names.status === 'failed') onChange({ tagNames, pendingTagText: text });
    else onChange({ tagNames: removeDuplicateTagNames([...tagNames, ...names.value]), pendingTagText: '' });
  }

  function changeText(text: string): void {
    if (TAG_SEPARATOR.test(text)) commitText(text);
    else onChange({ tagNames, pendingTagText: text });
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon name="pricetag-outline" color="primary" />
        </View>
        <View style={styles.chips}>
          {tagNames.map((name) => (
            <Chip
              key={name}
              text={name}
              trailingIcon="close"
              aria-label={tagInputStrings.formatRemoveLabel(name)}
              onPress={() =>
                onChange({ tagNames: tagNames.filter((other) => other !== name), pendingTagText })
              }
            />
          ))}
          <AppTextInput
            aria-label={tagInputStrings.label}
            placeholder={tagInputStrings.label}
            value={pendingTagText}
            onChangeText={changeText}
            onSubmitEditing={({ nativeEvent }) => commitText(nativeEvent.text)}
            onFocus={() => setHasBeenFocused(true)}
            submitBehavior={pendingTagText === '' ? 'blurAndSubmit' : 'submit'}
            enterKeyHint="done"
            autoCapitalize="none"
            autoFocus={autoFocus}
            style={styles.input}
          />
        </View>
      </View>
      {pendingNames.status === 'failed' && (
        <View style={styles.error}>
          <FieldError message={describeFailure(pendingNames.failure)} />
        </View>
      )}
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestionList}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((name) => (
            <Chip
              key={name}
              variant="outlined"
              text={name}
              trailingIcon="add"
              aria-label={tagInputStrings.formatSuggestionLabel(name)}
              onPress={() => commitText(name)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: 14 },
  icon: { height: SIZES.touchTarget, justifyContent: 'center' },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  input: { flexGrow: 1, flexBasis: 88, minHeight: SIZES.touchTarget },
  error: { paddingHorizontal: 14, paddingBottom: SPACING.sm },
  suggestionList: { flexGrow: 0 },
  suggestions: { gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: SPACING.xs },
});
