import { EMPTY_FILTER, type RecipeFilter } from '@domain/recipes/recipe-query';
import type { CountedTag } from '@domain/tags/tag';
import { playSelectionHaptic } from '@presentation/haptics';
import { useTags } from '@presentation/hooks/use-tags';
import { formatInteger } from '@presentation/strings/common';
import { recipeSearchStrings } from '@presentation/strings/library';
import { SPACING } from '@presentation/theme/tokens';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SearchField } from '../inputs/search-field';
import { Chip } from '../tags/chip';

interface RecipeFilterBarProps {
  filter: RecipeFilter;
  onChange: (filter: RecipeFilter) => void;
}

/** The search field and the tag chips. An unselected chip counts the results that choosing it would leave. */
export function RecipeFilterBar({ filter, onChange }: RecipeFilterBarProps): ReactNode {
  const { searchText, tagIds } = filter;
  const listRef = useRef<FlatList<CountedTag>>(null);
  const selectedTags = useTags(EMPTY_FILTER)?.filter((tag) => tagIds.includes(tag.id)) ?? [];
  const narrowingTags = useTags(filter)?.filter((tag) => !tagIds.includes(tag.id)) ?? [];
  const selectionKey = tagIds.join();

  // Selected chips move to the start of the row.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [selectionKey]);

  function changeTagIds(nextTagIds: string[]): void {
    playSelectionHaptic();
    onChange({ searchText, tagIds: nextTagIds });
  }

  function renderChip({ item: tag }: { item: CountedTag }): ReactElement {
    return tagIds.includes(tag.id) ? (
      <Chip
        role="checkbox"
        aria-checked
        aria-label={tag.name}
        variant="selected"
        text={tag.name}
        trailingIcon="close"
        onPress={() => changeTagIds(tagIds.filter((tagId) => tagId !== tag.id))}
      />
    ) : (
      <Chip
        role="checkbox"
        aria-checked={false}
        aria-label={recipeSearchStrings.formatTagFilterLabel(tag.name, tag.recipeCount)}
        variant="outlined"
        text={tag.name}
        caption={formatInteger(tag.recipeCount)}
        onPress={() => changeTagIds([...tagIds, tag.id])}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          placeholder={recipeSearchStrings.placeholder}
          value={searchText}
          onChangeText={(text) => onChange({ searchText: text, tagIds })}
        />
      </View>
      <FlatList
        ref={listRef}
        horizontal
        data={[...selectedTags, ...narrowingTags]}
        keyExtractor={(tag) => tag.id}
        renderItem={renderChip}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chipList}
        contentContainerStyle={styles.chips}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, paddingBottom: 2 },
  search: { paddingHorizontal: SPACING.gutter },
  chipList: { flexGrow: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
